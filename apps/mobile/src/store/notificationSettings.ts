import type { NotificationKind } from '@/lib/platform/pushGateway'
import { createSavedStore } from '@/lib/storage/savedStore'

export const useNotificationSettings = createSavedStore<Record<NotificationKind, boolean>>('notification-settings', {
  reminders: true,
  boosts: true,
  chat: true,
})
