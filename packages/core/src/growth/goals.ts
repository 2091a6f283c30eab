import { DAY_MS } from '../time'
import { formOf, partsOf, type Form } from '../values/forms'
import { progressOf } from './listing'
import { PEN_PLACES } from './pen'
import { isGrown, petValue, sizesOf, variantOf, type GrowthRules, type Pet, type Repeat } from './pet'
import { potionsFor, sumOf, tasksUntil, type StageSizes } from './stages'

export const PETS_TO_COMBINE = 4
export const MAX_GOALS = 20
export const GOAL_VARIANTS = ['neon', 'mega'] as const

/** What names a goal, so that two devices which start the same one share it. */
export interface GoalKey {
  itemId: string
  variant: (typeof GOAL_VARIANTS)[number]
}

export interface Goal extends GoalKey {
  /** The player's own calendar day, as YYYY-MM-DD. */
  finishOn: string | null
  repeat: Repeat | null
  /** The pet that finished it. */
  madeId: string | null
  /** The tasks that were left when the latest day of play began. */
  dayStart: { day: string; tasks: number } | null
}

export type GoalFields = Partial<Pick<Goal, 'finishOn' | 'repeat' | 'madeId'>>

export const goalFrom = ({ itemId, variant }: GoalKey): Goal => ({
  itemId,
  variant,
  finishOn: null,
  repeat: null,
  madeId: null,
  dayStart: null,
})

export const findGoal = (goals: Goal[], key: Record<keyof GoalKey, string>): Goal | undefined =>
  goals.find(({ itemId, variant }) => itemId === key.itemId && variant === key.variant)

export interface Plan {
  /** The player's pets that go into it, in the order they were added. */
  neons: Pet[]
  normals: Pet[]
  /** Plain pets still to get. They count as no-potion Newborns in the figures below. */
  missing: number
  /** Four that can be combined now. */
  ready: Pet[] | undefined
  /** The growing pet that is nearest to grown. */
  next: Pet | undefined
  /** From 0 to 1. A Neon counts the four growths that made it too. */
  progress: number
  /** Null when the rarity is unknown. `penTasks` is what the busiest place in the Pen must do. */
  left: { tasks: number; potions: number; penTasks: number } | null
  form: Form
  /** Undefined when a value is not listed. */
  partsValue: number | undefined
  resultValue: number | undefined
}

/** The result keeps every potion that went into it. */
const combinedForm = (parts: Pet[], variant: GoalKey['variant']): Form => {
  const potions = parts.map(({ form }) => partsOf(form))
  return formOf({ variant, fly: potions.some(({ fly }) => fly), ride: potions.some(({ ride }) => ride) })
}

/** What four pets make, or null unless they are grown and of one species and variant. */
export const madeFrom = (parts: Pet[]): Pick<Pet, 'itemId' | 'form'> | null => {
  const [first] = parts
  if (!first || new Set(parts).size !== PETS_TO_COMBINE || variantOf(first) === 'mega') return null
  const match = parts.every((pet) => isGrown(pet) && pet.itemId === first.itemId && variantOf(pet) === variantOf(first))
  return match ? { itemId: first.itemId, form: combinedForm(parts, variantOf(first) === 'normal' ? 'neon' : 'mega') } : null
}

const workLeft = (parts: Pick<Plan, 'neons' | 'normals' | 'missing'>, unmadeNeons: number, sizes: StageSizes): Plan['left'] => {
  const toGo = (pet: Pet): number => tasksUntil('full_grown', pet, sizes)
  const whole = (count: number): number[] => Array(count).fill(sumOf(sizes))
  const normals = [...parts.normals.map(toGo), ...whole(parts.missing)]
  const growths = [...normals, ...parts.neons.map(toGo), ...whole(unmadeNeons)]
  const tasks = sumOf(growths)
  // A Neon cannot start to grow until its parts have.
  const longest = Math.max(...growths, unmadeNeons && Math.max(...normals) + sumOf(sizes))
  // What a potion has to spare does not pass to another pet.
  return { tasks, potions: sumOf(growths.map(potionsFor)), penTasks: Math.max(longest, tasks / PEN_PLACES) }
}

/** The shortest way from the player's pets to one Neon or one Mega. */
export const planOf = ({ itemId, variant }: GoalKey, pets: Pet[], rules: GrowthRules): Plan => {
  const worth = (form: Form): number | undefined => petValue({ itemId, form }, rules.catalogue)
  const kin = pets.filter((pet) => pet.itemId === itemId && !pet.isSpare)
  const ranked = [...kin].sort(
    (a, b) => progressOf(b, rules) - progressOf(a, rules) || (worth(a.form) ?? 0) - (worth(b.form) ?? 0)
  )
  const best = (kind: 'normal' | 'neon', count: number): Pet[] => {
    const chosen = ranked.filter((pet) => variantOf(pet) === kind).slice(0, count)
    return kin.filter((pet) => chosen.includes(pet))
  }

  const [neonPlaces, normalPlaces] = variant === 'mega' ? [PETS_TO_COMBINE, PETS_TO_COMBINE ** 2] : [0, PETS_TO_COMBINE]
  const neons = best('neon', neonPlaces)
  const used = neons.length * PETS_TO_COMBINE
  const normals = best('normal', normalPlaces - used)
  const held = { neons, normals, missing: normalPlaces - used - normals.length }
  const parts = [...neons, ...normals]

  const sizes = sizesOf(itemId, rules)
  const values = [...parts.map(({ form }) => form), ...Array<Form>(held.missing).fill('NP')].map(worth)
  const form = combinedForm(parts, variant)
  return {
    ...held,
    ready: [neons, normals].map((some) => some.filter(isGrown).slice(0, PETS_TO_COMBINE)).find(madeFrom),
    next: ranked.find((pet) => parts.includes(pet) && !isGrown(pet)),
    progress: (used + sumOf(parts.map((pet) => progressOf(pet, rules)))) / (neonPlaces + normalPlaces),
    left: sizes && workLeft(held, neonPlaces - neons.length, sizes),
    form,
    partsValue: values.every((value) => value !== undefined) ? sumOf(values) : undefined,
    resultValue: worth(form),
  }
}

/** The unfinished goal that each pet is kept for, by the pet's id. */
export const goalsByPet = (goals: Goal[], pets: Pet[], rules: GrowthRules): Map<string, Goal> =>
  new Map(
    goals
      .filter(({ madeId }) => !madeId)
      .flatMap((goal) => {
        const { neons, normals } = planOf(goal, pets, rules)
        return [...neons, ...normals].map(({ id }) => [id, goal] as const)
      })
  )

/** Today's even share of what was left this morning, and how much of it is done. Null without a finish date ahead. */
export const todaysShare = (
  { finishOn, dayStart }: Goal,
  tasksLeft: number,
  today: string
): { tasks: number; done: number } | null => {
  if (!finishOn || finishOn < today) return null
  const atStart = Math.max(tasksLeft, dayStart?.day === today ? dayStart.tasks : 0)
  return { tasks: Math.ceil(atStart / ((Date.parse(finishOn) - Date.parse(today)) / DAY_MS + 1)), done: atStart - tasksLeft }
}
