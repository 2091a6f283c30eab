import { otherSide, stacksOf, withLine, type Side, type TradeLine, type TradeSides } from '../../trades/lines'
import type { Form } from '../../values/forms'

export type QuestionReason =
  /** No item has this name. The options are near spellings, if any. */
  | 'unknown'
  /** Part of a name, or a name that several items share. */
  | 'ambiguous'
  /** "adds", which has no value. */
  | 'vague'
  /** "ride pots" with no count, a count of 0, two counts, or a number that may be no count. */
  | 'howMany'
  /** Forms that contradict each other, or one that may not be this pet's. */
  | 'whichForm'
  /** A form on an item that has none. The first option is the plain item. */
  | 'notAPet'
  /** It follows "no", is one of a choice, or may have been taken back. */
  | 'maybe'
  /** It is named outside the trade. The option may go on either side. */
  | 'whichSide'
  /** The sides may be the other way round. Its `text` is empty, and leaving it out keeps them. */
  | 'whichWay'
  /** A further trade, whose words are the `text`. */
  | 'otherTrade'
  /** Words that were not understood, and so may change anything. Leaving them out keeps the trade. See `changesFor`. */
  | 'unread'
  /** Nothing was found for this side: the text has no "for", or the like. Its `text` is empty. */
  | 'noSides'

export interface UnderstoodEntry {
  kind: 'line'
  /** The words as typed. */
  text: string
  /** A pet typed without a form is NP. The quantity may be more than a slot holds. */
  line: TradeLine
}

/** What `unread` words name: items, a form's letters, a count. */
export interface Clue {
  itemIds: string[]
  marks: string
  count?: number
}

export interface QuestionEntry {
  kind: 'question'
  text: string
  reason: QuestionReason
  /** Answers to offer, likeliest first. Leaving the entry out is always an answer too. */
  options: TradeLine[]
  /** The form and quantity that were typed, for an answer chosen in the picker. */
  form: Form
  qty: number
  clue?: Clue
}

export type TypedEntry = UnderstoodEntry | QuestionEntry

/** Each side's entries, in the order typed. */
export type TypedTrade = Record<Side, TypedEntry[]>

export const question = (reason: QuestionReason, text: string, rest: Partial<QuestionEntry> = {}): QuestionEntry => ({
  kind: 'question',
  text,
  reason,
  options: [],
  form: 'NP',
  qty: 1,
  ...rest,
})

/** Replaces the entry at `index`, a question or not, with a line, or leaves it out with null. */
export const withAnswer = (entries: TypedEntry[], index: number, line: TradeLine | null): TypedEntry[] =>
  entries.flatMap((entry, at): TypedEntry[] => (at !== index ? [entry] : line ? [{ kind: 'line', text: entry.text, line }] : []))

export const answerEntry = (trade: TypedTrade, side: Side, index: number, line: TradeLine | null): TypedTrade => ({
  ...trade,
  [side]: withAnswer(trade[side], index, line),
})

/** Takes the entry at `index` to the other side, as `line`. */
export const moveEntry = (trade: TypedTrade, side: Side, index: number, line: TradeLine): TypedTrade => {
  const across = trade[otherSide(side)].filter((entry) => entry.kind === 'line' || entry.reason !== 'noSides')
  return {
    ...answerEntry(trade, side, index, null),
    [otherSide(side)]: [...across, { kind: 'line', text: trade[side][index]!.text, line }],
  }
}

export const isQuestion = (entry: TypedEntry): entry is QuestionEntry => entry.kind === 'question'

export const hasQuestions = ({ give, get }: TypedTrade): boolean => [...give, ...get].some(isQuestion)

/** The understood lines, one for each item and form. Questions are not in it, so ask them first. */
export const typedLinesOf = (entries: TypedEntry[]): TradeLine[] =>
  stacksOf(entries.flatMap((entry) => (isQuestion(entry) ? [] : entry.line)))

/** The understood lines in slots of nine. A side may need more slots than the grid has. */
export const typedSidesOf = ({ give, get }: TypedTrade): TradeSides => ({
  give: typedLinesOf(give).flatMap((line) => withLine([], line)),
  get: typedLinesOf(get).flatMap((line) => withLine([], line)),
})
