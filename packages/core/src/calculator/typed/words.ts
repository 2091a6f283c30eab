import { nameKeyOf } from '../../catalogue/names'

export interface Span {
  start: number
  end: number
}

export interface Word extends Span {
  /** Without case, accents or punctuation. */
  key: string
  raw: string
  /** What stands between the word before and this one. */
  gap: string
}

/** Apostrophes and dots join, as they do in `wordsOf`. */
const WORD = /[\p{L}\p{N}](?:[\p{L}\p{N}\u0300-\u036f]|['`´‘’.]+(?=[\p{L}\p{N}]))*/gu

/** "2owls", "2xowl" and "owlx2". */
const GLUED_COUNT = /^(\d+x?)((?!x$)[a-z]{2,})$|^([a-z]{2,})(x\d+)$/i

/** "nfrowl". */
const GLUED_FORM = /^([nm]?fr)([a-z]{3,})$/i

/** Asking for opinions, in letters that would otherwise read as forms and separators. */
const CHATTER = /\b(?:w|win)[ /,|-]{0,3}(?:or )?(?:(?:f|fair)[ /,|-]{0,3}(?:or )?)?(?:l|lose|loss)\b|\bno adds?\b/gi

/** Overwrites with spaces, so that every other word keeps its place. */
const blankOut = (text: string, pattern: RegExp): string => text.replace(pattern, (found) => ' '.repeat(found.length))

const unglued = (word: string, isNameWord: (key: string) => boolean): string[] => {
  if (isNameWord(word.toLowerCase())) return [word]
  const formed = GLUED_FORM.exec(word)
  const glued = formed && isNameWord(formed[2]!.toLowerCase()) ? formed : GLUED_COUNT.exec(word)
  return glued?.slice(1).filter(Boolean) ?? [word]
}

export const splitWords = (typed: string, isNameWord: (key: string) => boolean): Word[] => {
  const text = blankOut(typed, CHATTER).replaceAll('×', 'x')
  const words: Word[] = []
  for (const { 0: whole, index } of text.matchAll(WORD)) {
    let start = index
    for (const raw of unglued(whole, isNameWord)) {
      words.push({ key: nameKeyOf(raw), raw, gap: text.slice(words.at(-1)?.end ?? 0, start), start, end: start + raw.length })
      start += raw.length
    }
  }
  return words
}
