import { otherSide, type Side } from '../../trades/lines'
import { isStatement, isTalk, roleOf } from './asides'
import { isFirm } from './claims'
import type { CuedGroup } from './cues'
import { firstSideOf, isNumbered, isWithin, mentionsOf, namesItems, type Deal, type Layout } from './deals'
import { isSameItem } from './groups'
import type { Reading } from './harmless'
import { holds, isOne, SENTENCE_ENDS, type Mention, type Part, type Span } from './parts'
import { isQualified } from './qualifiers'

export interface Placed {
  mention: Mention
  side: Side
  /** It stands outside the trade, so its side is a guess. */
  isStray?: boolean
}

export interface Placing extends Reading {
  placed: Placed[]
  /** The sides may be the other way round. */
  isUnsure: boolean
  /** The words of each further trade in the text. */
  others: Span[][]
}

/** An item that is named again adds nothing, but what is said of it there may change it. */
const passOn = (again: Mention, twins: Placed[], traded: Placed[]): void => {
  const spelling = ({ modifiers }: Mention): string => modifiers.flatMap(({ keys }) => keys).join()
  const isRestated = twins.some(({ mention }) => spelling(mention) === spelling(again))
  for (const { mention, side } of twins) {
    mention.doubtful.push(...again.doubtful, ...(isRestated ? [] : again.modifiers))
    // "Should I keep my frost?" cannot take away all that a side has.
    mention.isUnsure ||= again.isUnsure && traded.some((other) => other.side === side && other.mention !== mention)
  }
}

/** A title or a closing question that says the trade again. */
const restates = (other: Deal, deal: Deal): boolean =>
  isWithin(other, deal) &&
  !isNumbered(other) &&
  !other[0].isHeaded &&
  (deal[0].isHeaded || isWithin(deal, other) || other.some(isTalk))

/** The first deal, and each other that is a trade of its own. */
const tradesOf = (deals: Deal[]): Deal[] =>
  deals.reduce<Deal[]>((trades, deal) => {
    const isApart = deal.every((group) => namesItems(group) && !trades.flat().includes(group))
    return trades.length === 0 || (isApart && !restates(deal, trades[0]!)) ? [...trades, deal] : trades
  }, [])

const wordsOf = (deal: Deal): Span[] => [
  ...deal[0].labels,
  ...deal[1].tag,
  ...mentionsOf(deal).flatMap((mention) => [mention, ...mention.modifiers]),
]

/**
 * Puts the items of a text on their sides. One pair of lists is the trade. An item outside it is added if the words plainly say
 * so, and passed over if it only repeats one or is mere talk. Any other is asked about.
 */
export const placeMentions = ({ parts, groups, deals }: Layout, text: string): Placing => {
  const [deal, ...others] = tradesOf(deals)
  const lists = deal ?? [groups.find(namesItems) ?? groups[0] ?? []].flat()
  if (!lists[0]) return { placed: [], isUnsure: false, others: [], used: new Set(), alone: new Set(), isOneForOne: false }

  const first = deal ? firstSideOf(deal, parts) : { side: lists[0].side, isUnsure: false }
  const sideOf = (list: CuedGroup): Side => (list === lists[0] ? first.side : otherSide(first.side))
  const traded = lists.flatMap((list) => list.mentions.map((mention): Placed => ({ mention, side: sideOf(list) })))
  const placing = { placed: [...traded], isUnsure: first.isUnsure, others: others.map(wordsOf) }

  for (const [at, group] of groups.entries()) {
    if (lists.includes(group) || others.flat().includes(group)) continue
    const before = lists.findLast((list) => groups.indexOf(list) < at)
    const side = group.firmness ? group.side : sideOf(before ?? lists[0])
    const gap = before ? [] : groups[at + 1]!.lead
    const isTitle = groups.slice(at + 1, groups.indexOf(lists[0]) + 1).some(({ lead }) => holds(lead, SENTENCE_ENDS))
    const isJoined = isOne(gap[0], isFirm(group) ? ['plus', 'comma'] : ['plus']) && !holds(gap, ['remark', 'hedge'])
    const aside = { group, isTitle, runsOn: isJoined && !isTitle && side === first.side }

    for (const mention of group.mentions) {
      const twins = traded.filter((twin) => isSameItem(twin.mention, mention))
      const role = roleOf(mention, aside, twins.length > 0)
      if (role === 'added' || role === 'stray') placing.placed.push({ mention, side, isStray: role === 'stray' })
      if (role !== 'repeat') continue
      passOn(mention, twins, traded)
      // With no label to go by, any statement about an item may tell whose it is.
      placing.isUnsure ||= isFirm(group)
        ? !mention.isUnsure && twins.every((twin) => twin.side !== side)
        : !lists.some(isFirm) && !isTitle && isStatement(mention, group)
    }
  }
  // With one side empty, that is the question to ask.
  if (placing.placed.every(({ side }) => side === first.side)) for (const placed of placing.placed) placed.isStray = false
  placing.placed.sort((a, b) => a.mention.start - b.mention.start)
  const alone = new Set<Part>()
  for (const { mention, side } of placing.placed) {
    const fellows = placing.placed.flatMap((other) => (other.side === side ? other.mention : []))
    mention.isUnsure ||= isQualified(mention, fellows, parts, text)
    if (fellows.length === 1)
      for (const twin of mentionsOf(groups)) if (twin === mention || isSameItem(twin, mention)) alone.add(twin)
  }

  const denied = mentionsOf(groups).filter((mention) => mention.isUnsure && !alone.has(mention))
  const listed = [...placing.placed.map(({ mention }) => mention), ...denied, ...mentionsOf(others.flat())]
  const labels = groups
    .filter(({ mentions }) => mentions.some((mention) => listed.includes(mention)))
    .flatMap(({ labels, tag }) => [...labels, ...tag.filter(({ type }) => type !== 'copula')])
  const speakers = placing.isUnsure ? parts.filter(({ type }) => type === 'speaker') : []
  const isOneForOne = placing.placed.every(({ mention }) => alone.has(mention) && !holds(mention.modifiers, ['count']))
  return { ...placing, isOneForOne, used: new Set([...listed, ...labels, ...speakers]), alone }
}
