import { clausesOf, type Clause } from './clauses'
import { question, type QuestionEntry } from './entries'
import { isHarmless, type Reading } from './harmless'
import { isKnown, isMention, type Part } from './parts'

/** A question quotes about this many characters at most. */
const QUOTE_LENGTH = 100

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
    count: said.findLast((part) => part.type === 'count')?.count,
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
