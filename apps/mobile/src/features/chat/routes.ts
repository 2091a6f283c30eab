import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Thread: { conversationId?: string; userId?: string; tradeId?: string }
    BlockedPlayers: undefined
  }
}

export const chatRoutes: ScreenRoutes = {
  Thread: { path: 'chat/thread', load: () => require('./ThreadScreen').default },
  BlockedPlayers: { path: 'blocked', load: () => require('./BlockedPlayersScreen').default },
}
