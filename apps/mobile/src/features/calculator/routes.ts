import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    SharedCheck: { code: string }
  }
}

export const calculatorRoutes: ScreenRoutes = {
  SharedCheck: 'check/:code',
}
