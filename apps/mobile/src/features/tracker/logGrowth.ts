import {
  ageEdit,
  isGrown,
  MAX_GROWTH_UNDOS,
  petName,
  planOf,
  SECOND_MS,
  type Pet,
  type PetEdit,
  type Stage,
} from '@pet-trade/core'
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { i18n } from '@/lib/i18n'
import { createSavedStore } from '@/lib/storage/savedStore'
import { hideToast, toast } from '@/lib/toasts'
import { editPets, type Undo } from './editPets'
import { stageName } from './petText'
import { findPet, useTracked } from './store'

const THUMB_REST_MS = 2.5 * SECOND_MS

/** What takes back the latest growth since the app opened, the latest last. */
export const useGrowthUndos = create<{ taps: { id: string; undo: Undo }[] }>(() => ({ taps: [] }))

/** While another tap may be coming, nothing moves under the thumb. */
export const useIsLogging = create<boolean>(() => false)

const useLastGrown = createSavedStore<{ id: string | null }>('pet-last-grown', { id: null })

/** The pet that the player last grew, or else the next one of a goal, or else the newest. */
export const useGrowingId = (): string | undefined => {
  const { id } = useLastGrown()
  const isLogging = useIsLogging()
  return useTracked(({ pets, goals, rules }) => {
    const last = findPet(pets, id)
    if (last && (isLogging || !isGrown(last))) return last.id
    const nexts = goals.flatMap((goal) => (goal.madeId ? [] : (planOf(goal, pets, rules).next ?? [])))
    return (nexts.find(({ itemId }) => itemId === last?.itemId) ?? nexts[0] ?? pets.filter((pet) => !isGrown(pet)).at(-1))?.id
  })
}

let restTimer: ReturnType<typeof setTimeout> | undefined

const noteTap = (id: string, isNewStage: boolean): void => {
  if (useLastGrown.getState().id !== id) useLastGrown.setState({ id })
  useIsLogging.setState(true)
  clearTimeout(restTimer)
  restTimer = setTimeout(() => useIsLogging.setState(false), THUMB_REST_MS)
  if (Platform.OS !== 'web') void (isNewStage ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync())
}

export const undoGrowth = (id: string): void => {
  const { taps } = useGrowthUndos.getState()
  const last = taps.filter((tap) => tap.id === id).at(-1)
  if (!last?.undo()) return
  useGrowthUndos.setState({ taps: taps.filter((tap) => tap !== last) })
  hideToast()
  noteTap(id, false)
}

export const logGrowth = (id: string, edit: PetEdit): void => {
  const stage = findPet(useTracked.getState().pets, id)?.stage
  const undo = editPets(edit)
  if (!undo) return
  useGrowthUndos.setState(({ taps }) => ({ taps: [...taps, { id, undo }].slice(-MAX_GROWTH_UNDOS) }))

  const { pets, rules } = useTracked.getState()
  const pet = findPet(pets, id)!
  noteTap(id, pet.stage !== stage)
  if (!isGrown(pet)) return
  const message = i18n.t('tracker.card.nowGrown', { name: petName(pet, rules.catalogue), stage: stageName(pet) })
  toast.success(message, { label: i18n.t('common.undo'), run: () => undoGrowth(id) })
}

/** No run of taps follows the choice of an age, so a pet that it finishes makes way for the next at once. */
export const setAge = (pet: Pet, stage: Stage): void => {
  if (stage !== pet.stage) logGrowth(pet.id, ageEdit(pet, stage))
  useIsLogging.setState(false)
}
