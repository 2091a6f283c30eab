// What a browser has by itself: CSS animations, and a drag that follows the pointer.
import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { FadeInDown } from 'react-native-reanimated'

export { cubicBezier, useReducedMotion } from 'react-native-reanimated'

/** A view whose style may hold CSS transitions. They run off the JavaScript thread. */
export const MovingView = Animated.View

const RISE = FadeInDown.duration(180)

/** Rises into view, unless the player has asked for less motion. */
export function Rising(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <Animated.View entering={RISE} {...props} />
}

export interface DragAreaProps {
  /** How far down the finger has come, and 0 once it is gone. */
  onDrag: (distance: number) => void
  /** The speed is in points a second. */
  onRelease: (distance: number, speed: number) => void
  children: ReactNode
}

export function DragArea({ onDrag, onRelease, children }: DragAreaProps): ReactElement {
  const drag = Gesture.Pan()
    .withTestId('drag')
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY, velocityY }, isFinished) => isFinished && onRelease(translationY, velocityY))
    .onFinalize(() => onDrag(0))
  return (
    <GestureHandlerRootView style={{ flex: 0 }}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
