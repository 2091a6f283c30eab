import { FORMS, type Form } from '../values/forms'

export const CATEGORIES = ['pet', 'vehicle', 'toy', 'food', 'other'] as const
export type Category = (typeof CATEGORIES)[number]

/** What an item of the category `other` is. */
export const ITEM_KINDS = ['egg', 'pet_wear', 'stroller', 'gift', 'sticker', 'house'] as const
export type ItemKind = (typeof ITEM_KINDS)[number]

export const DEMANDS = ['high', 'medium', 'low'] as const
export type Demand = (typeof DEMANDS)[number]

export const RARITIES = ['common', 'uncommon', 'rare', 'ultra_rare', 'legendary'] as const
export type Rarity = (typeof RARITIES)[number]

/** Units per form. A form that is absent is "Not listed", never 0. */
export type FormValues = Partial<Record<Form, number>>

export interface Item {
  id: string
  name: string
  category: Category
  kind: ItemKind | null
  rarity: Rarity | null
  /** How readily traders take it, in any form. */
  demand: Demand | null
  /** The external set's, which only the server holds. Pro players get it as `demand` where we have none of our own. */
  externalDemand?: Demand
  /** Taken out of use. What already holds it still opens. */
  isRetired: boolean
  /** A moderator's upload, as a path on the server. Without one the app draws a tile. */
  imageUrl: string | null
  /** When a value last changed, in epoch milliseconds. */
  updatedAt: number
  values: FormValues
  /** The values of seven days ago, where history reaches that far. */
  weekAgoValues: FormValues
  /** The external set. Empty unless the viewer is Pro. */
  externalValues: FormValues
  /** Forms whose value is still a starter estimate. */
  estimatedForms: readonly Form[]
}

/** The value sets of an item. They are on different scales or dates and are never mixed in one total. */
export type ValueSet = 'values' | 'weekAgoValues' | 'externalValues'

export interface Catalogue {
  /** The items in use: what lists, search and pickers offer. */
  items: Item[]
  /** Every item, retired ones too. */
  byId: ReadonlyMap<string, Item>
}

export const catalogueOf = (items: Item[]): Catalogue => ({
  items: items.filter(({ isRetired }) => !isRetired),
  byId: new Map(items.map((item) => [item.id, item])),
})

const SINGLE_FORM: readonly Form[] = ['NP']

export const formsOf = ({ category }: Pick<Item, 'category'>): readonly Form[] => (category === 'pet' ? FORMS : SINGLE_FORM)

/** The wanted form for a pet, and the only form for anything else. */
export const formFor = (item: Pick<Item, 'category'>, wanted: Form): Form => (item.category === 'pet' ? wanted : 'NP')

/** The change over seven days as a share of the earlier value, or undefined where history does not reach. */
export const weekChangeOf = ({ values, weekAgoValues }: Item, form: Form): number | undefined => {
  const [now, before] = [values[form], weekAgoValues[form]]
  return now === undefined || !before ? undefined : (now - before) / before
}
