import type { QueuedEdit } from './editTypes'
import { petFrom, type NewPet, type Pet } from './pet'
import type { GrowthTable } from './stages'

const FIRST_TABLE: GrowthTable = {
  common: [3, 6, 11, 16, 20],
  uncommon: [5, 9, 15, 20, 31],
  rare: [10, 14, 21, 30, 45],
  ultra_rare: [10, 15, 25, 41, 69],
  legendary: [15, 26, 43, 72, 119],
}

/** Numbers them as the database's migration does. */
export const petsFromFirstFormat = (pets: NewPet[]): Pet[] =>
  pets.map((pet, index) =>
    petFrom({ ...pet, number: pets.slice(0, index + 1).filter(({ itemId }) => itemId === pet.itemId).length })
  )

/** An edit that reverses the one before it is its undo, though it does not say so. */
export const withUndosNamed = (edits: QueuedEdit[]): QueuedEdit[] => {
  const stacks: Record<string, QueuedEdit[]> = {}
  const combines: Record<string, string> = {}
  return edits.map((queued) => {
    const { edit } = queued
    if (edit.type === 'combine') combines[edit.resultId] = queued.id
    if (edit.type === 'restore' && edit.insteadOf) return { undoes: combines[edit.insteadOf], ...queued }
    if (!('petId' in edit)) return queued
    const stack = (stacks[edit.petId] ??= [])
    const last = stack.at(-1)?.edit
    if (edit.type === 'log' && edit.tasks < 0 && !queued.undoes)
      if (last?.type === 'log' ? last.tasks === -edit.tasks : last?.type === 'reach' && !edit.day)
        return { ...queued, undoes: stack.pop()!.id }
    stack.push(queued)
    return queued
  })
}

/** They go on counting by the table that they were made under, so that each pet stays at the stage that the player saw. */
export const editsFromFirstFormat = (edits: QueuedEdit[], table = FIRST_TABLE): QueuedEdit[] =>
  withUndosNamed(edits).map((queued) => (queued.edit.type === 'log' ? { table, ...queued } : queued))
