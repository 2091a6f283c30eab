import type { Item } from '../../catalogue/item'
import type { WordType } from './vocabulary'

export type MarkType =
  | 'comma'
  | 'dash'
  | 'slash'
  | 'bar'
  | 'colon'
  | 'arrow'
  | 'stop'
  | 'ask'
  | 'line'
  | 'paragraph'
  | 'speaker'
  | 'number'
  | 'reversal'
  | 'cross'

export type Meaning =
  | { type: 'name'; items: Item[]; plural: boolean }
  | { type: 'form'; marks: string }
  /** `bare` is a plain number, `after` is written to follow its item ("x2"), and `title` may only number the trade. */
  | { type: 'count'; count: number; style: 'bare' | 'before' | 'after' | 'title' }
  /** `other` is an unknown word and `picture` an emoji, either of which could be an item. `prose` is one that could not. */
  | { type: WordType | MarkType | 'other' | 'picture' | 'prose' }

export interface Span {
  start: number
  end: number
  bracketed: boolean
}

/** `isDefinite` marks what follows "the" or "that". */
export type Token = Meaning & Span & { keys: string[]; isDefinite?: boolean }
export type TokenOf<Type extends Token['type']> = Token & { type: Type }
export type Modifier = TokenOf<'form'> | TokenOf<'count'>

/** One item as it was typed: its words, with the forms and counts around them. */
export interface Mention extends Span {
  type: 'mention'
  keys: string[]
  tokens: Token[]
  /** What the words name: several items if they share a name, and none if the words leave doubt. */
  items: Item[]
  plural: boolean
  modifiers: Modifier[]
  /** Forms and counts that may be this item's. */
  doubtful: Modifier[]
  /** It may not be in the trade: "no cow", "cow or turtle". */
  isUnsure: boolean
}

/** A text is read into tokens, and then the tokens of each item are gathered into a mention. */
export type Part = Token | Mention
export type PartType = Part['type']

export const WORDING: PartType[] = ['name', 'other']
export const MODIFIERS: PartType[] = ['form', 'count']
export const CONTENT: PartType[] = [...WORDING, ...MODIFIERS, 'vague']
export const PEOPLE: PartType[] = ['i', 'you', 'they', 'friend']
export const OWNERS: PartType[] = ['my', 'your', 'their']
export const VERBS: PartType[] = ['gives', 'gets', 'has', 'wants', 'adds']
export const LABELS: PartType[] = [...PEOPLE, ...OWNERS, ...VERBS]
export const JOINERS: PartType[] = ['plus', 'comma', 'dash', 'slash', 'bar']
export const NEW_LINES: PartType[] = ['line', 'paragraph']
export const SENTENCE_ENDS: PartType[] = [...NEW_LINES, 'stop', 'ask']
export const BREAKS: PartType[] = [...JOINERS, ...SENTENCE_ENDS, 'pivot', 'arrow']

export const isOne = (part: Part | undefined, types: PartType[]): boolean => part !== undefined && types.includes(part.type)
export const holds = (parts: Part[], types: PartType[]): boolean => parts.some((part) => types.includes(part.type))
export const isMention = (part: Part | undefined): part is Mention => part?.type === 'mention'
export const isKnown = (part: Part | undefined): part is Mention => isMention(part) && part.items.length > 0
export const isModifier = (part: Part | undefined): part is Modifier => isOne(part, MODIFIERS)

/** The text's edge counts as a break. */
export const isBreak = (part: Part | undefined): boolean => !part || isOne(part, BREAKS)

/** What follows the last part of these types, or all. */
export const since = <T extends Part>(parts: T[], types: PartType[]): T[] =>
  parts.slice(parts.findLastIndex((part) => isOne(part, types)) + 1)

/** Parts a list into runs of neighbours that belong together. */
export const groupBy = <T>(list: T[], together: (before: T, next: T) => boolean): T[][] => {
  const groups: T[][] = []
  for (const [at, entry] of list.entries()) {
    if (at > 0 && together(list[at - 1]!, entry)) groups.at(-1)!.push(entry)
    else groups.push([entry])
  }
  return groups
}

/** The parts that can say whose an item is. The rest matter only to `unreadIn`. */
export const shapingParts = (parts: Part[]): Part[] => parts.filter((part) => !isOne(part, ['filler', 'all', 'form', 'count']))

/** Further than any trade's words reach. It keeps a long list quick. */
const MAX_REACH = 200

/** The parts next to one, going forwards or backwards, that come before any of these types. */
export const beside = <T extends Part>(parts: T[], at: number, step: 1 | -1, until: PartType[]): T[] => {
  const found: T[] = []
  for (let next = at + step; parts[next] && found.length < MAX_REACH && !isOne(parts[next], until); next += step)
    found.push(parts[next]!)
  return found
}

/** The stretch of text that some parts cover, with the bracket that closes it. */
export const textOf = (text: string, parts: Span[]): string => {
  const end = Math.max(...parts.map((part) => part.end))
  const covered = text.slice(Math.min(...parts.map((part) => part.start)), end)
  return (/[([][^)\]]*$/.test(covered) && /[)\]]/.test(text[end] ?? '') ? covered + text[end] : covered).trim()
}
