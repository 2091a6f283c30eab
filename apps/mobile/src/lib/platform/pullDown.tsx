import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

export interface PullableProps {
  /** How far down it was let go, in points, and how fast, in points a second. It then returns to its place. */
  onRelease: (distance: number, speed: number) => void
  children: ReactNode
}

const FILL = { flex: 1 }

const Pull = createContext({} as PanGesture)

/** Fills its parent, and follows a finger that pulls the `PullHandle` in it down. */
export function Pullable({ onRelease, children }: PullableProps): ReactElement {
  const offset = useSharedValue(0)
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const pull = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('pull')
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }, isFinished) => {
          offset.set(withTiming(0))
          if (isFinished) scheduleOnRN(onRelease, translationY, velocityY)
        }),
    [offset, onRelease]
  )

  return (
    <GestureHandlerRootView>
      <Animated.View style={[FILL, pulled]}>
        <Pull value={pull}>{children}</Pull>
      </Animated.View>
    </GestureHandlerRootView>
  )
}

export function PullHandle({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureDetector gesture={use(Pull)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  )
}
