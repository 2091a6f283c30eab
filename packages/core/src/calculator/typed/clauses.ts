import { groupBy, isKnown, isMention, isOne, type Part, type PartType } from './parts'

/** The words between one item or mark and the next. */
export interface Clause {
  words: Part[]
  /** The item that it comes straight after: "cow (sold)". */
  follows: Part | undefined
  /** An item comes next, perhaps past a colon or a new line. */
  leadsItem: boolean
  /** An item comes next, as it would in a list. */
  touchesItem: boolean
  /** No item has been named yet, so there is nothing for it to take back. */
  isOpening: boolean
}

const AFTER_ITEMS: PartType[] = ['dash', 'colon', 'bar', 'arrow']
const BEFORE_ITEMS: PartType[] = [...AFTER_ITEMS, 'line', 'paragraph', 'number']
const MARKS: PartType[] = [...BEFORE_ITEMS, 'comma', 'slash', 'stop', 'ask']

/** Everything that a text says besides the items in `used`. */
export const clausesOf = (parts: Part[], used: Set<Part>): Clause[] => {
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
