// PENDING: chat
export const useUnreadCount = (): number => 0
