import { DAY_MS } from '../time'

export const TRADE_STATUSES = ['open', 'pending', 'completed', 'closed', 'hidden'] as const
export type TradeStatus = (typeof TRADE_STATUSES)[number]

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'] as const
export type OfferStatus = (typeof OFFER_STATUSES)[number]

export const MAX_NOTE_LENGTH = 200
export const TRADE_LIFETIME_MS = 7 * DAY_MS
export const DAILY_POSTS = { free: 5, pro: 20 } as const

export const dailyPostLimit = (isPro: boolean): number => DAILY_POSTS[isPro ? 'pro' : 'free']
