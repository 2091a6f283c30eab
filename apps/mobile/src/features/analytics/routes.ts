import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Analytics: undefined
  }
}

export const analyticsRoutes: ScreenRoutes = {
  Analytics: 'analytics',
}
