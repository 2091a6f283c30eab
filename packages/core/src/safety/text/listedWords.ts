import { letteredOf } from '../spellings'
import type { Finding } from './kinds'
import { spanOf } from './plainText'
import { findSwearing } from './swearing'
import { LISTED } from './vocabulary/listed'
import type { Word } from './words'

/** A phrase matches whole words. Its spaces may be missing, as in "bemygf", unless written `\s`. */
const patternOf = (phrases: string[]): RegExp =>
  new RegExp(String.raw`(?<!\S)(?=\S)(${phrases.join('|').replaceAll(' ', ' ?')})(?!\S)`.replace(/\((?!\?)/g, '(?:'))

const LISTS = LISTED.map(([kind, phrases]) => [kind, patternOf(phrases)] as const)

/** Sexual talk, slurs and swearing, which are refused whatever surrounds them. */
export const findListedWords = (words: Word[]): Finding | null => {
  const line = `${words.map(({ text }) => text).join(' ')} .`
  const wordAt = words.flatMap((word) => Array<Word>(word.text.length + 1).fill(word))
  // 455 could be read as a word.
  const withoutNumbers = line.replace(/[a-z\d$@!]+/g, (word) => letteredOf(word).replace(/\d/g, '-'))

  const [kind, pattern] = LISTS.find(([, pattern]) => pattern.test(line)) ?? ['swearing']
  const span = pattern ? spanOf(pattern.exec(line)) : findSwearing(withoutNumbers)
  return span && { kind, start: wordAt[span.start]!.start, end: wordAt[span.end - 1]!.end }
}
