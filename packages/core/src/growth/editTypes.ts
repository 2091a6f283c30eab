import type { GoalFields, GoalKey } from './goals'
import type { NewPet, PetFields } from './pet'
import type { GrowthTable, Stage } from './stages'

export const MAX_EDITS_PER_SYNC = 50
/** The server can undo a player's latest steps, one for each pet that an edit touched. */
export const KEPT_STEPS = 1000
/** The app offers to undo far fewer taps, which leaves room for other edits and other devices. */
export const MAX_GROWTH_UNDOS = KEPT_STEPS / 5

/** `was` is what the device showed. A field that another device has filled since is not overwritten. */
export interface FieldChange<Fields> {
  fields: Fields
  was?: Fields
}

/** An edit says what the player did and not what came of it, so that edits from two devices add up. */
export type PetEdit =
  | { type: 'add'; pets: NewPet[] }
  | ({ type: 'change'; petId: string } & FieldChange<PetFields>)
  /** Only tasks with a `day` were played for, and count towards the pace. */
  | { type: 'log'; petId: string; tasks: number; day?: string }
  /** Moves up to a stage, so that two devices finishing the same stage finish it once. */
  | { type: 'reach'; petId: string; stage: Stage }
  | { type: 'remove'; petId: string }
  /** Brings back removed pets, or with `insteadOf` the parts of that one. */
  | { type: 'restore'; pets: NewPet[]; insteadOf?: string }
  | { type: 'combine'; petIds: string[]; resultId: string }
  /** Starts the goal if need be. */
  | ({ type: 'goal'; goal: GoalKey } & FieldChange<GoalFields>)
  | { type: 'dropGoal'; goal: GoalKey }

export interface QueuedEdit {
  /** Made by the app. An edit with an id that the server has seen is not applied again. */
  id: string
  edit: PetEdit
  /** Each launch of the app numbers its edits from 1, so that the server can remember them all by the last. */
  series?: { id: string; number: number }
  /** The edit to take back. `edit` is then only what the device shows until the server has answered. */
  undoes?: string
  /** The player's own calendar day. */
  day?: string
  /** The table to count by, if not today's. */
  table?: GrowthTable
  /** What to call its pet if it is refused, by when the pet may be gone. */
  name?: string
}

export const EDIT_REFUSALS = [
  'gone',
  'full',
  'taken',
  'not_a_pet',
  'not_ready',
  'no_rarity',
  'changed',
  'in_use',
  'too_many_goals',
] as const
export type EditRefusal = (typeof EDIT_REFUSALS)[number]

export const petIdsIn = (edit: PetEdit): string[] => {
  if ('petId' in edit) return [edit.petId]
  if ('goal' in edit) return []
  if (edit.type === 'combine') return [...edit.petIds, edit.resultId]
  return [...edit.pets.map(({ id }) => id), ...(edit.type === 'restore' && edit.insteadOf ? [edit.insteadOf] : [])]
}

export const endsReminder = ([name, value]: [string, unknown]): boolean =>
  value === null && ['remindAt', 'repeat', 'pen'].includes(name)

/** It only takes reminders away, which needs no Pro. */
export const isDismissal = ({ edit, undoes }: Omit<QueuedEdit, 'id'>): boolean => {
  const changes = 'fields' in edit && !undoes ? Object.entries(edit.fields) : []
  return changes.length > 0 && changes.every(endsReminder)
}
