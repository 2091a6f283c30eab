import { wordsOf, type Category, type Item } from '@pet-trade/core'
import { SPECIES_WORDS } from './speciesWords'
import { THING_WORDS, VEHICLE_WORDS } from './thingWords'

const FALLBACKS = { pet: 'paw', vehicle: 'car', toy: 'yoYo', food: 'apple', other: 'sparkles' } as const

export type GlyphName =
  keyof typeof SPECIES_WORDS | keyof typeof VEHICLE_WORDS | keyof typeof THING_WORDS | (typeof FALLBACKS)[Category]

type WordIndex = ReadonlyMap<string, GlyphName>

const indexOf = (table: Partial<Record<GlyphName, string>>): WordIndex =>
  new Map(Object.entries(table).flatMap(([glyph, words]) => words.split(' ').map((word) => [word, glyph as GlyphName])))

const things = indexOf(THING_WORDS)
const thingsAndVehicles = indexOf({ ...VEHICLE_WORDS, ...THING_WORDS })

/** Only pets get a species, so that a Unicorn Plush cannot pass for a Unicorn in a trade. */
const INDEXES: Record<Category, WordIndex> = {
  pet: indexOf({ ...THING_WORDS, ...SPECIES_WORDS }),
  vehicle: indexOf(VEHICLE_WORDS),
  toy: thingsAndVehicles,
  food: things,
  other: thingsAndVehicles,
}

/** The last word that is known decides, since that is where English puts the head noun: a Bat Dragon is a dragon. */
export const glyphNameOf = ({ name, category }: Pick<Item, 'name' | 'category'>): GlyphName => {
  const index = INDEXES[category]
  const glyphs = wordsOf(name).map((word, at, words) => index.get(`${words[at - 1]}-${word}`) ?? index.get(word))
  return glyphs.filter(Boolean).pop() ?? FALLBACKS[category]
}
