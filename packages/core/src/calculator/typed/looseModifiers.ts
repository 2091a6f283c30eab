import { isSameItem } from './groups'
import { has, takesForm } from './mentions'
import {
  beside,
  BREAKS,
  holds,
  isBreak,
  isKnown,
  isMention,
  isModifier,
  isOne,
  LABELS,
  OWNERS,
  PEOPLE,
  SENTENCE_ENDS,
} from './parts'
import type { Mention, Modifier, Part, PartType } from './parts'
import { mentionOf } from './phrases'

/** Forms and counts that are also chat: Fair, for real, are, and, no problem. */
const CHAT = ['f', 'fr', 'r', 'n', 'm', 'np', 'mr', 'normal', 'regular', 'one', '1']
const BEFORE_ITEMS: PartType[] = ['plus', 'pivot', 'arrow', 'adds', 'gives', 'gets', ...OWNERS]
const BEFORE_STATEMENTS: PartType[] = ['copula', 'correction', 'or', 'not', 'they', 'link', 'has']

const suits = (mention: Mention, run: Modifier[]): boolean => has(run, 'count') || takesForm(mention)
const lacks = (mention: Mention, run: Modifier[]): boolean => run.every(({ type }) => !has(mention.modifiers, type))
const withoutFillers = (parts: Part[]): Part[] => parts.filter(({ type }) => type !== 'filler')

/** "Both fr" and "2 each" are for the list that they follow. Whatever else they could reach is asked about. */
const spread = (parts: Part[], at: number, run: Modifier[]): void => {
  const suited = (some: Part[]): Mention[] => some.filter(isKnown).filter((mention) => suits(mention, run))
  const [all, listed] = [suited(parts), suited(beside(parts, at, -1, [...LABELS, 'pivot', 'arrow', 'all']))]
  const [isBoth, isLast] = [parts[at]!.keys[0] === 'both', !parts.slice(at).some(isKnown)]
  const reached = listed.length > 1 || !isLast ? listed : all
  const isSure = (isBoth ? reached.length === 2 : reached.length > 1) && !isMention(parts[at + 1])

  for (const mention of isSure && (!isLast || isBoth) ? reached : all) {
    if (isSure && reached.includes(mention) && lacks(mention, run)) mention.modifiers.push(...run)
    else if (reached.includes(mention) || lacks(mention, run)) mention.doubtful.push(...run)
  }
}

/** "owl - nfr", "owl, x2" and "owl with ride" go on about the item before. "owl, ride" may be a potion. */
const goesOn = (before: Part | undefined, run: Modifier[]): boolean =>
  isOne(before, ['dash', 'colon', 'bar']) ||
  (before?.type === 'comma' && (run.length > 1 || !['fly', 'ride'].includes(run[0]!.keys[0]!))) ||
  (['with', 'w'].includes(before?.keys[0] ?? '') && !has(run, 'count'))

/** Settles forms and counts that touch no name. Returns what stands in their place: an item with no name, if anything. */
const settleRun = (parts: Part[], at: number, run: Modifier[]): Part[] => {
  const [owner, before, after] = [parts[at - 2], parts[at - 1], parts[at + run.length]]
  const key = run.flatMap(({ keys }) => keys).join(' ')
  const earlier = withoutFillers(beside(parts, at, -1, BREAKS))
  const later = withoutFillers(beside(parts, at + run.length - 1, 1, BREAKS))
  const every = [...earlier.slice(0, 3), after].find((part) => part?.type === 'all')
  const isAfterthought = later.length === 0 && goesOn(before, run)

  if (key === 'f' && (after?.type === 'ask' || before?.type === 'pivot')) return []
  if (every) spread(parts, parts.indexOf(every), run)
  else if (isAfterthought && isMention(owner)) owner.modifiers.push(...run)
  else if (isOne(before, BEFORE_ITEMS) || (isBreak(before) && isOne(after, ['plus', 'pivot'])))
    return [{ ...mentionOf(run), modifiers: run }]
  else {
    const near = after?.type === 'colon' ? undefined : (earlier.find(isKnown) ?? later.find(isKnown))
    const standsOut = earlier.length === 0 && (later.length === 0 || after?.type === 'colon')
    const isChat =
      CHAT.includes(key) && !standsOut && !isOne(earlier[0], [...BEFORE_STATEMENTS, 'mention']) && !isMention(later[0])
    // "He went up to 7" may be about what was counted before.
    const mayRecount = holds(earlier, PEOPLE) && parts.some((part) => isKnown(part) && has(part.modifiers, 'count'))
    const countsOtherThings =
      !near && !mayRecount && !has(run, 'form') && earlier[0]?.type !== 'copula' && holds([...earlier, ...later], ['remark'])
    if (isChat || countsOtherThings || key === 'one') return []

    const suited = parts.filter(isKnown).filter((mention) => suits(mention, run))
    const bare = suited.filter((mention) => lacks(mention, run))
    for (const { doubtful } of near && suits(near, run) ? [near] : bare.length > 0 ? bare : suited) doubtful.push(...run)
  }
  return []
}

/** One item's forms and counts may be meant for its whole list: "all fr owl, cow", "owl, cow x2 each", "2x (owl + cow)". */
const offerToList = (parts: Part[], at: number, mention: Mention): void => {
  const end = at + 1 + beside(parts, at, 1, ['all', 'pivot', ...LABELS, ...SENTENCE_ENDS]).length
  const isForAll =
    parts[at - 1]?.type === 'all' || (parts[end]?.type === 'all' && isMention(parts[end - 1]) && isBreak(parts[end + 1]))
  const shared = mention.modifiers.filter(({ bracketed }) => isForAll || (mention.bracketed && !bracketed))
  if (shared.length === 0) return
  mention.isUnsure ||= parts[end]?.keys[0] === 'each' && has(shared, 'count')
  const list = ([-1, 1] as const).flatMap((step) => beside(parts, at, step, isForAll ? [] : [...LABELS, 'pivot'])).filter(isKnown)
  for (const other of list) if (isForAll || other.bracketed) other.doubtful.push(...shared.filter((one) => lacks(other, [one])))
}

/** "Omg a parrot" is a remark on the parrot already named. */
const exclaims = (parts: Part[], at: number): boolean => {
  const [next, before] = [parts[at + 1], withoutFillers(parts.slice(0, at))]
  if (!isMention(next) || next.modifiers.length > 0 || !isOne(before.at(-1), ['mention', 'comma', ...SENTENCE_ENDS])) return false
  return before.some((other) => isMention(other) && isSameItem(other, next))
}

/** Accounts for each form and count outside an item: it is applied, or is plainly chat, or raises a question on the item. */
export const settleLooseModifiers = (parts: Part[]): Part[] =>
  parts.flatMap((part, at): Part[] => {
    if (isMention(part)) offerToList(parts, at, part)
    if (part.type === 'filler' && exclaims(parts, at)) return [{ ...part, type: 'remark' }]
    if (!isModifier(part)) return isOne(part, ['filler', 'all']) ? [] : [part]
    if (isModifier(parts[at - 1])) return []
    let end = at
    while (isModifier(parts[end])) end++
    return settleRun(parts, at, parts.slice(at, end).filter(isModifier))
  })
