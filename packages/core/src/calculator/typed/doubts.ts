import { beside, BREAKS, isKnown, isMention, isOne, PEOPLE, SENTENCE_ENDS } from './parts'
import type { Mention, Modifier, Part, PartType, Token } from './parts'
import { mentionOf } from './phrases'

/** The items that a "not", an "or", a slash, a bracket or a correction puts in doubt. */
const doubtedAt = (parts: Part[], at: number): (Part | undefined)[] => {
  const nearest = (step: 1 | -1, until: PartType[]): Mention | undefined => beside(parts, at, step, until).find(isKnown)
  const [before, part, after] = [parts[at - 1], parts[at]!, parts[at + 1]]

  switch (part.type) {
    case 'mention':
      return part.bracketed && isMention(before) && !before.bracketed ? [part] : []
    case 'slash':
      return isMention(before) && isMention(after) ? [before, after] : []
    case 'correction':
      return [nearest(-1, []), nearest(-1, []) && nearest(1, [...SENTENCE_ENDS, 'pivot'])]
    case 'or': {
      const other = nearest(1, ['remark', 'ask'])
      return other ? [nearest(-1, []), nearest(-1, []) && other] : [before]
    }
    case 'not': {
      const denied = nearest(1, ['remark', ...BREAKS.filter((type) => after?.type !== 'colon' || type === 'pivot')])
      const isAboutTalk = isOne(after, ['remark', 'mention']) || isOne(before, ['i', 'you'])
      return [denied ?? (isAboutTalk ? undefined : nearest(-1, ['remark', 'says', 'hedge', 'or', ...SENTENCE_ENDS]))]
    }
    default:
      return []
  }
}

/** A letter after a name may be Fair, "for real", "and" or "are", unless this trader writes forms after names. */
const doubtClosingForm = (parts: Part[], text: string): void => {
  const closingOf = ({ modifiers, end }: Mention): Modifier[] =>
    modifiers.filter(({ type, start }) => type === 'form' && start >= end)
  const [mention, ...others] = parts.filter(isKnown).filter((known) => closingOf(known).length > 0)
  if (!mention || others.length > 0) return

  const form = closingOf(mention).at(-1)!
  const typed = text.slice(mention.end, form.end)
  const isLast = mention === parts.findLast(isKnown) && /^(?:[ ,-]*[fF]| fr)$/.test(typed)
  const leadsTalk = /^ [nrm]$/.test(typed) && isOne(parts[parts.indexOf(mention) + 1], [...PEOPLE, 'remark', 'hedge', 'copula'])
  if (isLast || leadsTalk) mention.doubtful.push(...mention.modifiers.splice(mention.modifiers.indexOf(form), 1))
}

/** What follows a plus sign is part of the trade even if it names nothing, and so is a word or two after "and": "owl and more". */
const withAdded = (part: Part, at: number, parts: Part[]): Part[] => {
  const added = part.type === 'plus' && isMention(parts[at - 1]) ? beside(parts, at, 1, BREAKS) : []
  const isClause =
    part.keys.length > 0 && (added.length > 2 || added.some(({ type, keys }) => type !== 'remark' || keys.length > 1))
  if (added.length === 0 || added.some(isMention) || isClause) return [part]
  return [part, mentionOf(added.map((word) => ({ ...word, type: 'vague' }) as Token))]
}

/** Marks each item that the words around it put in doubt. */
export const raiseDoubts = (parts: Part[], text: string): Part[] => {
  for (const at of parts.keys()) for (const part of doubtedAt(parts, at)) if (isMention(part)) part.isUnsure = true
  doubtClosingForm(parts, text)
  return parts.flatMap(withAdded)
}
