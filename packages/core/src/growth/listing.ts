import { isGrown, petValue, sizesOf, type GrowthRules, type Pet } from './pet'
import { reminderTime } from './reminders'
import { STAGES, sumOf, tasksDone } from './stages'

export const PET_SORTS = ['reminder', 'progress', 'value'] as const
export type PetSort = (typeof PET_SORTS)[number]

/** From 0 at birth to 1 at Full Grown. */
export const progressOf = (pet: Pet, rules: GrowthRules): number => {
  if (isGrown(pet)) return 1
  const sizes = sizesOf(pet.itemId, rules)
  return sizes ? tasksDone(pet, sizes) / sumOf(sizes) : STAGES.indexOf(pet.stage) / (STAGES.length - 1)
}

/** Lower comes first. */
const RANKS: Record<PetSort, (pet: Pet, rules: GrowthRules) => number> = {
  reminder: reminderTime,
  progress: (pet, rules) => -progressOf(pet, rules),
  value: (pet, { catalogue }) => -(petValue(pet, catalogue) ?? -1),
}

/** Orders numbers that may be Infinity, whose difference is not a number. */
const ascending = (a: number, b: number): number => (a === b ? 0 : a < b ? -1 : 1)

/** By the sort, then newest first. */
export const sortPets = (pets: Pet[], sort: PetSort, rules: GrowthRules): Pet[] =>
  pets
    .map((pet, age) => ({ pet, age, rank: RANKS[sort](pet, rules) }))
    .sort((a, b) => ascending(a.rank, b.rank) || b.age - a.age)
    .map(({ pet }) => pet)
