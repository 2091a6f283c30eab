import { formWordAt, type FormWord } from '../../search/formWords'
import { NUMBER_MARK, SPEAKER_MARK } from './cleanText'
import { isRemark } from './remarks'
import { nameAt, type KnownNames } from './knownNames'
import type { MarkType, Meaning, Token } from './parts'
import { COUNT_WORDS, MAX_VOCABULARY_WORDS, VOCABULARY, type WordType } from './vocabulary'
import { splitWords, type Word } from './words'

/** Faces, hands, hearts, shapes and the like. Any other emoji may stand for a form or an item. */
const DECORATION =
  /[\u{1f600}-\u{1f64f}\u{1f90c}-\u{1f937}\u{1f970}-\u{1f97a}\u{1fae0}-\u{1faf8}\u{1f3fb}-\u{1f447}\u{1f44a}-\u{1f49f}\u{1f534}-\u{1f53b}🔥🎉💯🌸🎀📈]/u

const MARKS: [MarkType | WordType | 'prose', RegExp][] = [
  ['paragraph', /\n\s*\n/],
  ['line', /\n/],
  ['arrow', /<?[-=–—]*>+|=+|[→⇒➡➔➜➝⟶↔⇄⇆⇔⟷⬇↓]|🔁|🔄|🆚|👉/],
  ['reversal', /<[-=]+|[←⬅]|👈/],
  ['plus', /[+&➕]/],
  ['comma', /[,;•·、]/],
  ['dash', /[-–—]+(?= )|(?<= )[-–—]+|[–—]/],
  ['slash', /[/\\]/],
  ['bar', /\|/],
  ['colon', /:/],
  ['ask', /[.!]*\?[?!]*/],
  ['stop', /[.!]+/],
  ['or', /\*/],
  ['speaker', new RegExp(SPEAKER_MARK)],
  ['number', new RegExp(NUMBER_MARK)],
  ['cross', /[❌❎⛔➖]|🚫/],
  ['prose', /[\ud83c-\ud83e][\udc00-\udfff]/],
]
const ANY_MARK = new RegExp(MARKS.map(([, { source }]) => `(${source})`).join('|'), 'g')

const marksIn = (gap: string, from: number): Token[] =>
  [...(gap === ' ' ? [] : gap.matchAll(ANY_MARK))]
    .filter(([mark]) => !DECORATION.test(mark))
    .map((found) => {
      const [type] = MARKS[found.slice(1).findIndex(Boolean)]!
      return { type, keys: [], start: from + found.index, end: from + found.index + found[0].length, bracketed: false }
    })

type Reading = [meaning: Meaning, length: number]

/** A year is no count, and nor is what has five digits or a decimal point. */
const numberOf = (word: Word | undefined): number | undefined =>
  word && (/^(?!20[1-3]\d$)(\d,\d{3}|\d{1,4})$/.test(word.raw) ? Number(word.key) : COUNT_WORDS.get(word.key))

const countAt = ([word, next]: Word[]): Reading | null => {
  const [, before, after] = /^(\d{1,4})x$|^x(\d{1,4})$/i.exec(word!.raw) ?? []
  if (before ?? after) return [{ type: 'count', count: Number(before ?? after), style: before ? 'before' : 'after' }, 1]
  const isTimes = (other: Word | undefined): boolean => other?.key === 'x' || other?.key === 'times'
  const count = numberOf(isTimes(word) ? next : word)
  if (count === undefined) return null
  const style = isTimes(word) ? 'after' : next?.key === 'x' ? 'before' : 'bare'
  return [{ type: 'count', count, style }, style === 'bare' ? 1 : 2]
}

/** A form word's letters, with those that it denies in lower case: "no pot" is `fr`, "not neon" `n` and "normal" `nm`. */
const marksOf = ({ marks, length }: FormWord, keys: string[]): string =>
  marks.replace('P', 'fr') || (length > 1 ? formWordAt(keys, 1)!.marks : 'NM').toLowerCase()

/** The longest reading of the words that start here. Of two as long, an item's name is the last choice: one is called "Add". */
const readAt = (words: Word[], at: number, names: KnownNames): Reading => {
  const near = words.slice(at, at + MAX_VOCABULARY_WORDS)
  const cut = near.findIndex(({ gap }, index) => index > 0 && !/^(?: *|-)$/.test(gap))
  const run = cut < 0 ? near : near.slice(0, cut)
  const keys = run.map(({ key }) => key)
  if (!keys[0]) return [{ type: 'picture' }, 1]

  const [form, name] = [formWordAt(keys, 0), nameAt(names, words, at)]
  // In "no ride pot" it is the potion that is denied.
  const deniesName = form?.length === 2 && nameAt(names, words, at + 1) !== null
  const readings: (Reading | null)[] = [
    countAt(run),
    form && !deniesName ? [{ type: 'form', marks: marksOf(form, keys) }, form.length] : null,
    ...keys.map((_, last): Reading | null => {
      const type = VOCABULARY.get(keys.slice(0, last + 1).join('_'))
      return type ? [{ type }, last + 1] : null
    }),
    name && [{ type: 'name', items: name.items, plural: name.plural }, name.length],
  ]
  return (
    readings.reduce((best, next) => (next && next[1] > (best?.[1] ?? 0) ? next : best)) ?? [
      { type: isRemark(keys[0]) ? 'remark' : 'other' },
      1,
    ]
  )
}

/** Every word and mark, with what it means by itself. See `inContext` for what its neighbours make of it. */
export const tokenize = (text: string, names: KnownNames): Token[] => {
  const words = splitWords(text, names)
  const tokens: Token[] = []
  for (let at = 0; at < words.length;) {
    const [meaning, length] = readAt(words, at, names)
    const taken = words.slice(at, (at += length))
    const { gap, start, bracketed } = taken[0]!
    tokens.push(...marksIn(gap, start - gap.length))
    tokens.push({ ...meaning, keys: taken.map(({ key }) => key), start, end: taken.at(-1)!.end, bracketed })
  }
  const end = words.at(-1)?.end ?? 0
  return tokens.concat(marksIn(text.slice(end), end))
}
