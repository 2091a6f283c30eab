import type { Side } from '../../trades/lines'
import { isOne, LABELS, OWNERS, PEOPLE, VERBS, type Part, type PartType } from './parts'

/** How firmly words name a side. A hint, such as "they offered this, …", is never acted on, but is asked about. */
export const FIRMNESS = { none: 0, hint: 1, verb: 2, trader: 3, owner: 4 } as const

export interface Claim {
  side: Side
  firmness: number
}

/** The side that a trader gives. */
export type SideOf = (trader: Part) => Side

export const NO_CLAIM: Claim = { side: 'give', firmness: FIRMNESS.none }
export const TRADERS: PartType[] = [...PEOPLE, ...OWNERS]

export const isFirm = ({ firmness }: Claim): boolean => firmness > FIRMNESS.hint
export const asHint = ({ side, firmness }: Claim): Claim => ({ side, firmness: Math.min(firmness, FIRMNESS.hint) })
export const labelsIn = (parts: Part[]): Part[] => parts.filter((part) => isOne(part, LABELS))

/** Whoever does the last verb. */
export const subjectOf = (labels: Part[]): Part | undefined => {
  const verbAt = labels.findLastIndex((label) => isOne(label, VERBS))
  return labels.findLast((label, at) => at < verbAt && isOne(label, TRADERS))
}

/** The side of what follows these labels. A verb with no subject is that of `implied`, or else the user's. */
export const claimOf = (labels: Part[], sideOf: SideOf, implied?: Part): Claim => {
  const [last, subject] = [labels.at(-1), subjectOf(labels)]
  const verb = labels.findLast((label) => isOne(label, VERBS))
  if (!last) return NO_CLAIM
  if (!verb) return { side: sideOf(last), firmness: isOne(last, OWNERS) ? FIRMNESS.owner : FIRMNESS.trader }

  const receives = isOne(verb, ['gets', 'wants'])
  const doer = subject ?? implied
  const side = receives === (!doer || sideOf(doer) === 'give') ? 'get' : 'give'
  if (isOne(last, OWNERS)) {
    // "I got my crow for an owl" and "I gave her an owl" name no owner before the trade.
    const isAtOdds = side !== sideOf(last) && (/^(?:got|bought|rec)/.test(verb.keys.at(-1)!) || last.keys[0] === 'her')
    return isAtOdds ? { side, firmness: FIRMNESS.verb } : { side: sideOf(last), firmness: FIRMNESS.owner }
  }
  if (subject) return { side, firmness: FIRMNESS.trader }
  // In "give me" and "offered them" the one named is the one who receives.
  if (last !== verb && !receives) return { side: last.type === 'i' ? 'get' : 'give', firmness: FIRMNESS.trader }
  return { side, firmness: FIRMNESS.verb }
}
