import type { Item } from '../../catalogue/item'
import { formWordAt } from '../../search/formWords'
import { nameAt, type KnownNames } from './knownNames'
import * as vocabulary from './vocabulary'
import type { Span, Word } from './words'

type Meaning =
  | { type: 'name'; items: Item[]; plural: boolean }
  | { type: 'form'; marks: string }
  /** `bare` is a plain number, and `after` one written to follow its item: "x2". */
  | { type: 'count'; count: number; style: 'bare' | 'before' | 'after' }
  | { type: 'label'; role: vocabulary.LabelRole; heading: boolean }
  | { type: 'break'; style: 'item' | 'slash' | 'line' | 'paragraph' }
  | { type: 'pivot' | 'adds' | 'other' | 'filler' }

export type Token = Meaning & Span & { keys: string[]; bracketed: boolean }
export type TokenOf<Type extends Token['type']> = Token & { type: Type }

/** Whether a token is part of an item, as opposed to what stands between items. */
export const isContent = ({ type }: Token): boolean => type !== 'break' && type !== 'label' && type !== 'pivot'

const meaningOfGap = (gap: string): Meaning | null => {
  // A ">" that starts a line quotes it.
  if (vocabulary.ARROW.test(gap.replace(/\n>/g, '\n'))) return { type: 'pivot' }
  if (gap.includes('\n')) return { type: 'break', style: /\n[^\n]*\n/.test(gap) ? 'paragraph' : 'line' }
  if (vocabulary.SLASH.test(gap)) return { type: 'break', style: 'slash' }
  return vocabulary.ITEM_BREAK.test(gap) ? { type: 'break', style: 'item' } : null
}

const countAt = (words: Word[], at: number): [Meaning, number] | null => {
  const { key, raw, gap } = words[at]!
  const next = words[at + 1]
  const joined = next?.gap.trim() === '' && !next.gap.includes('\n')
  const count = (digits: string, style: 'bare' | 'before' | 'after'): Meaning => ({ type: 'count', count: Number(digits), style })

  if (/^\d+$/.test(raw)) {
    const numbersList = (at === 0 || gap.includes('\n')) && /^[.)] /.test(next?.gap ?? '')
    if (numbersList) return [{ type: 'filler' }, 1]
    return joined && next.key === 'x' ? [count(raw, 'before'), 2] : [count(raw, 'bare'), 1]
  }
  if (/^\d+x$/i.test(raw)) return [count(raw.slice(0, -1), 'before'), 1]
  if (/^x\d+$/i.test(raw)) return [count(raw.slice(1), 'after'), 1]
  if (key === 'x' && joined && /^\d+$/.test(next.raw)) return [count(next.raw, 'after'), 2]
  const spelled = key === 'pair' ? 2 : vocabulary.NUMBER_WORDS.indexOf(key)
  return spelled < 0 ? null : [count(String(spelled), 'before'), 1]
}

const isLooseAdjective = (key: string, next: Word | undefined): boolean =>
  vocabulary.ADJECTIVES.has(key) &&
  (next?.gap !== ' ' || [vocabulary.FILLERS, vocabulary.ADDS, vocabulary.PIVOTS].some((words) => words.has(next.key)))

const grammarAt = (words: Word[], at: number): [Meaning, number] => {
  const { key } = words[at]!
  const next = words[at + 1]
  const heading = Boolean(next && /[:\n]/.test(next.gap))
  const role = vocabulary.LABELS.get(key) ?? (next?.gap.startsWith(':') ? vocabulary.LETTER_LABELS.get(key) : undefined)

  if (key === 'offered' && vocabulary.PASSIVES.has(words[at - 1]?.key ?? '')) return [{ type: 'label', role: 'gets', heading }, 1]
  if (key === 'my' && vocabulary.OTHER_PEOPLE.has(next?.key ?? '')) return [{ type: 'label', role: 'they', heading: false }, 2]
  if (role)
    return [{ type: 'label', role, heading }, vocabulary.TAKES_FOR.has(key) && (next?.key === 'for' || next?.key === '4') ? 2 : 1]
  if (vocabulary.PIVOTS.has(key)) return [{ type: 'pivot' }, 1]
  if (vocabulary.JOINERS.has(key)) return [{ type: 'break', style: 'item' }, 1]
  if (vocabulary.ADDS.has(key)) return [{ type: 'adds' }, 1]
  return [{ type: vocabulary.FILLERS.has(key) || isLooseAdjective(key, next) ? 'filler' : 'other' }, 1]
}

/** Names are read first, so that "Horse and Carriage", "Neon Skates" and "Three Egg Basket" keep their words. */
const meaningAt = (names: KnownNames, words: Word[], keys: string[], at: number): [Meaning, number] => {
  const name = nameAt(names, words, at)
  if (name) return [{ type: 'name', items: name.items, plural: name.plural }, name.length]
  const form = formWordAt(keys, at)
  if (form) return [{ type: 'form', marks: form.marks }, form.length]
  if (vocabulary.NEON_AGES.has(keys[at]!)) return [{ type: 'form', marks: 'N' }, 1]
  return countAt(words, at) ?? grammarAt(words, at)
}

/** The break inside "fly and ride" or "f/r", which is one form. */
const splitsForm = (before: Token | undefined, token: Token, after: Token | undefined, text: string): boolean => {
  if (token.type !== 'break' || before?.type !== 'form' || after?.type !== 'form') return false
  const between = text.slice(before.end, after.start)
  return between === '/' || (before.marks === 'F' && after.marks === 'R' && /^ ?(and|[&+/]) ?$/i.test(between))
}

export const tokenize = (text: string, words: Word[], names: KnownNames): Token[] => {
  const keys = words.map(({ key }) => key)
  const tokens: Token[] = []
  let bracketed = false
  for (let at = 0; at < words.length;) {
    const { gap, start } = words[at]!
    const bracket = gap.match(/[()[\]\n]/g)?.at(-1)
    if (bracket) bracketed = '(['.includes(bracket)

    // "w/" is "with".
    const between = at > 0 && meaningOfGap(keys[at - 1] === 'w' ? gap.replace(/^\//, ',') : gap)
    if (between) tokens.push({ ...between, keys: [], bracketed, start, end: start })

    const [meaning, length] = meaningAt(names, words, keys, at)
    const end = words[at + length - 1]!.end
    if (meaning.type !== 'filler') tokens.push({ ...meaning, keys: keys.slice(at, at + length), bracketed, start, end })
    at += length
  }
  return tokens.filter((token, at) => !splitsForm(tokens[at - 1], token, tokens[at + 1], text))
}
