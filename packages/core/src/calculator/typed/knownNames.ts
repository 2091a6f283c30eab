import type { Catalogue, Item } from '../../catalogue/item'
import { wordsOf } from '../../catalogue/names'
import { nameIndexOf, perCatalogue } from '../../search/catalogueSearch'
import { SHORT_WORDS } from '../../search/nicknames'
import { singularsOf } from '../../search/spelling'
import type { Word } from './words'

export interface KnownNames {
  /** Items by name and by nickname, as words with single spaces. */
  byPhrase: Map<string, Item[]>
  words: Set<string>
  firstWords: Set<string>
  /** The words that come after each word in some name. */
  followers: Map<string, string[]>
  mostWords: number
}

export const knownNamesOf: (catalogue: Catalogue) => KnownNames = perCatalogue((catalogue) => {
  const { names, nicknames, vocabulary } = nameIndexOf(catalogue)
  const byPhrase = new Map<string, Item[]>()
  const addAlias = (phrase: string, item: Item): unknown => byPhrase.has(phrase) || byPhrase.set(phrase, [item])

  for (const { item, words } of names) {
    const phrase = words.join(' ')
    byPhrase.set(phrase, [...(byPhrase.get(phrase) ?? []), item])
  }
  for (const { item } of names) if (item.name.includes('&')) addAlias(wordsOf(item.name.replaceAll('&', ' and ')).join(' '), item)
  for (const { text, name } of nicknames) addAlias(text, name.item)

  const mostWords = names.reduce((most, { words }) => Math.max(most, words.length + 1), 4)
  const followers = new Map(
    vocabulary.map(({ word, names }) => [word, names.flatMap(({ words }) => words[words.indexOf(word) + 1] ?? [])])
  )
  const words = new Set([...followers.keys(), ...[...names, ...nicknames].map(({ key }) => key)])
  const firstWords = new Set([...byPhrase.keys()].map((phrase) => phrase.split(' ', 1)[0]!))
  return { byPhrase, words, firstWords, followers, mostWords }
})

export interface FoundName {
  items: Item[]
  /** How many words it takes. */
  length: number
  plural: boolean
}

const inFull = (word: string): string => SHORT_WORDS.get(word) ?? word

/** A name runs across a comma or a plus only if it is spelt with one, and never across lines. */
const spansGaps = ({ name }: Item, words: Word[]): boolean =>
  words.slice(1).every(({ gap }) => [...gap.replace(/[^\S\n]|[-–.'’&]/g, '')].every((mark) => name.includes(mark))) &&
  (name.includes('&') || words.slice(1).every(({ gap }) => !gap.includes('&')))

/** The longest name or nickname that starts at a word. */
export const nameAt = ({ byPhrase, firstWords, mostWords }: KnownNames, words: Word[], at: number): FoundName | null => {
  let found: FoundName | null = null
  let typed = ''
  let spelledOut = ''
  for (const [count, { key }] of words.slice(at, at + mostWords).entries()) {
    for (const last of singularsOf(key)) {
      const named = byPhrase.get(typed + last) ?? byPhrase.get(spelledOut + inFull(last))
      const items = named?.filter((item) => spansGaps(item, words.slice(at, at + count + 1)))
      if (!items?.length) continue
      found = { items, length: count + 1, plural: last !== key }
      break
    }
    if (!key || (count === 0 && !firstWords.has(key) && !firstWords.has(inFull(key)))) break
    typed += `${key} `
    spelledOut += `${inFull(key)} `
  }
  return found
}
