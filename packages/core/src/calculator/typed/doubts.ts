import { TALK } from './groups'
import { beside, BREAKS, groupBy, isBreak, isKnown, isMention, isOne } from './parts'
import type { Mention, Modifier, Part, PartType, Token } from './parts'
import { mentionOf } from './phrases'

/** The items that a "not", an "or", a slash or a bracket puts in doubt. */
const doubtedAt = (parts: Part[], at: number): (Part | undefined)[] => {
  const nearest = (step: 1 | -1, until: PartType[]): Mention | undefined => beside(parts, at, step, until).find(isKnown)
  const [before, part, after] = [parts[at - 1], parts[at]!, parts[at + 1]]

  switch (part.type) {
    case 'mention':
      return part.bracketed && isMention(before) && !before.bracketed ? [part] : []
    case 'slash':
      return isMention(before) && isMention(after) ? [before, after] : []
    case 'or': {
      const other = nearest(1, ['remark', 'ask'])
      return other ? [nearest(-1, []), nearest(-1, []) && other] : []
    }
    case 'not':
      return [nearest(1, ['remark', ...BREAKS.filter((type) => after?.type !== 'colon' || type === 'pivot')])]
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
  const leadsTalk = /^ [nrm]$/.test(typed) && isOne(parts[parts.indexOf(mention) + 1], [...TALK, 'prose'])
  if (isLast || leadsTalk) mention.doubtful.push(...mention.modifiers.splice(mention.modifiers.indexOf(form), 1))
}

/** Marks each item that the words around it put in doubt. */
export const raiseDoubts = (parts: Part[], text: string): void => {
  for (const at of parts.keys()) for (const part of doubtedAt(parts, at)) if (isMention(part)) part.isUnsure = true
  doubtClosingForm(parts, text)
}

/** What is added to an item is part of the trade even if it names nothing: "owl + whatever", "owl and a good pet". */
export const withUnnamed = (parts: Part[]): Part[] =>
  groupBy(parts, (a, b) => !isBreak(a) && !isBreak(b)).flatMap((run, at, runs) => {
    const [sign] = runs[at - 1] ?? []
    const isAdded =
      sign?.type === 'plus' &&
      run.every((word) => (sign.keys[0] ? word.type === 'remark' && !word.keys[1] : !isBreak(word) && !isMention(word)))
    return isAdded && isMention(runs[at - 2]?.at(-1)) ? mentionOf(run.map((word) => ({ ...word, type: 'vague' }) as Token)) : run
  })
