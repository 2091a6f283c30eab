import type { Span } from './kinds'
import { classOfPhrase, classOfWord, spell } from './vocabulary'

export interface Word extends Span {
  /** In its usual spelling. The end of a clause is the word ".", and an item's name of several words is "item". */
  text: string
  wordClass: string
}

const SPACED_LETTERS = String.raw`(?<![a-z\d])[a-z]([^a-z\d]{1,3})[a-z\d@$](\1[a-z\d@$])+(?![a-z\d])`
/** A game username is one word, so "snap_dragon" names no app. */
const USERNAME = String.raw`(?<!\w)[a-z\d]{1,18}_[a-z\d]{1,18}(?!\w)`
const WORD = String.raw`(@(?=ss|\$)|[a-z\d$])([a-z\d$]|[@!*#]{1,4}(?=[a-z])|\*{2,4})*`
const CLAUSE_END = String.raw`[.,!?;](?=\s|$)|\n`
const PIECE = new RegExp(`${SPACED_LETTERS}|${USERNAME}|${WORD}|${CLAUSE_END}|[:🖕🍆👻📸📷🤳]|[#@](?![\\w"])`, 'gu')
/** "<u>pig</u>" does not hold the word "u", and "**snap**" hides no letters. Longer tags are read, so that no word hides in one. */
const STYLING = /<([a-z])>(?=.{0,200}<\/\1>)|<\/[a-z]>|\*\*(?<=\B\*\*\w[^*]{0,200}..)/g

const LONGEST_PHRASE = 8
const RUN_TOGETHER = /^[a-z]{6,30}$/
/** With every abbreviation as a part, real words would fall apart too: "status" is not "st at us". */
const PART = /...|^([aiu]|a[mnt]|[bmw]e|[dgnst]o|i[mnst]|my|o[fnr]|u[prs]|ru|dm|[bg]f|ig|sc)$/

/** Only a word with a class may be a part, so that "assassin" holds no rude word. */
const partOf = (typed: string): string | undefined => {
  const word = PART.test(typed) ? spell(typed) : undefined
  return word?.split(' ').every((one) => classOfWord(one) !== 'unknown') ? word : undefined
}

/** "addmeonsnap" as the fewest known words that make it. */
const pulledApart = (typed: string): string | undefined => {
  if (!RUN_TOGETHER.test(typed) || classOfWord(typed) !== 'unknown') return undefined
  const upTo: (string[] | undefined)[] = [[]]
  for (let end = 1; end <= typed.length; end++)
    upTo.slice(0, end).forEach((before, start) => {
      const word = before && partOf(typed.slice(start, end))
      if (word && before.length + 1 < (upTo[end]?.length ?? Infinity)) upTo[end] = [...before, word]
    })
  return upTo[typed.length]?.join(' ')
}

const spellingOf = ({ 0: typed, 1: spacer }: RegExpExecArray): string => {
  if (/^[.,!?;\n]$/.test(typed)) return '.'
  if (!spacer) return spell(typed) ?? pulledApart(typed) ?? typed
  const letters = typed.replaceAll(spacer, '')
  // "u r a l o s e r" starts with words of one letter.
  const [, words = '', rest = ''] = /^(ura?|rua?|u|)(.*)/.exec(letters)!
  return spell(letters) ?? pulledApart(letters) ?? [...words, rest].flatMap((word) => spell(word) ?? (word || [])).join(' ')
}

const spanOver = (pieces: RegExpExecArray[]): Span => ({
  start: pieces[0]!.index,
  end: pieces.at(-1)!.index + pieces.at(-1)![0].length,
})

/** The words that some pieces start with, and how many pieces they take. */
const readFirst = (pieces: RegExpExecArray[]): [Word[], number] => {
  const span = spanOver(pieces)
  if (pieces.length === 1) {
    const texts = spellingOf(pieces[0]!).split(' ')
    return [texts.map((text) => ({ text, wordClass: classOfWord(text), ...span })), 1]
  }
  const phrase = pieces.map(([typed]) => typed).join(' ')
  const wordClass = classOfPhrase(phrase)
  if (!wordClass) return readFirst(pieces.slice(0, -1))
  return [[{ text: wordClass === 'item' ? 'item' : phrase, wordClass, ...span }], pieces.length]
}

export const wordsOf = (plain: string): Word[] => {
  const pieces = [...plain.replace(STYLING, (mark) => ' '.repeat(mark.length)).matchAll(PIECE)]
  const words: Word[] = []
  for (let at = 0; at < pieces.length;) {
    const [next, taken] = readFirst(pieces.slice(at, at + LONGEST_PHRASE))
    words.push(...next)
    at += taken
  }
  return words
}
