/** Sent over the socket when server data changed. Each topic is the first part of the app's query keys for that data. */
export const DATA_CHANGED = 'data:changed'

export type Topic = 'catalogue' | 'me' | 'trades' | 'chat' | 'pets' | 'scams' | 'moderation'

/** The header on every API reply that carries the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time'
