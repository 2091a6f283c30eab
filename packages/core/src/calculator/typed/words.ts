import { nameKeyOf } from '../../catalogue/names'
import { formWordAt } from '../../search/formWords'
import { SHORT_WORDS } from '../../search/nicknames'
import { singularsOf } from '../../search/spelling'
import type { KnownNames } from './knownNames'
import type { Span } from './parts'
import { isRemark } from './remarks'
import { VOCABULARY } from './vocabulary'

export interface Word extends Span {
  /** Without case, accents or punctuation. An emoji's is empty. */
  key: string
  raw: string
  /** What stands between the word before and this one. */
  gap: string
}

/** Apostrophes and dots join, as they do in `wordsOf`. An emoji of an animal, an egg or a potion is a word too. */
const WORD =
  /\d{1,3}(?:,\d{3})+\b|(?:\p{L}\.){2,}(?!\p{L})|[\p{L}\p{N}](?:[\p{L}\p{N}\u0300-\u036f]|(?:['`´‘’]+|\.)(?=[\p{L}\p{N}]))*|[\u{1f400}-\u{1f43c}\u{1f980}-\u{1f9ae}🥚🧪]+/gu

/** "2owls", "2xowl" and "owlx2". */
const GLUED_COUNT = /^(\d+x?|x\d+)((?!x$)[a-z]{2,})$|^([a-z]{2,})(x\d+)$/i

/** "nfrowl" and "megacow". One letter is too little to go by: "fowl" is no Fly Owl. */
const GLUED_FORMS = [/^([nm]?fr|neon|mega)(.{2,})$/i, /^([nm][fr]|np)(.{3,})$/i, /^(.{3,}?)([nm]?fr)$/i]

export const isNameWord = (key: string, { words }: KnownNames): boolean =>
  singularsOf(key).some((word) => words.has(word) || SHORT_WORDS.has(word))

const isEnglish = (key: string): boolean => VOCABULARY.has(key) || isRemark(key)

const isKnown = (key: string, names: KnownNames): boolean =>
  formWordAt([key], 0) !== null || isNameWord(key, names) || isEnglish(key)

/** The known words that were typed without a space between them, or else the word itself. */
const unglued = (word: string, names: KnownNames): string[] => {
  const knows = (part: string): boolean => isKnown(nameKeyOf(part), names)
  if (knows(word) || word.length > 40) return [word]
  const counted = GLUED_COUNT.exec(word)?.slice(1).filter(Boolean)
  if (counted) return counted.flatMap((part) => unglued(part, names))

  const splits = GLUED_FORMS.map((glued) =>
    glued
      .exec(word)
      ?.slice(1)
      .flatMap((part) => unglued(part, names))
  )
  splits.push(word.split('.'))
  for (const short of SHORT_WORDS.keys()) {
    const at = word.toLowerCase().lastIndexOf(short)
    if (at > 2) splits.push([word.slice(0, at), word.slice(at)])
  }
  return splits.find((parts) => parts?.every(knows)) ?? [word]
}

/** "plsss" and "sooo" are the words that they stretch. */
const keyOf = (raw: string, names: KnownNames): string => {
  const key = nameKeyOf(raw)
  if (isKnown(key, names)) return key
  return ['$1$1', '$1'].map((kept) => key.replace(/([a-z])\1+/g, kept)).find(isEnglish) ?? key
}

export const splitWords = (text: string, names: KnownNames): Word[] => {
  const words: Word[] = []
  let bracketed = false
  for (const { 0: whole, index } of text.matchAll(WORD)) {
    let start = index
    for (const raw of unglued(whole, names)) {
      start = text.indexOf(raw, start)
      const gap = text.slice(words.at(-1)?.end ?? 0, start)
      bracketed = /[([{][^)\]}\n]*$/.test(gap) || (bracketed && !/[)\]}\n]/.test(gap))
      words.push({ key: keyOf(raw, names), raw, gap, start, end: start + raw.length, bracketed })
      start += raw.length
    }
  }
  return words
}
