import { PARTS, SCAM_PATTERNS, SPELLINGS } from './scamPatterns'
import { createSpeller } from './spellings'

export type ScamKind = keyof typeof SCAM_PATTERNS
export const SCAM_KINDS = Object.keys(SCAM_PATTERNS) as ScamKind[]

const spell = createSpeller(SPELLINGS, ['go'])

/** Plain words with single spaces, and the word `_` around each clause. */
const wordsOf = (text: string): string =>
  `\n${text}\n`
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’`\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/[$£€] ?\d+|\b\d+ ?([$£€]|dollar\b)/g, ' 1 usd ')
    .split(/[!?;,\n]|\.(?!\d)|\bbut\b/)
    .map((clause) => (clause.match(/[a-z0-9]+/g) ?? []).map((typed) => `${spell(typed) ?? typed} `).join(''))
    .join('_ ')

const withParts = (pattern: string): string => pattern.replace(/<(\w+)>/g, (_, name: string) => withParts(PARTS[name]!))
const patternOf = (source: string, flags = ''): RegExp => new RegExp(withParts(source), flags)
const PATTERNS = SCAM_KINDS.map((kind) => ({ kind, pattern: patternOf(`\\b(${SCAM_PATTERNS[kind].join('|')})\\b`, 'g') }))

/** Honest traders name these scams too, to turn them down: "no trust trades", "I don't cross trade". */
const REFUSAL_BEFORE = patternOf(
  ' (not|never|dont|wont|cant|nobody|beware|avoid|hate|stop) (?!worry|be scared|a scam|scam|lying|kidding|fit)<word>{0,5}$| no ((trust|cross|fail) trade |or |and )*$'
)
/** They also tell of them, and ask what they are. */
const STORY_BEFORE = patternOf(
  ' ((he|she|they|someone|anyone|who|guy|kid|scammers?) (said|says?|asked|asks|told|tried|wanted|offered)|scammed (me )?(by|in|with)|fell for|lost|watch out|what(s| is) an?) <word>{0,7}$'
)
const WARNING_AFTER = patternOf(
  '^ ((is|are) (an? |always |all )?(scams?|banned|not allowed|against|bad|fake)|allowed|(can |will )?gets? you banned|scams?) '
)
/** "I bought it for 500 robux" tells of a price, and offers nothing. */
const PURCHASE_BEFORE = patternOf(' (bought|got|paid|spent|was|costs?|saving|shop) <word>{0,5}$')
const ASKS_THE_OTHER = /^(you|give|send) /

const isHarmless = ({ 0: line, index, input }: RegExpExecArray): boolean => {
  const before = input.slice(Math.max(index - 100, 0), index)
  if (STORY_BEFORE.test(before)) return true
  // "no you go first" and "im not going you go first" still ask for it.
  if (ASKS_THE_OTHER.test(line)) return /\b(never|dont|wont|not)( ask| let| make| have| to)* $/.test(before)
  if (/^(for |\d)/.test(line) && PURCHASE_BEFORE.test(before)) return true
  return (!line.startsWith('_') && REFUSAL_BEFORE.test(before)) || WARNING_AFTER.test(input.slice(index + line.length))
}

/** The well-known scam that a note or a message sounds like, if any. */
export const findScamLine = (text: string): ScamKind | null => {
  const words = wordsOf(text)
  return PATTERNS.find(({ pattern }) => [...words.matchAll(pattern)].some((match) => !isHarmless(match)))?.kind ?? null
}
