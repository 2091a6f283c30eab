import { wordsOf } from '../catalogue/names'
import { createSearch } from '../search'
import { petValue, sizesOf, type GrowthRules, type Pet } from './pet'
import { isDue, reminderTime } from './reminders'
import { STAGES, sumOf, tasksDone } from './stages'

export const PET_SORTS = ['reminder', 'progress', 'value'] as const
export type PetSort = (typeof PET_SORTS)[number]

/** From 0 at birth to 1 at Full Grown. */
export const progressOf = (pet: Pet, rules: GrowthRules): number => {
  const sizes = sizesOf(pet.itemId, rules)
  return sizes ? Math.min(1, tasksDone(pet, sizes) / sumOf(sizes)) : STAGES.indexOf(pet.stage) / (STAGES.length - 1)
}

/** Lower comes first. */
const RANKS: Record<PetSort, (pet: Pet, rules: GrowthRules) => number> = {
  reminder: reminderTime,
  // Those nearest to Full Grown lead, and those that need nothing more come last.
  progress: (pet, rules) => (pet.stage === 'full_grown' ? 1 : -progressOf(pet, rules)),
  value: (pet, { catalogue }) => -(petValue(pet, catalogue) ?? -1),
}

/** Orders numbers that may be Infinity, whose difference is not a number. */
export const ascending = (a: number, b: number): number => (a === b ? 0 : a < b ? -1 : 1)

/** Due pets first, longest due on top, then by the sort, then newest first. */
export const sortPets = (pets: Pet[], sort: PetSort, rules: GrowthRules, now: number): Pet[] =>
  pets
    .map((pet, age) => ({ pet, age, due: isDue(pet, now) ? reminderTime(pet) : Infinity, rank: RANKS[sort](pet, rules) }))
    .sort((a, b) => ascending(a.due, b.due) || ascending(a.rank, b.rank) || b.age - a.age)
    .map(({ pet }) => pet)

/** Finds pets by nickname, or by species and form as the item search does ("neon frost"). It keeps their order. */
export const createPetFilter = <Owned extends Pick<Pet, 'itemId' | 'form' | 'nickname'>>(
  pets: Owned[],
  { catalogue }: Pick<GrowthRules, 'catalogue'>
): ((query: string) => Owned[]) => {
  const search = createSearch([...new Set(pets.map(({ itemId }) => itemId))].flatMap((id) => catalogue.byId.get(id) ?? []))
  const folded = (text: string): string => wordsOf(text).join('') || text.trim()
  return (query) => {
    if (!query.trim()) return pets
    const { items, form } = wordsOf(query).length > 0 ? search(query) : { items: [], form: null }
    const species = new Set(items.map(({ id }) => id))
    const hasForm = (pet: Owned): boolean =>
      !form || (form === 'NP' || pet.form === 'NP' ? pet.form === form : [...form].every((mark) => pet.form.includes(mark)))
    const wanted = folded(query)
    const isNicknamed = ({ nickname }: Owned): boolean => nickname !== null && folded(nickname).includes(wanted)
    return pets.filter((pet) => (species.has(pet.itemId) && hasForm(pet)) || isNicknamed(pet))
  }
}
