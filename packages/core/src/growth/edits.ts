import { endsReminder, isDismissal, type EditRefusal, type FieldChange, type PetEdit, type QueuedEdit } from './editTypes'
import { findGoal, goalFrom, madeFrom, MAX_GOALS, PETS_TO_COMBINE, planOf, type Goal } from './goals'
import { findKept, withoutEdit, withPet, withStep, type KeptPet, type Ledger, type PetMove } from './ledger'
import { withTasksOn } from './pace'
import { MAX_PETS, petFrom, sizesOf, variantOf, type GrowthRules, type NewPet } from './pet'

type Outcome = Ledger | EditRefusal
type EditOf<Shape> = Extract<PetEdit, Shape>
type Moves = (readonly [KeptPet, PetMove])[]

const isPetItem = (itemId: string, { catalogue }: GrowthRules): boolean => catalogue.byId.get(itemId)?.category === 'pet'

const unmade = (pet: NewPet): KeptPet => ({ ...petFrom(pet), fate: { isUnmade: true } })

const withMoves = (start: Ledger, editId: string, moves: Moves): Ledger =>
  moves.reduce((ledger, [before, move]) => withStep(ledger, { editId, before, move }), start)

const withGoals = (ledger: Ledger, change: (goal: Goal) => Partial<Goal> | false): Ledger => {
  const changes = ledger.goals.map(change)
  return changes.some(Boolean)
    ? { ...ledger, goals: ledger.goals.map((goal, index) => ({ ...goal, ...changes[index] })) }
    : ledger
}

/** The database does not keep the order of an object's keys. */
const textOf = (value: unknown): string => JSON.stringify(value, Object.keys(value ?? {}).sort())

/** Overwrites nothing that the device had not seen. Ending a reminder that has since been replaced is no clash: it is over. */
const safeFields = <Fields extends object>(now: NoInfer<Fields>, { fields, was }: FieldChange<Fields>): Fields | 'changed' => {
  const differs = ([name, value]: [string, unknown]): boolean => textOf(now[name as keyof Fields]) !== textOf(value)
  const unseen = Object.entries(was ?? {}).flatMap((seen) =>
    differs(seen) && now[seen[0] as keyof Fields] !== null ? seen[0] : []
  )
  const changes = Object.entries(fields).filter((change) => !(endsReminder(change) && unseen.includes(change[0])))
  return changes.some((change) => differs(change) && unseen.includes(change[0]))
    ? 'changed'
    : (Object.fromEntries(changes) as Fields)
}

const moveFor = (pet: KeptPet, edit: EditOf<{ petId: string }>, rules: GrowthRules): PetMove | EditRefusal => {
  if (edit.type === 'remove') return { type: 'leave', fate: {} }
  if (edit.type === 'reach') return { type: 'reach', stage: edit.stage }
  if (edit.type === 'log') {
    const sizes = sizesOf(pet.itemId, rules)
    return sizes ? { type: 'log', tasks: edit.tasks, sizes, day: edit.day } : 'no_rarity'
  }
  const fields = safeFields(pet, edit)
  if (fields === 'changed') return fields
  const { itemId = pet.itemId, stage = pet.stage } = fields
  if (itemId !== pet.itemId && !isPetItem(itemId, rules)) return 'not_a_pet'
  return { type: 'set', fields: stage === pet.stage ? fields : { tasks: 0, ...fields } }
}

const withCombined = (ledger: Ledger, editId: string, { petIds, resultId }: EditOf<{ type: 'combine' }>): Outcome => {
  const parts = [...new Set(petIds.flatMap((id) => findKept(ledger, id) ?? []))]
  const inside = (id: string | undefined): KeptPet[] => parts.filter(({ fate }) => id && fate?.partOf === id)
  // A pet goes into one Neon only. If most of these are in one already, another device has told of this very Neon.
  const earlierId = parts.map(({ fate }) => fate?.partOf).find((id) => inside(id).length > PETS_TO_COMBINE / 2)
  const [earlier, known] = [earlierId ? findKept(ledger, earlierId) : undefined, findKept(ledger, resultId)]
  const made = earlier ?? (parts.some(({ fate }) => fate) ? null : madeFrom(parts))
  if (!made) return 'not_ready'
  if (known && known !== earlier && !known.fate?.isUnmade) return 'taken'

  const fields = { itemId: made.itemId, form: made.form }
  const variant = variantOf(made)
  const result = earlier ?? known ?? unmade({ id: resultId, ...fields, stage: variant === 'mega' ? 'full_grown' : 'newborn' })
  const named = known || !earlier ? ledger : withPet(ledger, { ...result, id: resultId, fate: { sameAs: result.id } })
  const leaving: Moves = (earlier ? inside(earlierId) : parts).map((part) => [
    part,
    { type: 'leave', fate: { partOf: result.id } },
  ])
  const finished = findGoal(ledger.goals, { ...fields, variant })
  return withGoals(
    withMoves(named, editId, [...leaving, [result, { type: 'make', fields }]]),
    (goal) => goal === finished && !goal.madeId && { madeId: result.id }
  )
}

const withGoal = (ledger: Ledger, edit: EditOf<{ type: 'goal' }>, rules: GrowthRules): Outcome => {
  const goal = findGoal(ledger.goals, edit.goal)
  if (goal) {
    const fields = safeFields(goal, edit)
    return fields === 'changed' ? fields : withGoals(ledger, (other) => other === goal && fields)
  }
  if (isDismissal({ edit })) return ledger
  if (!isPetItem(edit.goal.itemId, rules)) return 'not_a_pet'
  const goals = [...ledger.goals, { ...goalFrom(edit.goal), ...edit.fields }]
  return goals.length > MAX_GOALS ? 'too_many_goals' : { ...ledger, goals }
}

const withEdit = (ledger: Ledger, { id, edit }: QueuedEdit, rules: GrowthRules): Outcome => {
  switch (edit.type) {
    case 'goal':
      return withGoal(ledger, edit, rules)
    case 'dropGoal':
      return { ...ledger, goals: ledger.goals.filter((goal) => !findGoal([goal], edit.goal)) }
    case 'combine':
      return withCombined(ledger, id, edit)
    case 'add': {
      if (!edit.pets.every(({ itemId }) => isPetItem(itemId, rules))) return 'not_a_pet'
      const [known] = edit.pets.flatMap((pet) => findKept(ledger, pet.id) ?? [])
      const moves: Moves = edit.pets.map((pet) => [unmade(pet), { type: 'make', fields: {} }])
      return known ? (known.fate ? 'gone' : 'taken') : withMoves(ledger, id, moves)
    }
    case 'restore': {
      if (!edit.pets.every(({ itemId }) => rules.catalogue.byId.has(itemId))) return 'not_a_pet'
      const result = ledger.pets.find((pet) => pet.id === edit.insteadOf)
      if (edit.insteadOf && !result) return 'gone'
      const moves: Moves = edit.pets.map((pet) => [findKept(ledger, pet.id) ?? unmade(pet), { type: 'return' }])
      return withMoves(ledger, id, result ? [[result, { type: 'leave', fate: { isUnmade: true } }], ...moves] : moves)
    }
    default: {
      const pet = findKept(ledger, edit.petId)
      if (!pet) return edit.type === 'remove' ? ledger : 'gone'
      const move = moveFor(pet, edit, rules)
      if (typeof move === 'string') return move
      const taskDays = move.type === 'log' && move.day ? withTasksOn(ledger.taskDays, move.day, move.tasks) : ledger.taskDays
      return withMoves({ ...ledger, taskDays }, id, [[pet, move]])
    }
  }
}

/** Today's share of a goal is measured from before the day's first edit. */
const withDayBegun = (ledger: Ledger, day: string, rules: GrowthRules): Ledger =>
  withGoals(ledger, (goal) => {
    if (!goal.finishOn) return goal.dayStart !== null && { dayStart: null }
    return day > (goal.dayStart?.day ?? '') && { dayStart: { day, tasks: planOf(goal, ledger.pets, rules).left?.tasks ?? 0 } }
  })

/**
 * The ledger after an edit. The server and the offline app both go through this. A refused edit changes nothing that shows:
 * one for a pet that has left is still kept with that pet, in case it is brought back.
 */
export const applyEdit = (
  start: Ledger,
  queued: QueuedEdit,
  rules: GrowthRules
): { ledger: Ledger; refusal: EditRefusal | null } => {
  const { edit, undoes, day, table = rules.table } = queued
  const begun = day ? withDayBegun(start, day, rules) : start
  const after = undoes ? (withoutEdit(begun, undoes) ?? 'in_use') : withEdit(begun, queued, { ...rules, table })
  if (typeof after === 'string') return { ledger: start, refusal: after }
  if (after.pets.length > MAX_PETS) return { ledger: start, refusal: 'full' }
  const isHidden = !undoes && 'petId' in edit && edit.type !== 'remove' && findKept(after, edit.petId)?.fate
  const ledger = withGoals(after, ({ madeId }) => Boolean(madeId && after.gone[madeId]?.fate?.isUnmade) && { madeId: null })
  return { ledger, refusal: isHidden ? 'gone' : null }
}
