import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    BoostedTrades: { wants?: string } | undefined
    MyTrades: undefined
  }
}

export const feedRoutes: ScreenRoutes = {
  BoostedTrades: 'boosted',
  MyTrades: 'my-trades',
}
