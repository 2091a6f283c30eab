import type { NameIndex } from './nameIndex'
import { RENAMED, SHORT_WORDS } from './nicknames'
import { isNear, respellingsOf } from './spelling'

const MIN_RESPELT_LENGTH = 4

/** The words as the game had them before a change of name, or has them since. */
export const renamed = (words: readonly string[]): string[][] => {
  const text = ` ${words.join(' ')} `
  return RENAMED.filter(([typed]) => text.includes(` ${typed} `)).map(([typed, other]) =>
    text.replace(` ${typed} `, ` ${other} `).trim().split(' ')
  )
}

/** The words with a nickname among them written out: "strawberry bd". */
export const spelledOut = <T>({ nicknames }: NameIndex<T>, words: readonly string[]): string[][] => {
  const full = words.flatMap((word) => SHORT_WORDS.get(word) ?? nicknames.find(({ key }) => key === word)?.name.words ?? word)
  return full.join() === words.join() ? [] : [full]
}

/** The words with one that no name holds spelt as it sounds. */
export const respelt = <T>({ vocabularyFrom }: NameIndex<T>, words: readonly string[]): string[][] => {
  const at = words.findIndex((typed) => !vocabularyFrom.get(typed.charAt(0))?.some(({ word }) => word.startsWith(typed)))
  if (at < 0 || words[at]!.length < MIN_RESPELT_LENGTH) return []
  return respellingsOf(words[at]!)
    .flatMap(
      (spelling) =>
        vocabularyFrom.get(spelling.charAt(0))?.filter(({ word }) => word.startsWith(spelling) || isNear(spelling, word)) ?? []
    )
    .map(({ word }) => words.map((typed, index) => (index === at ? word : typed)))
}
