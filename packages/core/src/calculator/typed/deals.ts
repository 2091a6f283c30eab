import { otherSide, type Side } from '../../trades/lines'
import { FIRMNESS, isFirm } from './claims'
import { withCues, type CuedGroup } from './cues'
import { followsPivot, groupsOf, isSameItem } from './groups'
import { holds, isOne, SENTENCE_ENDS, since, VERBS, type Mention, type Part } from './parts'

/** Two groups that the text sets against each other, in the order typed. */
export type Deal = [CuedGroup, CuedGroup]

export interface Layout {
  parts: Part[]
  groups: CuedGroup[]
  /** The trades that the groups could make, likeliest first. */
  deals: Deal[]
}

export const namesItems = ({ mentions }: CuedGroup): boolean =>
  mentions.some(({ tokens, items }) => items.length > 0 || holds(tokens, ['name']))
export const mentionsOf = (groups: CuedGroup[]): Mention[] => groups.flatMap(({ mentions }) => mentions)
const detailOf = (groups: CuedGroup[]): number => mentionsOf(groups).reduce((total, { modifiers }) => total + modifiers.length, 0)
const bestOf = <T>(list: T[], scoreOf: (entry: T) => number): T | undefined =>
  [...list].sort((a, b) => scoreOf(b) - scoreOf(a))[0]

/** How likely a labelled group is to be its side of the trade, and not talk about it. */
const weightOf = (group: CuedGroup): number => {
  const { labels, lead, isHeaded, mentions } = group
  const stated =
    holds(since(lead, SENTENCE_ENDS), ['hedge', 'not']) || holds(labels, ['has', 'adds'])
      ? 0
      : holds(labels, ['gives', 'gets'])
        ? 2
        : 1
  return 4 * Number(namesItems(group)) + (isHeaded ? 7 : stated + (mentions.length + detailOf([group])) / 100)
}

const labelledDeal = (groups: CuedGroup[]): Deal | null => {
  const [give, get] = (['give', 'get'] as const).map((side) =>
    bestOf(
      groups.filter((group) => isFirm(group) && group.side === side),
      weightOf
    )
  )
  return give && get ? (groups.filter((group) => group === give || group === get) as Deal) : null
}

/** Two lists of which one has no label: "owl, lf crow", "the offer for my owl is a crow" and "Sam: owl / Kim: crow". */
const impliedDeal = (groups: CuedGroup[]): Deal | null => {
  const [first, second] = groups.filter(namesItems)
  if (!first || !second) return null
  const isAnswered =
    !isFirm(first) && isFirm(second) && (second.isHeaded || holds(second.labels, VERBS)) && !holds(second.labels, ['adds'])
  const isRepeated = second.mentions.some((mention) => first.mentions.some((other) => isSameItem(mention, other)))
  const isPriced =
    holds(first.lead, ['pivot']) && second.lead.length > 0 && second.lead.every((part) => isOne(part, ['copula', 'colon']))
  const isSpoken = holds(second.lead, ['speaker']) && !(isFirm(first) && isFirm(second) && first.side !== second.side)
  return (isAnswered && !isRepeated && !holds(second.lead, ['remark', 'hedge'])) || (isPriced && isFirm(first)) || isSpoken
    ? [first, second]
    : null
}

export const isNumbered = ([first]: Deal): boolean => holds(first.lead, ['number'])

/** Whether all that a deal names is in another. */
export const isWithin = (deal: Deal, other: Deal): boolean =>
  mentionsOf(deal).every((mention) => mentionsOf(other).some((twin) => isSameItem(mention, twin)))

export const layoutOf = (parts: Part[]): Layout => {
  const groups = withCues(groupsOf(parts))
  const labelled = labelledDeal(groups)
  const deals = [
    ...groups.map((group, at): Deal | null => (at > 0 && followsPivot(group) ? [groups[at - 1]!, group] : null)),
    labelled,
    labelled && labelledDeal(groups.filter((group) => group.isHeaded && group.tag.length === 0 && !labelled.includes(group))),
    impliedDeal(groups),
  ].filter((deal) => deal !== null)

  // A title names the trade without its forms and counts.
  const isTitle = (deal: Deal): boolean =>
    detailOf(deal) === 0 &&
    !isNumbered(deal) &&
    deals.some((other) => detailOf(other) > 0 && isWithin(deal, other) && !deal.some((group) => other.includes(group)))
  const scoreOf = (deal: Deal): number =>
    2 * deal.filter(namesItems).length + 3 * Number(deal.every(({ isHeaded }) => isHeaded)) - Number(isTitle(deal))
  return {
    parts,
    groups,
    deals: deals
      .map((deal) => ({ deal, score: scoreOf(deal) }))
      .sort((a, b) => b.score - a.score)
      .map(({ deal }) => deal),
  }
}

/** The side of a deal's first group. With no labels, what comes first is the user's. */
export const firstSideOf = (deal: Deal, parts: Part[]): { side: Side; isUnsure: boolean } => {
  const [first, second] = deal
  const isAnchored = deal.some(isFirm)
  const side = !isAnchored ? 'give' : first.firmness >= second.firmness ? first.side : otherSide(second.side)
  const overruled = deal.filter((group) => group.firmness > 0 && (group.side === side) !== (group === first))
  const labels = deal.flatMap((group) => group.labels)
  const intro = since(first.lead, ['stop', 'ask']).filter((part) => !labels.includes(part))
  // Two of these make a message of it: "he posted: trading owl", "saw this: my owl for your crow".
  const signs = [
    holds(intro, ['they', 'their', 'friend']),
    !first.isHeaded && holds(intro, ['colon']),
    holds(labels, ['you', 'your']),
  ]
  const isQuoted = signs.filter(Boolean).length > 1 || holds(parts.slice(0, parts.indexOf(second.mentions[0]!)), ['speaker'])

  const doubts = [
    deal.some((group) => group.isUnsure),
    holds(parts, ['reversal']),
    overruled.some(({ firmness }) => !isAnchored || firmness > FIRMNESS.verb || first.firmness === second.firmness),
    // "owl for crow (my offer)" may label the whole trade.
    !isFirm(first) && holds(second.tag, VERBS),
    // A pasted message may be the other trader's.
    isQuoted && !holds(labels, ['they', 'their']) && (labels.length > 0 || holds(second.lead, ['speaker'])),
  ]
  return { side, isUnsure: doubts.includes(true) }
}
