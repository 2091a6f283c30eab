import Animated from 'react-native-reanimated'

export { cubicBezier, useReducedMotion } from 'react-native-reanimated'

/** A view whose style may hold CSS transitions. They run off the JavaScript thread. */
export const MovingView = Animated.View
