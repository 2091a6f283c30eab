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
  Moderation: { path: 'moderation', load: () => require('./ModerationScreen').default },
  ScamQueue: { path: 'moderation/scams', load: () => require('./ScamQueueScreen').default },
  CaseQueue: { path: 'moderation/reported', load: () => require('./CaseQueueScreen').default },
  ModerationLog: { path: 'moderation/log', load: () => require('./ModerationLogScreen').default },
}
