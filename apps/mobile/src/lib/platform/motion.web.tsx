// A browser runs CSS animations itself, which keeps Reanimated out of the web build.
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

export const MovingView = View

export const cubicBezier = (...points: number[]): string => `cubic-bezier(${points.join()})`

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)')

export const useReducedMotion = (): boolean => reducedMotion.matches

/** The class is in index.html. */
export function Rising(props: ViewProps): ReactElement {
  return <View className="rising" {...props} />
}
