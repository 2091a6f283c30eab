import { wordsOf, type Category, type Item } from '@pet-trade/core'
import FALLBACKS from './words/fallbacks.json'
import SPECIES from './words/species.json'
import THEMES from './words/themes.json'
import THINGS from './words/things.json'
import TINTS from './words/tints.json'
import VEHICLES from './words/vehicles.json'

export type Drawn = Pick<Item, 'name' | 'category'> & Partial<Pick<Item, 'kind'>>

interface Art {
  /** An emoji, followed by its colour if it is tinted. */
  picture: string
  /** A second, small emoji, which tells a Frost Dragon from a Bat Dragon. */
  emblem?: string
}

type Index = Map<string, string>

/** A table gives each emoji or colour the words that choose it. A hyphen joins a phrase, which beats its words. */
const indexOf = (table: Record<string, string>): Index =>
  new Map(Object.entries(table).flatMap(([meaning, words]) => words.split(' ').map((word) => [word, meaning])))

const [species, things, vehicles] = [indexOf(SPECIES), indexOf(THINGS), indexOf(VEHICLES)]
const colors = indexOf(TINTS.colors)
const EMBLEMS = [indexOf(THEMES), species, things, vehicles]

/** Only pets get a species, so that a Unicorn Plush cannot pass for a Unicorn in a trade. */
const SUBJECTS: Record<Category, Index[]> = {
  pet: [species, things],
  vehicle: [vehicles],
  toy: [things, vehicles],
  food: [things],
  other: [things, vehicles],
}

const lookUp = (term: string, indexes: Index[]): string | undefined => indexes.find((index) => index.has(term))?.get(term)

/** The words of a name, with each known phrase joined: a Guinea Pig is no pig. */
const termsOf = (name: string): string[] =>
  wordsOf(name).reduce<string[]>((terms, word) => {
    const phrase = `${terms.at(-1)}-${word}`
    return lookUp(phrase, EMBLEMS) ? [...terms.slice(0, -1), phrase] : [...terms, word]
  }, [])

/** The last known word is the subject, as in English: a Bat Dragon is a dragon. The first ones give its tint and emblem. */
export const artOf = ({ name, category, kind }: Drawn): Art => {
  const terms = [...termsOf(name), kind ?? '']
  const meanings = (indexes: Index[]): string[] => terms.flatMap((term) => lookUp(term, indexes) ?? [])
  const subject = meanings(SUBJECTS[category]).pop() ?? FALLBACKS[category]
  const [color = ''] = TINTS.emoji.includes(subject) ? meanings([colors]) : []
  return { picture: subject + color, emblem: meanings(EMBLEMS).find((emoji) => emoji !== subject) }
}
