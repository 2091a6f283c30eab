import { wordsOf } from '../catalogue/names'
import type { Form } from '../values/forms'
import { formWordAt, splitForm, startsFormWord } from './formWords'
import { FIT, matchWords } from './matching'
import { indexNames, type Named, type NameIndex } from './nameIndex'

export interface SearchResult<T> {
  /** Best first. */
  items: T[]
  /** The form that the query names, as in "nfr owl". It applies to pets only: see `formFor`. */
  form: Form | null
}

export type Search<T> = (query: string) => SearchResult<T>

/** No name comes near this, and it bounds the work that a long paste can cause. */
const MAX_QUERY_WORDS = 16

/**
 * The form that is left once the name has had its own words: "neon Mr Whiskerpips" is no Mega Ride.
 * No pet has "neon" in its name, so "neon b" keeps its form for the pets listed under Neon Black Scooter.
 */
export const formBeside = ({ name }: Named, words: string[]): Form | null => {
  const left = [...words]
  for (const word of wordsOf(name)) if (word !== 'neon' && left.includes(word)) left.splice(left.indexOf(word), 1)
  return splitForm(left).form
}

const searchWords = <T extends Named>(index: NameIndex<T>, all: T[], words: string[], typing: boolean): SearchResult<T> => {
  const { form, rest } = splitForm(words)
  if (!form) return { items: matchWords(index, words).items, form }

  // Form words are also words of names, and the starts of words, so the query is read both ways.
  const asName = matchWords(index, words, rest.length > 0)
  if (asName.fit <= FIT.allWords) return { items: asName.items, form: null }

  const halfTyped = typing && asName.fit <= FIT.prefix && formWordAt(words, words.length - 1) !== null
  if (rest.length === 0) return halfTyped && words.length === 1 ? { items: asName.items, form: null } : { items: all, form }

  const withForm = matchWords(index, rest)
  const nameFirst = halfTyped || asName.fit <= withForm.fit
  const others = asName.fit <= FIT.prefix ? asName.items : []
  const items = [...new Set(nameFirst ? asName.items.concat(withForm.items) : withForm.items.concat(others))]
  return { items, form: halfTyped ? splitForm(words.slice(0, -1)).form : items[0] ? formBeside(items[0], words) : form }
}

export const searchIn =
  <T extends Named>(index: NameIndex<T>, all: T[]): Search<T> =>
  (query) => {
    const words = wordsOf(query)
    if (words.length === 0) return { items: all, form: null }
    if (words.length > MAX_QUERY_WORDS) return { items: [], form: null }

    const typing = !/\s$/.test(query)
    const result = searchWords(index, all, words, typing)
    if (result.items.length > 0) return result

    // "owl ne" and "owl no po" are on their way to a form, and keep their results meanwhile.
    const unfinished = / no (p|po|poti|potio)$/.test(` ${words.join(' ')}`) ? 2 : Number(startsFormWord(words.at(-1)!))
    if (unfinished === 0) return result
    return unfinished < words.length ? searchWords(index, all, words.slice(0, -unfinished), false) : { items: all, form: null }
  }

/**
 * A search that forgives word order, accents, punctuation, plurals and a typo, and knows initials, nicknames and forms.
 * Equal matches put well-known items first, then keep the order of `items`. An empty query returns all.
 */
export const createSearch = <T extends Named>(items: T[]): Search<T> => searchIn(indexNames(items), items)
