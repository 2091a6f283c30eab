import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Thread: { conversationId?: string; userId?: string; tradeId?: string }
    BlockedPlayers: undefined
  }
}

export const chatRoutes: ScreenRoutes = {
  Thread: 'chat/thread',
  BlockedPlayers: 'blocked',
}
