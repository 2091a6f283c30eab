import {
  beside,
  BREAKS,
  holds,
  isBreak,
  isMention,
  isOne,
  LABELS,
  NEW_LINES,
  OWNERS,
  PEOPLE,
  SENTENCE_ENDS,
  since,
  VERBS,
  type Mention,
  type Part,
  type PartType,
} from './parts'

/** Items that are listed together, and so are on one side. */
export interface Group {
  mentions: Mention[]
  /** What stands between the group before and this one. */
  lead: Part[]
  /** The label that follows it: "owl (mine)". */
  tag: Part[]
  /** The rest of its sentence, as far as the next item, with the mark that ends it. */
  tail: Part[]
}

export const PIVOTS: PartType[] = ['pivot', 'arrow']
export const TALK: PartType[] = [...LABELS, 'remark', 'link', 'copula', 'hedge', 'says']
const LIST_ENDS: PartType[] = [...TALK, ...PIVOTS, 'speaker', 'ask']

/** "Owl (giving)" says whose the owl is. "Owl (declined)" does not, and nor does a word that opens a remark. */
const TAG_VERBS = /^(?:giv|get|receiv|offer|have|want)/
const OPENERS = ['i', 'im', 'he', 'she', 'they', 'we', 'anyone', 'anybody', 'any1', 'someone', 'who', 'my', 'their', 'your', 'ur']

export const isSameItem = (a: Mention, b: Mention): boolean => a.items.some((item) => b.items.includes(item))
export const isDefinite = ({ tokens, modifiers }: Mention): boolean => [...tokens, ...modifiers].some((token) => token.isDefinite)

/** Whether a "for" in the lead sets this group against the one before, as the one in "thanks for" does not. */
export const followsPivot = ({ lead }: Group): boolean => {
  const at = lead.findLastIndex((part) => isOne(part, PIVOTS))
  const [before, after] = [lead.slice(0, at), lead.slice(at + 1)]
  const opensSentence = holds(before, SENTENCE_ENDS) && holds(since(before, SENTENCE_ENDS), TALK)
  return at >= 0 && !opensSentence && !holds(after, ['remark', 'ask'])
}

/** The labels after an item that say whose it is, with the words that lead up to them: "- me", "is theirs", "(my offer)". */
const tagAfter = (parts: Part[], at: number, needsBreak: boolean): Part[] => {
  const leadsUp = (part: Part | undefined): boolean =>
    isOne(part, ['comma', 'dash', 'colon', 'bar', 'arrow', 'copula']) || ['from', 'by', 'what'].includes(part?.keys[0] ?? '')
  let start = at + 1
  while (leadsUp(parts[start])) start++
  let end = start
  while ((isOne(parts[end], LABELS) || parts[end]?.keys[0] === 'side') && parts[end]!.bracketed === parts[start]!.bracketed) end++

  const [first, last, next] = [parts[start]!, parts[end - 1]!, parts[end]]
  const isHeading = next?.type === 'colon' || (next?.type === 'slash' && isOne(parts[end + 1], LABELS))
  const isSetOff = first?.bracketed || holds(parts.slice(at + 1, start), ['copula', 'dash'])
  const endsClause = isBreak(next) ? !isOne(next, ['dash', 'arrow']) : isSetOff && isOne(next, ['remark', 'hedge'])
  const isClosed = endsClause || (first?.bracketed && !next?.bracketed && !isMention(next))
  if (end === start || isHeading || (needsBreak && !isClosed)) return []

  const isTag = isOne(last, VERBS) ? isOne(first, OWNERS) || (isSetOff && TAG_VERBS.test(last.keys[0]!)) : !isOne(first, VERBS)
  return isTag && !OPENERS.includes(last.keys[0]!) ? parts.slice(at + 1, end) : []
}

/** Whether an item carries on the list before it, when no talk stands between them. */
const carriesOn = (group: Group, gap: Part[], parts: Part[], at: number, isRepeat: boolean): boolean => {
  const mention = parts[at] as Mention
  const isAdded = holds(gap, ['plus'])
  if (isRepeat && (isDefinite(mention) || mention.isUnsure)) return false

  if (holds(gap, SENTENCE_ENDS)) {
    const line = beside(parts, at, 1, [...NEW_LINES, 'stop'])
    const isList = !holds(isOne(line.at(-1), PIVOTS) ? line.slice(0, -1) : line, LIST_ENDS)
    const endsTrade = followsPivot(group) && !holds(group.lead, NEW_LINES)
    const mayBeEcho = isRepeat && (isOne(group.lead.at(-1), TALK) || parts[at + 1]?.type === 'stop')
    return isAdded ? !holds(line, ['copula']) : isList && !endsTrade && !mayBeEcho
  }
  if (isAdded && !isRepeat) return true
  if (holds(gap, ['colon'])) return false

  // In "owl for crow, cows are better" the cows start a remark.
  const clause = beside(parts, at, 1, [...BREAKS, 'mention'])
  if (isOne(parts[at + clause.length + 1], PIVOTS) || ((isAdded || !isRepeat) && tagAfter(parts, at, true).length > 0))
    return true
  return !isOne(clause[0], isRepeat && !isAdded ? ['copula', 'has', 'remark', 'link', 'hedge'] : ['copula', 'has'])
}

/** Parts the items into lists. Anything but a comma, a plus or the like ends a list. */
export const groupsOf = (parts: Part[]): Group[] => {
  const groups: Group[] = []
  const seen: Mention[] = []
  const endsWithTag = tagAfter(parts, parts.findLastIndex(isMention), true).length > 0
  let from = 0

  for (const [at, mention] of parts.entries()) {
    if (!isMention(mention)) continue
    const gap = parts.slice(from, at)
    const isRepeat = seen.some((other) => isSameItem(other, mention))
    let group = groups.at(-1)
    if (!group || group.tag.length > 0 || holds(gap, LIST_ENDS) || !carriesOn(group, gap, parts, at, isRepeat))
      groups.push((group = { mentions: [], lead: gap, tag: [], tail: [] }))

    const isLabelled = holds(since(group.lead, SENTENCE_ENDS), [...PEOPLE, ...OWNERS])
    const rest = beside(parts, at, 1, [...SENTENCE_ENDS, 'mention'])
    group.mentions.push(mention)
    group.tag = tagAfter(parts, at, isLabelled || !endsWithTag)
    group.tail = parts.slice(at + 1, at + rest.length + 2).filter((part) => !isMention(part))
    seen.push(mention)
    from = at + 1 + group.tag.length
  }
  return groups
}
