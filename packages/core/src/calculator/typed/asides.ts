import { FIRMNESS } from './claims'
import type { CuedGroup } from './cues'
import { isDefinite, PIVOTS, TALK } from './groups'
import { holds, isKnown, isOne, OWNERS, PEOPLE, SENTENCE_ENDS, since, type Mention } from './parts'

/** A group outside the two lists that make the trade. */
export interface Aside {
  group: CuedGroup
  /** It stands before the trade, in a sentence of its own. */
  isTitle: boolean
  /** It is joined to the trade's first list, on that side: "owl and my cow for crow". */
  runsOn: boolean
}

/** What an item of an aside is: part of the trade, one named again, mere talk, or none of these for sure. */
export type Role = 'added' | 'repeat' | 'talk' | 'stray'

export const isTalk = ({ lead, tail }: CuedGroup): boolean =>
  holds([...since(lead, SENTENCE_ENDS), ...tail], [...TALK, 'ask', 'not'])

/** "Gonna miss the parrot" and "parrots are the best", but not "is the parrot worth it" or "omg a parrot". */
export const isStatement = (mention: Mention, { lead, tail }: CuedGroup): boolean =>
  (isDefinite(mention) || holds(tail, ['copula'])) &&
  holds([...lead, ...tail], ['remark']) &&
  !holds(lead, ['copula', 'hedge']) &&
  !holds(tail, ['ask'])

/** Only a bare statement is sure: "they add a cow", but not "do I add a cow" or "I told him to add a cow". */
const isHedged = ({ lead, tail }: CuedGroup): boolean =>
  since(lead, SENTENCE_ENDS).some((part) => isOne(part, ['hedge', 'has', 'wants', 'link']) && part.keys[0] !== 'but') ||
  tail.some(({ keys }) => keys[0] === 'if')

/** "And they add a cow", "plus my cow", "cow - me". */
const isAddition = ({ lead, labels, mentions, tag }: CuedGroup): boolean =>
  (tag.length > 0 && mentions.some(isKnown)) ||
  holds(labels, ['adds']) ||
  (holds(since(lead, [...SENTENCE_ENDS, 'remark', 'copula', 'wants', 'hedge']), ['plus']) && !mentions.some(isDefinite))

export const roleOf = (mention: Mention, { group, isTitle, runsOn }: Aside, isTraded: boolean): Role => {
  const isPutIn = !isTitle && isOne(mention.tokens[0], ['vague', 'count']) && isOne(group.labels.at(-1), [...PEOPLE, 'gives'])
  const isAdded = runsOn || isPutIn || isAddition(group)
  const isSubject = isOne(group.tail[0], ['copula', 'has']) && !holds(group.lead, ['plus'])
  // Only marks part it from the list before, so it may be that list's last item.
  const isListed =
    !isTitle &&
    !holds(group.lead, [...TALK, ...PIVOTS]) &&
    !(holds(group.lead, SENTENCE_ENDS) && holds(group.tail, [...TALK, ...PIVOTS]))
  // "They gave me a crow" after the trade may be one more.
  const isHandedOver = isTraded && !isTitle && holds(group.labels, ['gives']) && !isOne(group.labels.at(-1), OWNERS)
  const isRemark =
    !isAdded &&
    !isHandedOver &&
    (!group.isHeaded || group.tag.length > 0) &&
    (isTalk(group) || holds([...group.lead, ...group.tail], [...PIVOTS, 'stop']))

  if (isTraded && (isDefinite(mention) || mention.isUnsure || isSubject || (isRemark && !isListed))) return 'repeat'
  if (
    mention.items.length === 0 &&
    (!isAdded || isHedged(group)) &&
    !holds([...mention.tokens, ...mention.modifiers], ['name', 'form'])
  )
    return 'talk'

  const isNew = !isTraded || holds(group.labels, ['adds']) || group.tag.length > 0
  return isAdded && isNew && !isHedged(group) && (runsOn || group.firmness > FIRMNESS.verb) ? 'added' : 'stray'
}
