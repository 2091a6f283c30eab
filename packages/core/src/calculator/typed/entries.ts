import { addLine, type Side, type TradeLine, type TradeSides } from '../../trades/lines'
import type { Form } from '../../values/forms'

export type QuestionReason =
  /** No item has this name. The options are near spellings, if any. */
  | 'unknown'
  /** Part of a name, or a name that several items share. */
  | 'ambiguous'
  /** "adds", which has no value. */
  | 'vague'
  /** "ride pots" with no count, a count of 0, or two counts. */
  | 'howMany'
  /** Forms that contradict each other, or one that could belong to either neighbour. */
  | 'whichForm'
  /** A form on an item that has none. The option is the plain item. */
  | 'notAPet'
  /** Over 9 in a stack. The option is as many as fit, if any do. */
  | 'stackFull'
  /** A tenth line. */
  | 'sideFull'
  /** Nothing was found for this side: the text has no "for", or the like. Its `text` is empty. */
  | 'noSides'
  /** What follows a second "for". */
  | 'extraSide'

export interface UnderstoodEntry {
  kind: 'line'
  /** The words as typed. */
  text: string
  /** A pet typed without a form is NP. */
  line: TradeLine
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

/** Stacks a side's lines in order, and turns each that does not fit into a question. */
export const fitEntries = (entries: TypedEntry[]): { entries: TypedEntry[]; lines: TradeLine[] } => {
  let lines: TradeLine[] = []
  const fitted = entries.map((entry) => {
    if (entry.kind === 'question') return entry
    const added = addLine(lines, entry.line)
    if (Array.isArray(added)) {
      lines = added
      return entry
    }
    return question(added, entry.text)
  })
  return { entries: fitted, lines }
}

/** Replaces the entry at `index` with a line, or leaves it out with null. A line that does not fit becomes a new question. */
export const answerEntry = (trade: TypedTrade, side: Side, index: number, line: TradeLine | null): TypedTrade => {
  const entries = trade[side].flatMap((entry, at): TypedEntry[] => {
    if (at !== index) return [entry]
    return line ? [{ kind: 'line', text: entry.text, line }] : []
  })
  return { ...trade, [side]: fitEntries(entries).entries }
}

export const hasQuestions = ({ give, get }: TypedTrade): boolean => [...give, ...get].some(({ kind }) => kind === 'question')

/** The understood lines, stacked for the grids. Questions are not in it, so ask them first. */
export const typedSidesOf = ({ give, get }: TypedTrade): TradeSides => ({
  give: fitEntries(give).lines,
  get: fitEntries(get).lines,
})
