export type NotificationKind = 'reminders' | 'boosts' | 'chat'

export interface PushOptions {
  kind: NotificationKind
  /** Sending the same id again replaces the earlier notification. */
  id: string
  /** The link that a tap opens, such as /trades/ID. */
  path?: string
}

export interface PushGateway {
  /** Asks for permission, if it has not been asked, and says whether notifications will show. */
  register: (userId: string) => Promise<boolean>
  /** Shows a notification now or at `at`. Does nothing without permission, or when Settings has that kind off. */
  send: (userId: string, title: string, body: string, at?: Date, options?: PushOptions) => Promise<void>
  cancel: (id: string) => Promise<void>
}

// PENDING: tracker
export const pushGateway: PushGateway = { register: async () => false, send: async () => {}, cancel: async () => {} }
