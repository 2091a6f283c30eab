import { DAY_MS } from '../time'

export const REPORT_LENGTH = { min: 20, max: 1000 } as const
export const MAX_REPORT_IMAGES = 4
/** The longer side of stored evidence, in pixels: enough to read a chat in a screenshot. */
export const EVIDENCE_SIDE = 1600

export const FLAG_KINDS = ['trade', 'message'] as const
export type FlagKind = (typeof FLAG_KINDS)[number]

export const FLAG_REASONS = ['scam', 'mean', 'personal', 'spam', 'other'] as const
export type FlagReason = (typeof FLAG_REASONS)[number]

/** A case gathers the flags on one trade or message. */
export const CASE_STATUSES = ['open', 'hidden', 'dismissed'] as const
export type CaseStatus = (typeof CASE_STATUSES)[number]

export const CASE_ACTIONS = ['dismiss', 'hide', 'unhide'] as const
export type CaseAction = (typeof CASE_ACTIONS)[number]

export const CASE_STEPS: Record<CaseAction, { from: CaseStatus[]; to: CaseStatus }> = {
  dismiss: { from: ['open'], to: 'dismissed' },
  hide: { from: ['open', 'dismissed'], to: 'hidden' },
  unhide: { from: ['hidden'], to: 'dismissed' },
}

/** The short form of a case's id, which ties a line of the log to a card in the queue. */
export const caseNumberOf = (caseId: string): string => caseId.slice(0, 8)

export const NEW_ACCOUNT_DAYS = 3

export const isNewAccount = (createdAt: Date, now: Date): boolean =>
  now.getTime() - createdAt.getTime() < NEW_ACCOUNT_DAYS * DAY_MS
