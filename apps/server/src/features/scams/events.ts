import type { ReportStatus } from '@pet-trade/core'

declare module '#server/plumbing/events' {
  interface Events {
    reportDecided: { reportId: string; reporterId: string | null; usernameKey: string; status: ReportStatus }
  }
}
