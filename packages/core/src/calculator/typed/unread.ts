import { question, type QuestionEntry } from './entries'
import { isHarmless, type Clause, type Reading } from './harmless'
import { groupBy, isKnown, isMention, isOne, type Part, type PartType } from './parts'

/** A question quotes about this many characters at most. */
const QUOTE_LENGTH = 100

const AFTER_ITEMS: PartType[] = ['dash', 'colon', 'bar', 'arrow']
const BEFORE_ITEMS: PartType[] = [...AFTER_ITEMS, 'line', 'paragraph', 'number']
const MARKS: PartType[] = [...BEFORE_ITEMS, 'comma', 'slash', 'stop', 'ask']

/** Everything that a text says besides the items in `used`. */
const clausesOf = (parts: Part[], used: Set<Part>): Clause[] => {
  const isItem = (part: Part | undefined): boolean => isMention(part) && used.has(part)
  const isWord = (part: Part): boolean => !isItem(part) && !isOne(part, part.keys.length > 0 ? MARKS : [...MARKS, 'speaker'])
  const runs = groupBy(parts, (a, b) =>
    isWord(a)
      ? isWord(b) && (a.bracketed === b.bracketed || !a.keys[0] || !b.keys[0])
      : isOne(a, BEFORE_ITEMS) && isOne(b, BEFORE_ITEMS)
  )
  const firstItem = runs.findIndex((run) => run.some((part) => isKnown(part) || isItem(part)))

  return runs.flatMap((words, at) => {
    if (!isWord(words[0]!)) return []
    const past = (step: number, marks: PartType[]): Part | undefined =>
      runs[at + (runs[at + step]?.every((part) => isOne(part, marks)) ? 2 * step : step)]?.[0]
    const before = past(-1, AFTER_ITEMS)
    return {
      words,
      follows: isItem(before) ? before : undefined,
      leadsItem: isItem(past(1, BEFORE_ITEMS)),
      touchesItem: isItem(past(1, ['comma'])),
      isOpening: firstItem < 0 || at < firstItem,
    }
  })
}

/** A clause as it was typed, with the articles and the like at its ends. A short one takes the item that it follows along. */
const quoteOf = ({ words, follows }: Clause, parts: Part[], text: string): string => {
  const spansOf = (part: Part | undefined): Part[] => (isMention(part) ? [part, ...part.modifiers] : part ? [part] : [])
  const before = spansOf(parts[parts.indexOf((words.length < 3 && follows) || words[0]!) - 1])
  const after = spansOf(parts[parts.indexOf(words.at(-1)!) + 1])
  return text
    .slice(Math.max(0, ...before.map(({ end }) => end)), Math.min(text.length, ...after.map(({ start }) => start)))
    .replace(/^[\s)\]]+|[\s([]+$/g, '')
}

const questionOn = (clauses: Clause[], quote: string): QuestionEntry => {
  const said = clauses.flatMap(({ words, follows }) => (follows ? [follows, ...words] : words))
  const clue = {
    itemIds: said.filter(isKnown).flatMap(({ items }) => items.map(({ id }) => id)),
    marks: said.map((part) => (part.type === 'form' ? part.marks : '')).join(''),
    count: said.filter((part) => part.type === 'count').findLast(({ keys }) => keys[0] !== 'one')?.count,
  }
  return question('unread', quote, { clue })
}

/**
 * Questions on the words that the reader neither used nor knows to be harmless. This is what keeps a verdict from being silently
 * wrong: the other steps need not spot a correction, only leave its words alone.
 */
export const unreadIn = (parts: Part[], reading: Reading, text: string): QuestionEntry[] => {
  const batches: { clauses: Clause[]; quotes: string[] }[] = []
  for (const clause of clausesOf(parts, reading.used)) {
    if (isHarmless(clause, reading)) continue
    const quote = quoteOf(clause, parts, text)
    if (!batches[0] || [...batches.at(-1)!.quotes, quote].join().length > QUOTE_LENGTH) batches.push({ clauses: [], quotes: [] })
    batches.at(-1)!.clauses.push(clause)
    batches.at(-1)!.quotes.push(quote)
  }
  return batches.map(({ clauses, quotes }) => questionOn(clauses, quotes.join(' … ')))
}
