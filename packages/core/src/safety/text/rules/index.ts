import type { UnsafeKind } from '../kinds'
import { CHAT_APP, CONTACT, MEDIA } from './contact'
import { PERSONAL, PICTURES, SECRECY } from './personal'
import { ABUSE, SEXUAL, SWEARING } from './unkind'
import { upTo } from './vocabulary'

/** Items, game talk and refusals that hold a word of the rules. They are blanked before the rules are tried. */
const HARMLESS_PHRASES = [
  'selfie (stick|sticker)|hamster selfie|secret talent|picture necklace|busy body|ugly holiday|love (birds?|letter)|snap dragon',
  '(instant|tripod) camera|camera hat|school house|birthday (butterfly|butterflies|cake|party (hat|horn)|confetti|cupcake|hat)',
  'chest monster|pretty please|messenger bag',
  'age (up|ups|pots?|potions?)|school (tasks?|needs?|quest)',
  '(oh|aw|aww|ah|in a|ginger) snap|snap (it|that|them|this|those) up',
  'insta (accept|decline|yes|no|win|lose|trade|deal|buy|sell|grow|age|neon|take|pass|add|w|l|[a-z]{2,12}(ed|ing))',
  `(dont (have|use|do|got)|not allowed( to (have|use)| on)?|no|not on) ${CHAT_APP}( or ${CHAT_APP})?`,
  `(saw|seen|heard|read|said|says|announced|leaked|trending|viral) ${upTo(4)}(on|in) (the )?(${CHAT_APP}|${MEDIA})`,
]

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
