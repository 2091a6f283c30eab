export const NOTICE_KINDS = [
  'offer_received',
  'offer_accepted',
  'offer_declined',
  'deal_called_off',
  'deal_expired',
  'deal_completed',
  'trade_hidden',
  'trade_unhidden',
  'boost_ended',
  'wish_boosted',
  'report_confirmed',
  'report_rejected',
  'flag_upheld',
  'flag_dismissed',
  'profile_moderated',
] as const
export type NoticeKind = (typeof NOTICE_KINDS)[number]

/** What a notice's wording is filled in with. Ids and numbers only: never words that a player wrote. */
export interface NoticeFacts {
  itemId?: string
  conversationId?: string
  playerId?: string
  boostId?: string
  reached?: number
  offers?: number
}
