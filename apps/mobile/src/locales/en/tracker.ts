export const tracker = {
  open: 'Open',
  channels: { reminders: 'Pet reminders', boosts: 'Boosts', chat: 'Chat' },
  reminder: { snooze: 'Snooze 15 min' },
} as const
