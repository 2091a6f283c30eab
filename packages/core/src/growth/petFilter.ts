import { wordsOf } from '../catalogue/names'
import { createSearch } from '../search'
import { stageOf, variantOf, type GrowthRules, type Pet } from './pet'
import { STAGES, type Stage } from './stages'

type Findable = Pick<Pet, 'itemId' | 'form' | 'nickname'> & { stage?: Stage }

const AGES = ['reborn', 'twinkle', 'sparkle', 'flare', 'sunshine', 'luminous'].flatMap((neonName, index) => {
  const stage = STAGES[index]!
  return [
    { name: stage.replace('_', ''), stage, isNeon: false },
    { name: neonName, stage, isNeon: true },
  ]
})
const SHORTEST_AGE = 3

const folded = (text: string): string => wordsOf(text).join('') || text.trim()

/** An age among the words, whole or begun, and the words that are left. */
const ageIn = (words: string[]): { typed: string; rest: string; fits: (pet: Findable) => boolean } | undefined => {
  for (const length of [2, 1])
    for (let at = 0; at + length <= words.length; at++) {
      const rest = [...words]
      const typed = rest.splice(at, length).join('')
      const age = AGES.find(({ name }) => typed.length >= SHORTEST_AGE && name.startsWith(typed))
      if (!age) continue
      const fits = ({ form, stage }: Findable): boolean =>
        stage !== undefined && stageOf({ form, stage }) === age.stage && (!age.isNeon || variantOf({ form }) === 'neon')
      return { typed, rest: rest.join(' '), fits }
    }
  return undefined
}

/** Finds pets by nickname, by age, or by species and form as the item search does ("neon frost"). It keeps their order. */
export const createPetFilter = <Owned extends Findable>(
  pets: Owned[],
  { catalogue }: Pick<GrowthRules, 'catalogue'>
): ((query: string) => Owned[]) => {
  const search = createSearch([...new Set(pets.map(({ itemId }) => itemId))].flatMap((id) => catalogue.byId.get(id) ?? []))
  const kindTest = (query: string): ((pet: Owned) => boolean) => {
    const { items, form } = wordsOf(query).length > 0 ? search(query) : { items: [], form: null }
    const species = new Set(items.map(({ id }) => id))
    return (pet) =>
      species.has(pet.itemId) &&
      (!form || (form === 'NP' || pet.form === 'NP' ? pet.form === form : [...form].every((mark) => pet.form.includes(mark))))
  }
  return (query) => {
    if (!query.trim()) return pets
    const [wanted, age, isKind] = [folded(query), ageIn(wordsOf(query)), kindTest(query)]
    const isRest = age?.rest ? kindTest(age.rest) : () => true
    // "fla" may be the start of Flare or of Flamingo.
    const isSpecies = (pet: Owned): boolean =>
      isKind(pet) && (!age || !pet.stage || folded(catalogue.byId.get(pet.itemId)!.name).includes(age.typed))
    return pets.filter(
      (pet) =>
        isSpecies(pet) || (age?.fits(pet) && isRest(pet)) || (pet.nickname !== null && folded(pet.nickname).includes(wanted))
    )
  }
}
