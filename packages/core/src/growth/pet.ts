import type { Catalogue } from '../catalogue/item'
import { partsOf, type Form, type Variant } from '../values/forms'
import type { Growth, GrowthTable, Stage, StageSizes } from './stages'

export const MAX_PETS = 500
export const MAX_PETS_AT_ONCE = 20
export const MAX_NICKNAME_LENGTH = 40

/** A time on the player's wall clock. Sunday is 0. */
export interface Repeat {
  hour: number
  minute: number
  weekdays: number[]
}

export const PEN_MODES = ['online', 'offline'] as const
export type PenMode = (typeof PEN_MODES)[number]

/** The age that a pet in the Pet Pen should reach, and when. */
export interface PenStay {
  stage: Stage
  at: string
  mode?: PenMode
}

export interface Pet extends Growth {
  id: string
  itemId: string
  form: Form
  nickname: string | null
  /** Tells it from the player's others of its species. */
  number: number
  /** Kept out of goals. */
  isSpare: boolean
  remindAt: string | null
  repeat: Repeat | null
  pen: PenStay | null
}

export type PetFields = Partial<Omit<Pet, 'id' | 'number'>>
export type NewPet = Partial<Pet> & Pick<Pet, 'id' | 'itemId'>

export const petFrom = (given: NewPet): Pet => ({
  form: 'NP',
  nickname: null,
  number: 1,
  isSpare: false,
  stage: 'newborn',
  tasks: 0,
  remindAt: null,
  repeat: null,
  pen: null,
  ...given,
})

/** What growth and worth are worked out from. */
export interface GrowthRules {
  catalogue: Catalogue
  table: GrowthTable
}

export const variantOf = ({ form }: Pick<Pet, 'form'>): Variant => partsOf(form).variant

/** A Mega does not grow. Its own stage is kept, in case it was saved as one by mistake. */
export const stageOf = (pet: Pick<Pet, 'form' | 'stage'>): Stage => (variantOf(pet) === 'mega' ? 'full_grown' : pet.stage)

export const isGrown = (pet: Pick<Pet, 'form' | 'stage'>): boolean => stageOf(pet) === 'full_grown'

/** Its nickname, or else "Cow", "FR Cow #2" and so on. */
export const petName = ({ nickname, itemId, form, number }: Pet, catalogue: Catalogue): string =>
  nickname ?? `${form === 'NP' ? '' : `${form} `}${catalogue.byId.get(itemId)?.name ?? itemId}${number > 1 ? ` #${number}` : ''}`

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
