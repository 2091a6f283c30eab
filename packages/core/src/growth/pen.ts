import { HOUR_MS } from '../time'
import { sizesOf, stageOf, type GrowthRules, type PenMode, type PenStay, type Pet } from './pet'
import { nextStage, tasksUntil } from './stages'

export const PEN_PLACES = 4
export const PEN_PLACES_WITH_PASS = 5

/** Tasks an hour for each pet, with the player in the game and away from it. */
export type PenRates = Record<PenMode, number>
export const DEFAULT_PEN_RATES: PenRates = { online: 8, offline: 2 }

/** The Pen stops after one age, so a stay is over once the pet's age has changed. */
export const isInPen = (pet: Pet): boolean => pet.pen !== null && pet.pen.stage === nextStage(stageOf(pet))

export const penTime = (pet: Pet): number => (isInPen(pet) ? Date.parse(pet.pen!.at) : Infinity)

/** A pet that is in the Pen already keeps the tasks that it has done there. Null for one that is grown or of unknown rarity. */
export const penStayFrom = (now: number, pet: Pet, mode: PenMode, rules: GrowthRules & { pen: PenRates }): PenStay | null => {
  const [stage, sizes] = [nextStage(stageOf(pet)), sizesOf(pet.itemId, rules)]
  if (!stage || !sizes) return null
  const tasks = isInPen(pet) ? ((penTime(pet) - now) / HOUR_MS) * rules.pen[pet.pen!.mode ?? mode] : tasksUntil(stage, pet, sizes)
  return { stage, mode, at: new Date(now + Math.round((tasks / rules.pen[mode]) * HOUR_MS)).toISOString() }
}
