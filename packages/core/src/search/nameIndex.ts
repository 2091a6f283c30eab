import { wordsOf } from '../catalogue/names'
import { WELL_KNOWN } from './nicknames'

export interface Named {
  id: string
  name: string
}

export interface IndexedName<T> {
  item: T
  /** Its place in `names`. */
  rank: number
  words: string[]
  key: string
  initials: string
}

export interface NameIndex<T> {
  /** Well-known items first, and otherwise in the given order. */
  names: IndexedName<T>[]
  /** Every word of every name, with the names that hold it. */
  vocabulary: { word: string; names: IndexedName<T>[] }[]
  nicknames: { text: string; key: string; name: IndexedName<T> }[]
  /** The same names and words by first letter, which is all that a query without a typo needs to read. */
  namesFrom: Map<string, IndexedName<T>[]>
  vocabularyFrom: Map<string, NameIndex<T>['vocabulary']>
}

const byFirstLetter = <Entry>(entries: Entry[], textOf: (entry: Entry) => string): Map<string, Entry[]> => {
  const groups = new Map<string, Entry[]>()
  for (const entry of entries) {
    const letter = textOf(entry).charAt(0)
    if (groups.has(letter)) groups.get(letter)!.push(entry)
    else groups.set(letter, [entry])
  }
  return groups
}

export const indexNames = <T extends Named>(items: T[]): NameIndex<T> => {
  const wellKnown: IndexedName<T>[] = []
  const others: IndexedName<T>[] = []
  const byWord = new Map<string, NameIndex<T>['vocabulary'][number]>()

  for (const item of items) {
    const name = { item, rank: 0, words: wordsOf(item.name), key: '', initials: '' }
    name.key = name.words.join('')
    for (const word of name.words) {
      name.initials += word[0]
      const known = byWord.get(word)
      if (known) known.names.push(name)
      else byWord.set(word, { word, names: [name] })
    }
    const group = WELL_KNOWN.has(name.key) ? wellKnown : others
    group.push(name)
  }

  wellKnown.sort((a, b) => WELL_KNOWN.get(a.key)!.place - WELL_KNOWN.get(b.key)!.place)
  const names = wellKnown.concat(others)
  names.forEach((name, rank) => (name.rank = rank))
  const nicknames = wellKnown.flatMap((name) =>
    WELL_KNOWN.get(name.key)!.nicknames.map((text) => ({ text, key: text.replaceAll(' ', ''), name }))
  )
  const vocabulary = [...byWord.values()]
  return {
    names,
    vocabulary,
    nicknames,
    namesFrom: byFirstLetter(names, ({ key }) => key),
    vocabularyFrom: byFirstLetter(vocabulary, ({ word }) => word),
  }
}
