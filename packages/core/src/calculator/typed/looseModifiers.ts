import { isSameItem } from './groups'
import { has, takesForm } from './mentions'
import { beside, BREAKS, isBreak, isKnown, isMention, isModifier, isOne, LABELS, OWNERS, SENTENCE_ENDS } from './parts'
import type { Mention, Modifier, Part, PartType, Token } from './parts'
import { mentionOf } from './phrases'

const BEFORE_ITEMS: PartType[] = ['plus', 'pivot', 'arrow', 'adds', 'gives', 'gets', ...OWNERS]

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
  (before?.type === 'arrow' && !has(run, 'form')) ||
  (before?.type === 'comma' && (run.length > 1 || !['fly', 'ride'].includes(run[0]!.keys[0]!))) ||
  (['with', 'w'].includes(before?.keys[0] ?? '') && !has(run, 'count'))

/** Settles forms and counts that touch no name. In their place comes a filler once they are used, or an item with no name. */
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
  else if (after?.type === 'colon' && !has(run, 'count'))
    for (const { doubtful } of beside(parts, at, 1, []).filter(isKnown).filter(takesForm)) doubtful.push(...run)
  else return run
  return [{ ...run[0]!, type: 'filler' }]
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

/** A word that breaks into a list is a remark on an item already named, "omg a parrot", or else may correct one: "actually a cow". */
const interjected = (parts: Part[], at: number, filler: Token): Token => {
  const next = parts[at + ([-1, 1].every((step) => parts[at + step]?.type === 'comma') ? 2 : 1)]
  const before = isMention(next) ? withoutFillers(beside(parts, at, -1, [])) : []
  if (!isMention(next) || !isMention(before.find((part) => !isOne(part, ['comma', ...SENTENCE_ENDS])))) return filler
  const isRepeat = before.some((other) => isMention(other) && isSameItem(other, next))
  return { ...filler, type: isRepeat ? 'remark' : 'prose' }
}

/** Accounts for each form and count outside an item: it is applied, raises a question on an item, or is left unread. */
export const settleLooseModifiers = (parts: Part[]): Part[] =>
  parts.flatMap((part, at): Part[] => {
    if (isMention(part)) offerToList(parts, at, part)
    if (part.type === 'filler') return [interjected(parts, at, part)]
    if (part.type === 'all' && [parts[at - 1], ...beside(parts, at, 1, BREAKS)].some(isModifier)) return []
    if (!isModifier(part)) return [part]
    if (isModifier(parts[at - 1])) return []
    let end = at
    while (isModifier(parts[end])) end++
    return settleRun(parts, at, parts.slice(at, end).filter(isModifier))
  })
