import { HISTORY_RANGES, type HistoryRange } from '@pet-trade/core'
import type { ItemHistory } from '@pet-trade/core/api/history'
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core'
import { hashKey, queryOptions } from '@tanstack/react-query'
import { serverQuery } from '@/lib/api/queries'
import { queryClient } from '@/lib/api/queryClient'
import { deviceStorage } from '@/lib/storage/deviceStorage'

const PREFIX = 'chart'
const MAX_SAVED_LENGTH = 500_000

const savedAt = (row: string): number => Number(/"dataUpdatedAt":(\d+)/.exec(row)?.[1] ?? 0)

/** Saves a chart, and drops the oldest ones that no longer fit. */
const saveRow = async (newKey: string, newRow: string): Promise<void> => {
  await deviceStorage.set(newKey, newRow)
  const newestFirst = deviceStorage
    .keys()
    .filter((key) => key.startsWith(`${PREFIX}-`))
    .map((key) => ({ key, at: savedAt(deviceStorage.get(key)!) }))
    .sort((one, other) => other.at - one.at)
    .map(({ key }) => key)
  let length = 0
  await deviceStorage.remove(newestFirst.filter((key) => (length += deviceStorage.get(key)!.length) > MAX_SAVED_LENGTH))
}

const saved = createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  storage: { getItem: deviceStorage.get, setItem: saveRow, removeItem: (key) => deviceStorage.remove([key]) },
})

const fromServer = (itemId: string, range: string) =>
  serverQuery<ItemHistory>('catalogue', `/items/${encodeURIComponent(itemId)}/history`, { range })

const savedLonger = async (itemId: string, range: HistoryRange): Promise<ItemHistory | undefined> => {
  const keys = HISTORY_RANGES.slice(HISTORY_RANGES.indexOf(range) + 1).map((longer) => fromServer(itemId, longer).queryKey)
  return (await Promise.all(keys.map((key) => saved.retrieveQuery<ItemHistory>(hashKey(key))))).find(Boolean)
}

/** An item's history, starting from the copy saved when it was last viewed. With no copy and no server, a longer one serves. */
export const historyQuery = (itemId: string, range: HistoryRange) =>
  queryOptions({
    ...fromServer(itemId, range),
    persister: (fetch, context, query) =>
      saved
        .persisterFn(fetch, context, query)
        .catch(async (error) => (!query.state.data && (await savedLonger(itemId, range))) || Promise.reject(error)),
  })

/** Stored format 1 kept every chart in the row `charts`, newest first, with no time. */
export const migrateSavedCharts = async (): Promise<void> => {
  const row = deviceStorage.get('charts')
  if (!row) return
  try {
    const charts: { key: string; history: ItemHistory }[] = JSON.parse(row).state.charts
    for (const [index, { key, history }] of charts.entries()) {
      const { queryKey } = fromServer(...(key.split(':') as [string, string]))
      queryClient.setQueryData(queryKey, history, { updatedAt: charts.length - index })
      await saved.persistQueryByKey(queryKey, queryClient)
    }
  } catch {
    // A damaged row or a full disk costs only an offline chart.
  }
  await deviceStorage.remove(['charts'])
}
