import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'

export { cubicBezier, useReducedMotion } from 'react-native-reanimated'

/** A view whose style may hold CSS transitions. They run off the JavaScript thread. */
export const MovingView = Animated.View

const RISE = FadeInDown.duration(180)

/** Rises into view, unless the player has asked for less motion. */
export function Rising(props: Pick<ViewProps, 'style' | 'pointerEvents' | 'children'>): ReactElement {
  return <Animated.View entering={RISE} {...props} />
}
