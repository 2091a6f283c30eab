import {
  isGrown,
  MINUTE_MS,
  nextStage,
  paceOf,
  POTION_TASKS,
  SECOND_MS,
  sizesOf,
  tasksUntil,
  type GrowthRules,
  type Pet,
  type PetEdit,
  type TaskDays,
} from '@pet-trade/core'
import { format } from 'date-fns/format'
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'
import { editPets } from './editPets'
import { petName, stageName } from './petText'
import { useTracked } from './store'

export type GrowthStep = 'one' | 'five' | 'potion' | 'finish'

const THUMB_REST_MS = 4 * SECOND_MS

/** For each pet, the edits that take back what was logged since the app opened, the latest last. */
export const useUndoStacks = create<Record<string, PetEdit[]>>(() => ({}))

let lastLoggedAt = 0

/** How long the list should still hold still, in case another tap is coming. */
export const msUntilThumbRests = (): number => Math.min(THUMB_REST_MS, lastLoggedAt + THUMB_REST_MS - Date.now())

/** The player's own calendar day. */
const localDay = (): string => format(Date.now(), 'yyyy-MM-dd')

let known: { taskDays: TaskDays; at: number; pace: number | null } | undefined

/** Tasks a day. Every card asks after every tap, so the answer is kept for a minute. */
export const currentPace = (taskDays: TaskDays): number | null => {
  if (known?.taskDays !== taskDays || Date.now() - known.at > MINUTE_MS)
    known = { taskDays, at: Date.now(), pace: paceOf(taskDays, localDay()) }
  return known.pace
}

export const findPet = (pets: Pet[], id: string): Pet | undefined => pets.find((pet) => pet.id === id)

/** The edit for a step on a growing pet, and the one that takes it back. */
export const editsFor = (pet: Pet, step: GrowthStep, rules: GrowthRules): [PetEdit, PetEdit] => {
  const log = (tasks: number, day?: string): PetEdit => ({ type: 'log', petId: pet.id, tasks, day })
  if (step === 'potion') return [log(POTION_TASKS), log(-POTION_TASKS)]
  if (step !== 'finish') {
    const [tasks, day] = [step === 'one' ? 1 : 5, localDay()]
    return [log(tasks, day), log(-tasks, day)]
  }
  const [stage, sizes] = [nextStage(pet.stage)!, sizesOf(pet.itemId, rules)]
  return [
    { type: 'reach', petId: pet.id, stage },
    sizes ? log(-tasksUntil(stage, pet, sizes)) : { type: 'change', petId: pet.id, fields: { stage: pet.stage } },
  ]
}

const buzz = (isNewStage: boolean): void => {
  lastLoggedAt = Date.now()
  if (Platform.OS !== 'web') void (isNewStage ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync())
}

export const logGrowth = (petId: string, step: GrowthStep): void => {
  const { pets, rules } = useTracked.getState()
  const pet = findPet(pets, petId)
  if (!pet || isGrown(pet)) return
  const [edit, undo] = editsFor(pet, step, rules)
  if (!editPets(edit)) return
  useUndoStacks.setState((stacks) => ({ [petId]: [...(stacks[petId] ?? []), undo] }))

  const after = findPet(useTracked.getState().pets, petId)!
  buzz(after.stage !== pet.stage)
  if (isGrown(after))
    toast.success(
      i18n.t('tracker.card.nowGrown', { name: petName(after, rules.catalogue), stage: stageName(after, after.stage) })
    )
}

export const undoGrowth = (petId: string): void => {
  const stack = useUndoStacks.getState()[petId] ?? []
  if (stack.length === 0 || !editPets(stack.at(-1)!)) return
  useUndoStacks.setState({ [petId]: stack.slice(0, -1) })
  buzz(false)
}

/** A stage that was set by hand has nothing to take back. */
export const forgetUndo = (petId: string): void => useUndoStacks.setState({ [petId]: [] })
