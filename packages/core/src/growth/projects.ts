import { formOf, partsOf, type Form } from '../values/forms'
import { ascending, progressOf } from './listing'
import { isGrown, petValue, sizesOf, variantOf, type GrowthRules, type Pet } from './pet'
import { sumOf, tasksUntil } from './stages'

export const PETS_TO_COMBINE = 4

export type Goal = 'neon' | 'mega'

export interface Project {
  itemId: string
  goal: Goal
  /** Every pet that could be combined now. Four are needed. */
  ready: Pet[]
  /** The player's pets that go into it, furthest along first. */
  parts: Pet[]
  /** Plain pets still to get. They count as no-potion Newborns in the figures below. */
  missing: number
  /** Null when the rarity is unknown. */
  tasksToGo: number | null
  form: Form
  /** Undefined when a value is not listed. */
  partsValue: number | undefined
  resultValue: number | undefined
}

/** The result keeps every potion that went into it. */
export const combinedForm = (parts: Pick<Pet, 'form'>[], goal: Goal): Form => {
  const potions = parts.map(({ form }) => partsOf(form))
  return formOf({ variant: goal, fly: potions.some(({ fly }) => fly), ride: potions.some(({ ride }) => ride) })
}

/** What four pets make, or null unless they are grown and of one species and variant. */
export const goalOf = (parts: Pet[]): Goal | null => {
  const [first] = parts
  if (!first || parts.length !== PETS_TO_COMBINE || variantOf(first) === 'mega') return null
  const match = parts.every((pet) => isGrown(pet) && pet.itemId === first.itemId && variantOf(pet) === variantOf(first))
  return match ? (variantOf(first) === 'normal' ? 'neon' : 'mega') : null
}

/** The shortest way from these pets, all of one species, to one Neon or one Mega. */
export const planProject = (itemId: string, goal: Goal, pets: Pet[], rules: GrowthRules): Project => {
  const worth = (pet: Pick<Pet, 'form'>): number | undefined => petValue({ itemId, form: pet.form }, rules.catalogue)
  const best = [...pets].sort((a, b) => progressOf(b, rules) - progressOf(a, rules) || (worth(a) ?? 0) - (worth(b) ?? 0))
  const normals = best.filter((pet) => variantOf(pet) === 'normal')
  const neons = goal === 'mega' ? best.filter((pet) => variantOf(pet) === 'neon') : []

  const neonsToMake = goal === 'mega' ? Math.max(0, PETS_TO_COMBINE - neons.length) : 1
  const normalsNeeded = neonsToMake * PETS_TO_COMBINE
  const parts = [...neons.slice(0, PETS_TO_COMBINE), ...normals.slice(0, normalsNeeded)]
  const missing = Math.max(0, normalsNeeded - normals.length)
  const wholeGrowths = missing + (goal === 'mega' ? neonsToMake : 0)

  const sizes = sizesOf(itemId, rules)
  const values = [...parts.map(worth), ...Array.from({ length: missing }, () => worth({ form: 'NP' }))]
  const form = combinedForm(parts, goal)
  return {
    itemId,
    goal,
    ready: (goal === 'mega' ? neons : normals).filter(isGrown),
    parts,
    missing,
    tasksToGo: sizes && sumOf(parts.map((pet) => tasksUntil('full_grown', pet, sizes))) + wholeGrowths * sumOf(sizes),
    form,
    partsValue: values.every((value) => value !== undefined) ? sumOf(values) : undefined,
    resultValue: worth({ form }),
  }
}

export const isReady = ({ ready }: Project): boolean => ready.length >= PETS_TO_COMBINE

export const gainOf = ({ partsValue, resultValue }: Project): number | undefined =>
  partsValue === undefined || resultValue === undefined ? undefined : resultValue - partsValue

/** Units gained for each task left. It is a ratio for ranking, and may be a fraction. */
export const gainPerTask = (project: Project): number | undefined => {
  const gain = gainOf(project)
  return gain !== undefined && project.tasksToGo ? gain / project.tasksToGo : undefined
}

const goalsFor = (pets: Pet[]): Goal[] => {
  const normals = pets.filter((pet) => variantOf(pet) === 'normal').length
  const isMegaInSight = normals > PETS_TO_COMBINE || pets.some((pet) => variantOf(pet) === 'neon')
  return [...(normals > 0 ? (['neon'] as const) : []), ...(isMegaInSight ? (['mega'] as const) : [])]
}

/** Those ready to combine first, then by gain per task left. */
export const projectsOf = (pets: Pet[], rules: GrowthRules): Project[] => {
  const species = new Map<string, Pet[]>()
  for (const pet of pets) species.set(pet.itemId, [...(species.get(pet.itemId) ?? []), pet])
  const rank = (project: Project): number => (isReady(project) ? -Infinity : -(gainPerTask(project) ?? -Infinity))
  return [...species]
    .flatMap(([itemId, kin]) => goalsFor(kin).map((goal) => planProject(itemId, goal, kin, rules)))
    .sort((a, b) => ascending(rank(a), rank(b)))
}

/** Among projects in the order of `projectsOf`, the one that gains most per task left. */
export const bestProject = (projects: Project[]): Project | undefined =>
  projects.find((project) => (gainPerTask(project) ?? 0) > 0)
