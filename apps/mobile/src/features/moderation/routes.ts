import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Moderation: undefined
  }
}

export const moderationRoutes: ScreenRoutes = {
  Moderation: { path: 'moderation', load: () => require('./ModerationScreen').default },
}
