import type { UnsafeKind } from '../kinds'
import { CONTACT } from './contact'
import { HARMLESS_PHRASES } from './harmless'
import { PERSONAL, PICTURES, SECRECY } from './personal'
import { ABUSE, SEXUAL, SWEARING } from './unkind'

const PHRASES: [UnsafeKind, string[]][] = [
  ['pictures', PICTURES],
  ['contact', CONTACT],
  ['secrecy', SECRECY],
  ['personal', PERSONAL],
  ['sexual', SEXUAL],
  ['abuse', ABUSE],
  ['swearing', SWEARING],
]

/**
 * A phrase is a pattern over whole words of a `WordLine`. Its spaces may be missing, as in "addmeonsnap", unless written `\s`.
 * Every gap between words is bounded, which keeps the time linear.
 */
const patternOf = (phrases: string[], flags = ''): RegExp =>
  new RegExp(String.raw`(?<!\S)(?=\S)(${phrases.join('|').replaceAll(' ', ' ?')})(?!\S)`.replace(/\((?!\?)/g, '(?:'), flags)

export const HARMLESS = patternOf(HARMLESS_PHRASES, 'g')
export const RULES = PHRASES.map(([kind, phrases]) => ({ kind, pattern: patternOf(phrases) }))

/** The words worth seeing through a disguise: those of the rules, each with and without an optional last letter. */
export const RULE_WORDS = PHRASES.flatMap(([, phrases]) => phrases.join().match(/(?<![\\a-z])[a-z]{3,}\??/g) ?? []).flatMap(
  (word) => (word.endsWith('?') ? [word.slice(0, -1), word.slice(0, -2)] : word)
)
