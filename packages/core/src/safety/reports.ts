import { DAY_MS } from '../time'

export const REPORT_LENGTH = { min: 20, max: 1000 } as const
export const MAX_REPORT_IMAGES = 4
/** The longer side of stored evidence, in pixels: enough to read a chat in a screenshot. */
export const EVIDENCE_SIDE = 1600

export const FLAG_KINDS = ['trade', 'message', 'player'] as const
export type FlagKind = (typeof FLAG_KINDS)[number]

export const FLAG_REASONS = ['scam', 'mean', 'personal', 'spam', 'other'] as const
export type FlagReason = (typeof FLAG_REASONS)[number]

/** How many messages on each side of a reported one go to the moderators with it. */
export const MESSAGES_AROUND = 3

/** A case gathers the flags on one trade, message or player, or else a player's `attempts` to send unsafe text. */
export const CASE_KINDS = [...FLAG_KINDS, 'attempts'] as const
export type CaseKind = (typeof CASE_KINDS)[number]

export const CASE_STATUSES = ['open', 'hidden', 'upheld', 'dismissed'] as const
export type CaseStatus = (typeof CASE_STATUSES)[number]

export const CASE_ACTIONS = ['dismiss', 'hide', 'unhide', 'uphold'] as const
export type CaseAction = (typeof CASE_ACTIONS)[number]

type CaseSteps = Partial<Record<CaseAction, { from: CaseStatus[]; to: CaseStatus }>>

const ABOUT_CONTENT: CaseSteps = {
  dismiss: { from: ['open'], to: 'dismissed' },
  hide: { from: ['open', 'dismissed'], to: 'hidden' },
  unhide: { from: ['hidden'], to: 'dismissed' },
}

/** There is nothing to hide, so the case is upheld, which marks the player's record. */
const ABOUT_CONDUCT: CaseSteps = {
  dismiss: { from: ['open', 'upheld'], to: 'dismissed' },
  uphold: { from: ['open', 'dismissed'], to: 'upheld' },
}

export const CASE_STEPS: Record<CaseKind, CaseSteps> = {
  trade: ABOUT_CONTENT,
  message: ABOUT_CONTENT,
  player: ABOUT_CONDUCT,
  attempts: ABOUT_CONDUCT,
}

export const MAX_SUSPENSION_DAYS = 3650
export const MAX_SUSPENSION_REASON = 300

/** The short form of a case's id, which ties a line of the log to a card in the queue. */
export const caseNumberOf = (caseId: string): string => caseId.slice(0, 8)

export const NEW_ACCOUNT_DAYS = 3

export const isNewAccount = (createdAt: Date, now: Date): boolean =>
  now.getTime() - createdAt.getTime() < NEW_ACCOUNT_DAYS * DAY_MS

/** How long a player cannot put back what a moderator took off their profile. It ends, since the username may really be theirs. */
export const REMOVED_FOR_DAYS = 30
