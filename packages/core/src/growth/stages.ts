import type { Rarity } from '../catalogue/item'

export const STAGES = ['newborn', 'junior', 'pre_teen', 'teen', 'post_teen', 'full_grown'] as const
export type Stage = (typeof STAGES)[number]

export const POTION_TASKS = 30
export const MAX_STAGE_TASKS = 999

/** The tasks in each of the five stages before Full Grown. */
export type StageSizes = number[]
export type GrowthTable = Record<Rarity, StageSizes>

/** The game's chart of September 2025, for each rarity that no moderator has changed. */
export const DEFAULT_GROWTH_TABLE: GrowthTable = {
  common: [2, 3, 4, 6, 10],
  uncommon: [3, 5, 7, 9, 12],
  rare: [5, 7, 9, 13, 20],
  ultra_rare: [7, 10, 17, 27, 46],
  legendary: [10, 17, 29, 48, 79],
}

export interface Growth {
  stage: Stage
  /** Tasks done in this stage. At Full Grown it is the surplus, kept so that an undo takes back exactly what a log gave. */
  tasks: number
}

export const sumOf = (numbers: readonly number[]): number => numbers.reduce((sum, number) => sum + number, 0)

export const nextStage = (stage: Stage): Stage | undefined => STAGES[STAGES.indexOf(stage) + 1]

export const isYounger = (stage: Stage, than: Stage): boolean => STAGES.indexOf(stage) < STAGES.indexOf(than)

export const potionsFor = (tasks: number): number => Math.ceil(tasks / POTION_TASKS)

/** Tasks since birth. A pet keeps its stage when the table shrinks under it. */
export const tasksDone = ({ stage, tasks }: Growth, sizes: StageSizes): number => {
  const index = STAGES.indexOf(stage)
  return sumOf(sizes.slice(0, index)) + Math.min(tasks, (sizes[index] ?? MAX_STAGE_TASKS) - 1)
}

/** Tasks until a stage starts: none once it has. */
export const tasksUntil = (stage: Stage, growth: Growth, sizes: StageSizes): number =>
  Math.max(0, tasksDone({ stage, tasks: 0 }, sizes) - tasksDone(growth, sizes))

/** Extra tasks carry into the next stages, and a negative number goes back. */
export const grownBy = (growth: Growth, tasks: number, sizes: StageSizes): Growth => {
  let left = Math.max(0, tasksDone(growth, sizes) + tasks)
  let index = 0
  while (index < sizes.length && left >= sizes[index]!) left -= sizes[index++]!
  return { stage: STAGES[index]!, tasks: Math.min(left, MAX_STAGE_TASKS - 1) }
}
