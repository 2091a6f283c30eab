import { createSavedStore } from '@/lib/storage/savedStore'
import type { NotificationKind } from './pushGateway'

export const useNotificationSettings = createSavedStore<Record<NotificationKind, boolean>>('notification-settings', {
  inbox: true,
  reminders: true,
  boosts: true,
  chat: true,
})
