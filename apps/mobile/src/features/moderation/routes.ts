import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Moderation: undefined
    ScamQueue: undefined
    CaseQueue: undefined
    ModerationLog: undefined
  }
}

export const moderationRoutes: ScreenRoutes = {
  Moderation: 'moderation',
  ScamQueue: 'moderation/scams',
  CaseQueue: 'moderation/reported',
  ModerationLog: 'moderation/log',
}
