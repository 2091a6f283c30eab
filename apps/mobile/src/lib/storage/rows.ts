import type { StorageValue } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

/** How a store's state is laid out in the device's rows. */
export interface Rows<State> {
  read: (key: string) => StorageValue<State> | null
  write: (key: string, value: StorageValue<State>) => Promise<unknown>
}

/** A damaged row reads as a missing one. */
const parsed = <Row>(key: string): Row | null => {
  try {
    return JSON.parse(deviceStorage.get(key) ?? 'null')
  } catch {
    return null
  }
}

export const oneRow = <State>(): Rows<State> => ({
  read: (key) => {
    const row = parsed<StorageValue<State>>(key)
    // Format 1 did not name its version.
    return row && { version: 1, ...row }
  },
  write: (key, value) => deviceStorage.set(key, JSON.stringify(value)),
})

/** For a list that must lose nothing. Each entry has a row of its own, so two browser tabs never overwrite each other's. */
export const rowPerEntry = <Field extends string, Entry>(
  field: Field,
  idOf: (entry: Entry) => string
): Rows<Record<Field, Entry[]>> => {
  interface Placed {
    place: number
    entry: Entry
  }
  const head = oneRow<Record<Field, Entry[]>>()
  let known = new Map<string, Placed>()
  /** Rows that could not be written. The next change tries them again. */
  const failed = new Set<string>()
  const writeRow = (rowKey: string, row: Placed | StorageValue<unknown>): Promise<void> =>
    deviceStorage.set(rowKey, JSON.stringify(row)).catch((error: unknown) => {
      failed.add(rowKey)
      throw error
    })

  return {
    read: (key) => {
      const rows = deviceStorage.keysUnder(key).flatMap((rowKey) => parsed<Placed>(rowKey) ?? [])
      known = new Map(rows.sort((one, other) => one.place - other.place).map((row) => [`${key}/${idOf(row.entry)}`, row]))
      // Another tab's first entry arrives before its head row. Left out here, it would be removed by the next write.
      const saved = head.read(key) ?? { state: { [field]: [] as Entry[] } as Record<Field, Entry[]> }
      // Format 1 has the whole list in the head row.
      const entries = new Map([...saved.state[field], ...rows.map(({ entry }) => entry)].map((entry) => [idOf(entry), entry]))
      return { ...saved, state: { ...saved.state, [field]: [...entries.values()] } }
    },

    write: async (key, { state, version }) => {
      const before = known
      let place = 0
      known = new Map()
      for (const entry of state[field]) {
        const rowKey = `${key}/${idOf(entry)}`
        place = before.get(rowKey)?.place ?? Math.max(Date.now(), place + 1)
        known.set(rowKey, { place, entry })
      }
      const changed = [...known].filter(([rowKey, { entry }]) => failed.delete(rowKey) || before.get(rowKey)?.entry !== entry)
      const headRow = { version, state: { ...state, [field]: [] } }
      const isHeadStale = failed.delete(key) || deviceStorage.get(key) !== JSON.stringify(headRow)
      await Promise.all([
        deviceStorage.remove([...before.keys()].filter((rowKey) => !known.has(rowKey))),
        ...changed.map(([rowKey, row]) => writeRow(rowKey, row)),
        isHeadStale && writeRow(key, headRow),
      ])
    },
  }
}
