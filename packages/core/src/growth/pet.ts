import type { Catalogue } from '../catalogue/item'
import { partsOf, type Form, type Variant } from '../values/forms'
import type { Growth, GrowthTable, StageSizes } from './stages'

export const MAX_PETS = 500
export const MAX_PETS_AT_ONCE = 20
export const MAX_NICKNAME_LENGTH = 40

export interface Pet extends Growth {
  id: string
  itemId: string
  form: Form
  nickname: string | null
  remindAt: string | null
}

/** What growth and worth are worked out from. */
export interface GrowthRules {
  catalogue: Catalogue
  table: GrowthTable
}

export const variantOf = ({ form }: Pick<Pet, 'form'>): Variant => partsOf(form).variant

export const isGrown = ({ stage }: Growth): boolean => stage === 'full_grown'

/** Null for a pet of unknown rarity, which is tracked by stage alone. */
export const sizesOf = (itemId: string, { catalogue, table }: GrowthRules): StageSizes | null => {
  const rarity = catalogue.byId.get(itemId)?.rarity
  return rarity ? table[rarity] : null
}

export const petValue = ({ itemId, form }: Pick<Pet, 'itemId' | 'form'>, catalogue: Catalogue): number | undefined =>
  catalogue.byId.get(itemId)?.values[form]

/** The sum of the listed values, and how many pets have none. */
export const collectionValue = (pets: Pet[], catalogue: Catalogue): { total: number; unlisted: number } => {
  const worth = { total: 0, unlisted: 0 }
  for (const pet of pets) {
    const value = petValue(pet, catalogue)
    if (value === undefined) worth.unlisted++
    else worth.total += value
  }
  return worth
}
