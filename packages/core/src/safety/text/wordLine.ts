import { createSpeller, letteredOf } from '../spellings'
import type { Span } from './kinds'
import { RULE_WORDS } from './rules'
import { SPELLINGS } from './rules/vocabulary'

const spell = createSpeller(SPELLINGS, RULE_WORDS)

const SPACED_LETTERS = String.raw`(?<![a-z\d])[a-z]([^a-z\d]{1,3})[a-z\d@$](\1[a-z\d@$])+(?![a-z\d])`
/** A game username is one word, so "snap_dragon" names no app. */
const USERNAME = String.raw`(?<!\w)[a-z\d]{1,18}_[a-z\d]{1,18}(?!\w)`
const WORD = String.raw`(@(?=ss|\$)|[a-z\d$])([a-z\d$]|[@!*#]{1,4}(?=[a-z])|\*{2,4})*`
const CLAUSE_END = String.raw`[.,!?;](?=\s|$)|\n`
const PIECE = new RegExp(`${SPACED_LETTERS}|${USERNAME}|${WORD}|${CLAUSE_END}|[#:🖕🍆👻]|@(?!\\w)`, 'gu')

const wordOf = ({ 0: typed, 1: spacer }: RegExpExecArray): string => {
  if (/^[.,!?;\n]$/.test(typed)) return '.'
  if (!spacer) return spell(typed) ?? typed
  // "u r a l o s e r" starts with words of one letter.
  const letters = typed.split(spacer)
  const whole = spell(letters.join(''))
  if (whole) return whole
  const [, words = '', rest = ''] = /^(ura?|rua?|u|)(.*)/.exec(letters.join(''))!
  return [...words, rest].flatMap((word) => spell(word) ?? (word || [])).join(' ')
}

export interface WordLine {
  /** The words in their usual spelling, with single spaces, and a full stop as a word wherever a clause ends. */
  line: string
  /** The same, with numbers blanked, as 455 could be read as a word. */
  withoutNumbers: string
  /** The span of the plain text whose words make a span of `line`. */
  sourceOf: (span: Span) => Span
}

export const wordLineOf = (plain: string): WordLine => {
  let line = ''
  const pieces = [...plain.matchAll(PIECE)].map((match) => {
    const at = line.length
    line += `${wordOf(match)} `
    return { at, start: match.index, end: match.index + match[0].length }
  })
  const pieceAt = (place: number): Span => pieces.filter(({ at }) => at <= place).pop()!
  return {
    line: `${line}.`,
    withoutNumbers: line.replace(/[a-z\d$@!]+/g, (word) => letteredOf(word).replace(/\d/g, '-')),
    sourceOf: ({ start, end }) => ({ start: pieceAt(start).start, end: pieceAt(end - 1).end }),
  }
}
