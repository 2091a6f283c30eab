import { applyEdit } from './edits'
import { petIdsIn, type FieldChange, type PetEdit, type QueuedEdit } from './editTypes'
import { madeFrom, type Goal, type GoalFields } from './goals'
import { findKept, type Ledger, type Tracked } from './ledger'
import { petFrom, petName, type GrowthRules, type Pet, type PetFields } from './pet'
import { isYounger, type Stage } from './stages'

const changeOf = <Fields extends object>(shown: NoInfer<Fields>, fields: Fields): FieldChange<Fields> => ({
  fields,
  was: Object.fromEntries(Object.entries(shown).filter(([name]) => name in fields)) as Fields,
})

export const petEdit = (pet: Pet, fields: PetFields): PetEdit => ({ type: 'change', petId: pet.id, ...changeOf(pet, fields) })

export const goalEdit = (goal: Goal, fields: GoalFields): PetEdit => ({
  type: 'goal',
  goal: { itemId: goal.itemId, variant: goal.variant },
  ...changeOf(goal, fields),
})

/** An older age never takes away what another device logged. A younger one is a correction. */
export const ageEdit = (pet: Pet, stage: Stage): PetEdit =>
  isYounger(stage, pet.stage) ? petEdit(pet, { stage, tasks: 0, pen: null }) : { type: 'reach', petId: pet.id, stage }

/** The result's id is a quarter of each part's, so every device gives it the same one. */
export const combineEdit = (parts: Pet[]): PetEdit => {
  const petIds = parts.map(({ id }) => id).sort()
  return { type: 'combine', petIds, resultId: petIds.map((id, index) => id.slice(index * 9, (index + 1) * 9)).join('') }
}

const petsIn = (ledger: Ledger, edit: PetEdit): Pet[] =>
  'pets' in edit ? edit.pets.map(petFrom) : petIdsIn(edit).flatMap((id) => findKept(ledger, id) ?? [])

/** The name of the pet or the goal's species that an edit is about. */
export const nameInEdit = (ledger: Ledger, edit: PetEdit, { catalogue }: GrowthRules): string | undefined => {
  if ('goal' in edit) return catalogue.byId.get(edit.goal.itemId)?.name
  const pets = petsIn(ledger, edit)
  const made = edit.type === 'combine' && madeFrom(pets.slice(0, edit.petIds.length))
  const pet = made ? petFrom({ id: edit.resultId, ...made }) : pets[0]
  return pet && petName(pet, catalogue)
}

const oppositeOf = (edit: PetEdit, pets: Pet[]): PetEdit => {
  const { id: petId, stage, tasks } = pets[0]!
  if (edit.type === 'log') return { ...edit, tasks: -edit.tasks }
  if (edit.type === 'add') return { type: 'remove', petId }
  if (edit.type === 'remove') return { type: 'restore', pets }
  if (edit.type === 'combine') return { type: 'restore', pets: pets.slice(0, edit.petIds.length), insteadOf: edit.resultId }
  return { type: 'change', petId, fields: (edit.type === 'change' && edit.was) || { stage, tasks } }
}

/** What takes back an edit to a pet, from the ledger before it. */
export const undoOf = (before: Ledger, { id, edit, name }: QueuedEdit, { table }: GrowthRules): Omit<QueuedEdit, 'id'> => ({
  undoes: id,
  edit: oppositeOf(edit, petsIn(before, edit)),
  table,
  name,
})

/** What a device shows. The steps of an edit that was sent are with the server, so its undo shows as its opposite meanwhile. */
export const withWaiting = (start: Ledger, edits: QueuedEdit[], rules: GrowthRules): Ledger =>
  edits.reduce((ledger, queued) => {
    const undoes = queued.undoes && ledger.steps.find(({ editId }) => editId === queued.undoes)?.editId
    return applyEdit(ledger, { ...queued, undoes }, rules).ledger
  }, start)

/** A device's copy after the server's reply. */
export const withReply = ({ pets }: Tracked, reply: Tracked & { isWhole: boolean; removedIds: string[] }): Tracked => {
  const byId = new Map([...(reply.isWhole ? [] : pets), ...reply.pets].map((pet) => [pet.id, pet]))
  for (const id of reply.removedIds) byId.delete(id)
  return { pets: [...byId.values()], goals: reply.goals, taskDays: reply.taskDays }
}
