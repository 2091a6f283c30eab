import { applyEdit, DEFAULT_GROWTH_TABLE, type GrowthRules, type GrowthTable, type Tracked } from '@pet-trade/core'
import type { QueuedEdit } from '@pet-trade/core/api/pets'
import { create } from 'zustand'
import { currentCatalogue, useCatalogueStore } from '@/features/items'
import { setTrackedItems } from '@/features/picker'
import { useToken } from '@/lib/session'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { rowPerEntry } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'

export interface PetSnapshot extends Tracked {
  /** Undefined until the server has answered once. */
  revision: string | undefined
  /** The edits that it already holds. They are still in the queue if the app stopped between the two writes. */
  settledIds: string[]
}

const NOTHING: Tracked = { pets: [], taskDays: {} }

/** The pets as the server last described them. */
export const usePetSnapshot = createSavedStore<PetSnapshot>('pets', { ...NOTHING, revision: undefined, settledIds: [] })

/** The edits that wait for the server, oldest first. */
export const usePetQueue = createSavedStore<{ edits: QueuedEdit[] }>(
  'pet-edits',
  { edits: [] },
  { rows: rowPerEntry('edits', ({ id }) => id) }
)

export const useGrowthTable = createSavedStore<{ table: GrowthTable }>(`${PUBLIC_PREFIX}growth-table`, {
  table: DEFAULT_GROWTH_TABLE,
})

/** What the player sees: the snapshot with the waiting edits applied. */
export const useTracked = create<Tracked & { rules: GrowthRules }>(() => ({
  ...NOTHING,
  rules: { catalogue: currentCatalogue(), table: DEFAULT_GROWTH_TABLE },
}))

const withEdits = (start: Tracked, edits: QueuedEdit[], rules: GrowthRules): Tracked => {
  const { settledIds } = usePetSnapshot.getState()
  let { pets, taskDays } = start
  for (const { id, edit } of edits) {
    const after = settledIds.includes(id) ? null : applyEdit({ pets, taskDays }, edit, rules)
    if (after && typeof after !== 'string') ({ pets, taskDays } = after)
  }
  return { pets, taskDays }
}

const replay = (): void => {
  const [catalogue, { table }, before] = [currentCatalogue(), useGrowthTable.getState(), useTracked.getState().rules]
  const rules = catalogue === before.catalogue && table === before.table ? before : { catalogue, table }
  const isSignedIn = useToken.getState().token !== null
  useTracked.setState({
    ...(isSignedIn ? withEdits(usePetSnapshot.getState(), usePetQueue.getState().edits, rules) : NOTHING),
    rules,
  })
}

usePetQueue.subscribe(({ edits }, before) => {
  const isOneMore = edits.length === before.edits.length + 1 && edits.at(-2) === before.edits.at(-1)
  if (!isOneMore || useToken.getState().token === null) return replay()
  const tracked = useTracked.getState()
  useTracked.setState(withEdits(tracked, edits.slice(-1), tracked.rules))
})
useTracked.subscribe(({ pets }) => setTrackedItems(pets.map((pet) => ({ ...pet, isHeld: false }))))
for (const source of [usePetSnapshot, useGrowthTable, useCatalogueStore, useToken]) source.subscribe(replay)
replay()
