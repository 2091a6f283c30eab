export { default as ChatService } from './ChatService'
export { useUnreadCount } from './useUnreadCount'
