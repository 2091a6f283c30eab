// A browser runs CSS transitions itself, which keeps Reanimated, a fifth of the script, out of the web build.
export { View as MovingView } from './elements'

export const cubicBezier = (...points: number[]): string => `cubic-bezier(${points.join()})`

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)')

export const useReducedMotion = (): boolean => reducedMotion.matches
