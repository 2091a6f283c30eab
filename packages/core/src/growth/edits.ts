import { withTasksOn, type TaskDays } from './pace'
import { MAX_PETS, sizesOf, variantOf, type GrowthRules, type Pet } from './pet'
import { combinedForm, goalOf } from './projects'
import { grownBy, STAGES, type Stage } from './stages'

export const MAX_EDITS_PER_SYNC = 50

/** Everything the tracker keeps for a player. Pets are in the order they were added. */
export interface Tracked {
  pets: Pet[]
  taskDays: TaskDays
}

export type PetFields = Partial<Omit<Pet, 'id'>>

/** An edit says what the player did and not what came of it, so that edits from two devices add up. */
export type PetEdit =
  | { type: 'add'; pets: Pet[] }
  | { type: 'change'; petId: string; fields: PetFields }
  /** Negative tasks are an undo. Only tasks with a `day` were played for, and count towards the pace. */
  | { type: 'log'; petId: string; tasks: number; day?: string }
  /** Moves up to a stage, so that two devices finishing the same stage finish it once. */
  | { type: 'reach'; petId: string; stage: Stage }
  | { type: 'remove'; petId: string }
  /** Undoes a removal, or with `insteadOf` a combination. */
  | { type: 'restore'; pets: Pet[]; insteadOf?: string }
  | { type: 'combine'; petIds: string[]; resultId: string }

export const EDIT_REFUSALS = ['gone', 'full', 'taken', 'not_a_pet', 'not_ready', 'no_rarity'] as const
export type EditRefusal = (typeof EDIT_REFUSALS)[number]

type Outcome = Pet[] | EditRefusal

/** A Mega does not grow. */
const settled = (pet: Pet): Pet => (variantOf(pet) === 'mega' ? { ...pet, stage: 'full_grown', tasks: 0 } : pet)

const isPetItem = (itemId: string, { catalogue }: GrowthRules): boolean => catalogue.byId.get(itemId)?.category === 'pet'

const withAdded = (pets: Pet[], added: Pet[]): Outcome => {
  const all = [...pets, ...added.map(settled)]
  if (new Set(all.map(({ id }) => id)).size < all.length) return 'taken'
  return all.length > MAX_PETS ? 'full' : all
}

const withChanged = (pets: Pet[], petId: string, change: (pet: Pet) => PetFields | EditRefusal): Outcome => {
  const index = pets.findIndex(({ id }) => id === petId)
  const fields = index < 0 ? 'gone' : change(pets[index]!)
  if (typeof fields === 'string') return fields
  const changed = [...pets]
  changed[index] = settled({ ...pets[index]!, ...fields })
  return changed
}

const withRestored = (pets: Pet[], restored: Pet[], insteadOf: string | undefined): Outcome => {
  const others = pets.filter(({ id }) => id !== insteadOf)
  if (insteadOf && others.length === pets.length) return 'gone'
  const missing = restored.filter((pet) => !others.some(({ id }) => id === pet.id))
  return withAdded(others, missing)
}

const withCombined = (pets: Pet[], petIds: string[], id: string): Outcome => {
  const parts = pets.filter((pet) => petIds.includes(pet.id))
  const goal = goalOf(parts)
  if (!goal) return 'not_ready'
  const form = combinedForm(parts, goal)
  const result: Pet = { id, itemId: parts[0]!.itemId, form, nickname: null, stage: 'newborn', tasks: 0, remindAt: null }
  const others = pets.filter((pet) => !parts.includes(pet))
  return petIds.includes(id) ? 'taken' : withAdded(others, [result])
}

const petsAfter = (pets: Pet[], edit: PetEdit, rules: GrowthRules): Outcome => {
  switch (edit.type) {
    case 'add':
      return edit.pets.every(({ itemId }) => isPetItem(itemId, rules)) ? withAdded(pets, edit.pets) : 'not_a_pet'
    case 'change':
      return withChanged(pets, edit.petId, (pet) => {
        const { itemId = pet.itemId, stage = pet.stage } = edit.fields
        if (itemId !== pet.itemId && !isPetItem(itemId, rules)) return 'not_a_pet'
        return { tasks: stage === pet.stage ? pet.tasks : 0, ...edit.fields }
      })
    case 'log':
      return withChanged(pets, edit.petId, (pet) => {
        const sizes = sizesOf(pet.itemId, rules)
        return sizes ? grownBy(pet, edit.tasks, sizes) : 'no_rarity'
      })
    case 'reach':
      return withChanged(pets, edit.petId, ({ stage }) =>
        STAGES.indexOf(stage) < STAGES.indexOf(edit.stage) ? { stage: edit.stage, tasks: 0 } : {}
      )
    case 'remove':
      return pets.filter(({ id }) => id !== edit.petId)
    case 'restore':
      return edit.pets.every(({ itemId }) => rules.catalogue.byId.has(itemId))
        ? withRestored(pets, edit.pets, edit.insteadOf)
        : 'not_a_pet'
    case 'combine':
      return withCombined(pets, edit.petIds, edit.resultId)
  }
}

/** The state after an edit, or why it is refused. The server and the offline app both go through this. */
export const applyEdit = ({ pets, taskDays }: Tracked, edit: PetEdit, rules: GrowthRules): Tracked | EditRefusal => {
  const after = petsAfter(pets, edit, rules)
  if (typeof after === 'string') return after
  return { pets: after, taskDays: edit.type === 'log' && edit.day ? withTasksOn(taskDays, edit.day, edit.tasks) : taskDays }
}
