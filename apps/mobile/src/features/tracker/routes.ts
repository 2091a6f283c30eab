import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Tracker: undefined
    GrowthTable: undefined
  }
}

export const trackerRoutes: ScreenRoutes = {
  Tracker: { path: 'pets', load: () => require('./TrackerScreen').default },
  GrowthTable: { path: 'moderation/growth', load: () => require('./GrowthTableScreen').default },
}
