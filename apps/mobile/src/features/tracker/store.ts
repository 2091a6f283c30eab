import {
  DEFAULT_GROWTH_TABLE,
  DEFAULT_PEN_RATES,
  editsFromFirstFormat,
  goalsByPet,
  ledgerOf,
  petsFromFirstFormat,
  withWaiting,
  type GrowthRules,
  type Ledger,
  type Pet,
  type QueuedEdit,
  type Tracked,
} from '@pet-trade/core'
import { create } from 'zustand'
import { currentCatalogue, useCatalogueStore } from '@/features/items'
import { setTrackedItems } from '@/features/picker'
import { useToken } from '@/lib/session'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { rowPerEntry } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'
import type { GrowthFigures } from './api'

interface PetSnapshot extends Tracked {
  /** Undefined until the server has answered once. */
  revision: string | undefined
  /** The edits that it already holds. They are still in the queue if the app stopped between the two writes. */
  settledIds: string[]
}

interface PetQueue {
  edits: QueuedEdit[]
}

const NOTHING: Tracked = { pets: [], goals: [], taskDays: {} }

/** Empty until the server has sent its own. */
export const useGrowthFigures = createSavedStore<Partial<GrowthFigures>>(`${PUBLIC_PREFIX}growth-table`, {})

export const currentFigures = (): GrowthFigures => ({
  table: DEFAULT_GROWTH_TABLE,
  pen: DEFAULT_PEN_RATES,
  ...useGrowthFigures.getState(),
})

/** The pets as the server last described them. */
export const usePetSnapshot = createSavedStore<PetSnapshot>(
  'pets',
  { ...NOTHING, revision: undefined, settledIds: [] },
  { version: 2, migrate: (saved) => ({ ...(saved as PetSnapshot), pets: petsFromFirstFormat((saved as PetSnapshot).pets) }) }
)

/** The edits that wait for the server, oldest first. */
export const usePetQueue = createSavedStore<PetQueue>(
  'pet-edits',
  { edits: [] },
  {
    rows: rowPerEntry('edits', ({ id }) => id),
    version: 2,
    migrate: (saved) => ({ edits: editsFromFirstFormat((saved as PetQueue).edits, useGrowthFigures.getState().table) }),
  }
)

/** What the server refused, until the player has read it. */
export const useUnsaved = createSavedStore<{ lines: string[] }>('pet-refusals', { lines: [] })

const currentRules = (): GrowthRules & GrowthFigures => ({ catalogue: currentCatalogue(), ...currentFigures() })

/** What the player sees: the snapshot with the waiting edits applied. */
export const useTracked = create<Ledger & { rules: GrowthRules & GrowthFigures }>(() => ({
  ...ledgerOf(NOTHING),
  rules: currentRules(),
}))

export const findPet = (pets: Pet[], id: string | null): Pet | undefined => pets.find((pet) => pet.id === id)

export const usePet = (id: string): Pet | undefined => useTracked(({ pets }) => findPet(pets, id))

export const useRules = (): GrowthRules & GrowthFigures => useTracked(({ rules }) => rules)

const replay = (rules = useTracked.getState().rules): void => {
  const snapshot = usePetSnapshot.getState()
  const waiting = usePetQueue.getState().edits.filter(({ id }) => !snapshot.settledIds.includes(id))
  const isSignedIn = useToken.getState().token !== null
  useTracked.setState({ ...(isSignedIn ? withWaiting(ledgerOf(snapshot), waiting, rules) : ledgerOf(NOTHING)), rules })
}

usePetQueue.subscribe(({ edits }, before) => {
  const isOneMore = edits.length === before.edits.length + 1 && edits.at(-2) === before.edits.at(-1)
  if (!isOneMore || useToken.getState().token === null || usePetSnapshot.getState().settledIds.includes(edits.at(-1)!.id))
    return replay()
  useTracked.setState((tracked) => withWaiting(tracked, edits.slice(-1), tracked.rules))
})
useTracked.subscribe(({ pets, goals, rules }) => {
  const held = goalsByPet(goals, pets, rules)
  setTrackedItems(pets.map(({ id, itemId, form, nickname, stage }) => ({ itemId, form, nickname, stage, isHeld: held.has(id) })))
})
for (const source of [usePetSnapshot, useToken]) source.subscribe(() => replay())
for (const source of [useGrowthFigures, useCatalogueStore]) source.subscribe(() => replay(currentRules()))
replay()
