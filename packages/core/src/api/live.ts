/** Sent over the socket when server data changed. Each topic is the first part of the app's query keys for that data. */
export const DATA_CHANGED = 'data:changed'

export type Topic =
  'catalogue' | 'me' | 'trades' | 'feed' | 'wishes' | 'inbox' | 'chat' | 'pets' | 'owned' | 'scams' | 'moderation'

/** The app sends this with every subject that it has on screen, whenever they change. */
export const WATCH = 'subjects:watch'
export const MAX_WATCHED = 300

/** A trade's card, a trade's page with its offers, or a player. */
export const SUBJECT_KINDS = ['card', 'trade', 'player'] as const
export type Subject = `${(typeof SUBJECT_KINDS)[number]}:${string}`

/** Sent to those who watch a subject. `news` is a card's `TradeState`, null when the subject is gone, or else absent. */
export const SUBJECT_CHANGED = 'subject:changed'
export interface SubjectChange {
  subject: Subject
  news?: unknown
}

/** The header on every API reply that carries the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time'
