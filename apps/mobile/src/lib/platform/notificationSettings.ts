import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { oneRow } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'
import type { NotificationKind } from './pushGateway'

type Settings = Record<NotificationKind, boolean>

const NAME = 'notification-settings'
const { read, write } = oneRow<Settings>()

/** The switches are the device's, and outlast signing out. Version 1 kept them among the player's rows. */
export const useNotificationSettings = createSavedStore<Settings>(
  PUBLIC_PREFIX + NAME,
  {
    inbox: true,
    reminders: true,
    boosts: true,
    chat: true,
  },
  { version: 2, migrate: (saved) => saved as Settings, rows: { write, read: (key) => read(key) ?? read(NAME) } }
)
