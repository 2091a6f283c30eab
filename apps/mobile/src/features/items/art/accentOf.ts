import { wordsOf } from '@pet-trade/core'
import ACCENT_WORDS from './accentWords.json'

/** Mid-saturated colours, which show on both light and dark tiles. */
const ACCENTS = Object.keys(ACCENT_WORDS)
const ACCENT_BY_WORD = new Map(
  Object.entries(ACCENT_WORDS).flatMap(([accent, words]) => words.split(' ').map((word) => [word, accent]))
)

const hashOf = (text: string): number => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0)

/** The colour of a name's first colour or theme word. Any other name gets a colour that never changes. */
export const accentOf = (name: string): string => {
  const words = wordsOf(name)
  return words.map((word) => ACCENT_BY_WORD.get(word)).find(Boolean) ?? ACCENTS[hashOf(words.join('')) % ACCENTS.length]!
}
