import type { Goal } from './goals'
import { withTasksOn, type TaskDays } from './pace'
import type { Pet, PetFields } from './pet'
import { grownBy, isYounger, type Stage, type StageSizes } from './stages'

/** Everything the tracker shows a player. Pets are in the order they were added. */
export interface Tracked {
  pets: Pet[]
  goals: Goal[]
  taskDays: TaskDays
}

/** Why a pet is not in the list. With none of these, it was deleted. */
export interface PetFate {
  /** The edit that made it was undone. */
  isUnmade?: true
  /** The Neon or Mega that it went into. */
  partOf?: string
  /** A second device's id for that pet. */
  sameAs?: string
}

export type KeptPet = Pet & { fate?: PetFate }

/** One edit's work on one pet. It holds all that it depends on, so that it can be done again under any growth table. */
export type PetMove =
  | { type: 'log'; tasks: number; sizes: StageSizes; day?: string }
  | { type: 'reach'; stage: Stage }
  | { type: 'set' | 'make'; fields: PetFields }
  | { type: 'leave'; fate: PetFate }
  | { type: 'return' }

export interface PetStep {
  editId: string
  before: KeptPet
  move: PetMove
}

/** What edits work on. Nothing is thrown away: a pet that leaves is kept aside, and each move is noted, oldest first. */
export interface Ledger extends Tracked {
  gone: Record<string, KeptPet>
  steps: PetStep[]
}

export const ledgerOf = ({ pets, goals, taskDays }: Tracked): Ledger => ({ pets, goals, taskDays, gone: {}, steps: [] })

export const findKept = (ledger: Ledger, id: string): KeptPet | undefined => {
  const trueId = ledger.gone[id]?.fate?.sameAs ?? id
  return ledger.gone[trueId] ?? ledger.pets.find((pet) => pet.id === trueId)
}

const moved = (pet: KeptPet, move: PetMove): KeptPet => {
  const { fate, ...listed } = pet
  switch (move.type) {
    case 'log':
      return { ...pet, ...grownBy(pet, move.tasks, move.sizes) }
    case 'reach':
      return isYounger(pet.stage, move.stage) ? { ...pet, stage: move.stage, tasks: 0 } : pet
    case 'set':
      return { ...pet, ...move.fields }
    case 'make':
      return fate?.isUnmade ? { ...listed, ...move.fields } : pet
    case 'leave':
      return { ...pet, fate: { ...fate, ...move.fate } }
    case 'return':
      return listed
  }
}

/** It keeps its number unless another of its species has that, and then takes the lowest that is free. */
const numbered = (pet: Pet, pets: Pet[]): Pet => {
  const taken = new Set(pets.filter(({ id, itemId }) => itemId === pet.itemId && id !== pet.id).map(({ number }) => number))
  let number = taken.has(pet.number) ? 1 : pet.number
  while (taken.has(number)) number++
  return { ...pet, number }
}

export const withPet = (ledger: Ledger, pet: KeptPet): Ledger => {
  const [pets, gone] = [[...ledger.pets], { ...ledger.gone, [pet.id]: pet }]
  if (pet.fate) return { ...ledger, pets: pets.filter(({ id }) => id !== pet.id), gone }
  const index = pets.findIndex(({ id }) => id === pet.id)
  pets[index < 0 ? pets.length : index] = numbered(pet, pets)
  delete gone[pet.id]
  return { ...ledger, pets, gone }
}

export const withStep = (ledger: Ledger, step: PetStep): Ledger =>
  withPet({ ...ledger, steps: [...ledger.steps, step] }, moved(step.before, step.move))

/**
 * The ledger as if an edit had never been made: each pet that it touched goes back to before it, and all later moves are
 * made again. Null if that would unmake a pet that has been worked on since.
 */
export const withoutEdit = (start: Ledger, editId: string): Ledger | null => {
  let ledger = start
  for (const undone of start.steps.filter((step) => step.editId === editId)) {
    const { before, move } = undone
    const place = ledger.steps.indexOf(undone)
    const isSince = (step: PetStep, index: number): boolean => index >= place && step.before.id === before.id
    // A pet that a second device made too was there all along.
    const later = ledger.steps
      .filter(isSince)
      .slice(1)
      .sort((a, b) => Number(b.move.type === 'make') - Number(a.move.type === 'make'))
    const steps = ledger.steps.filter((step, index) => !isSince(step, index))
    let pet = before
    for (const step of later) {
      steps.push({ ...step, before: pet })
      pet = moved(pet, step.move)
    }
    if (move.type === 'make' && pet.fate?.isUnmade && later.length > 0) return null
    const taskDays = move.type === 'log' && move.day ? withTasksOn(ledger.taskDays, move.day, -move.tasks) : ledger.taskDays
    ledger = withPet({ ...ledger, steps, taskDays }, { ...pet, number: findKept(ledger, pet.id)!.number })
  }
  return ledger
}
