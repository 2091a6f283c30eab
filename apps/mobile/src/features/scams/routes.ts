import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Scams: { username?: string } | undefined
    ReportScam: { username?: string } | undefined
    MyReports: undefined
  }
}

export const scamsRoutes: ScreenRoutes = {
  Scams: 'scams',
  ReportScam: 'scams/report',
  MyReports: 'scams/mine',
}
