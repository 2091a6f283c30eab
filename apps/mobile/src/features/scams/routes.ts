import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Scams: { username?: string } | undefined
    ReportScam: { username?: string } | undefined
    MyReports: undefined
  }
}

export const scamsRoutes: ScreenRoutes = {
  Scams: { path: 'scams', load: () => require('./ScamsScreen').default },
  ReportScam: { path: 'scams/report', load: () => require('./ReportScamScreen').default },
  MyReports: { path: 'scams/mine', load: () => require('./MyReportsScreen').default },
}
