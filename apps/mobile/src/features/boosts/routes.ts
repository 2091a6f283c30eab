import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    MyBoosts: undefined
  }
}

export const boostsRoutes: ScreenRoutes = {
  MyBoosts: 'boosts',
}
