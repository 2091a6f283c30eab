import { HOUR_MS } from '../time'
import { sizesOf, stageOf, type GrowthRules, type PenStay, type Pet } from './pet'
import { nextStage, tasksUntil } from './stages'

export const PEN_PLACES = 4
export const PEN_PLACES_WITH_PASS = 5

export const PEN_MODES = ['online', 'offline'] as const
export type PenMode = (typeof PEN_MODES)[number]

/** Tasks an hour for each pet, with the player in the game and away from it. */
export type PenRates = Record<PenMode, number>
export const DEFAULT_PEN_RATES: PenRates = { online: 8, offline: 2 }

/** Null for a pet that is grown or of unknown rarity. */
export const penStayFrom = (now: number, pet: Pet, rate: number, rules: GrowthRules): PenStay | null => {
  const [stage, sizes] = [nextStage(stageOf(pet)), sizesOf(pet.itemId, rules)]
  return stage && sizes ? { stage, at: new Date(now + (tasksUntil(stage, pet, sizes) / rate) * HOUR_MS).toISOString() } : null
}

/** The Pen stops after one age, so a stay is over once the pet's age has changed. */
export const isInPen = (pet: Pet): boolean => pet.pen !== null && pet.pen.stage === nextStage(stageOf(pet))

export const penTime = (pet: Pet): number => (isInPen(pet) ? Date.parse(pet.pen!.at) : Infinity)
