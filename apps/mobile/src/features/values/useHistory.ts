import type { HistoryRange } from '@pet-trade/core'
import type { ItemHistory } from '@pet-trade/core/api/history'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { fetchHistory, itemKeys } from '@/features/items'
import { createSavedStore } from '@/lib/storage/savedStore'

const MAX_SAVED_LENGTH = 500_000

interface SavedChart {
  key: string
  history: ItemHistory
}

/** The charts last viewed, newest first, as many as fit in one storage row. */
const useSavedCharts = createSavedStore<{ charts: SavedChart[] }>('charts', { charts: [] })

const saveChart = (chart: SavedChart): void =>
  useSavedCharts.setState(({ charts }) => {
    let length = 0
    const newestFirst = [chart, ...charts.filter(({ key }) => key !== chart.key)]
    return { charts: newestFirst.filter((saved) => (length += JSON.stringify(saved).length) <= MAX_SAVED_LENGTH) }
  })

/** An item's history, starting from the copy saved when it was last viewed. */
export const useHistory = (itemId: string, range: HistoryRange): UseQueryResult<ItemHistory> => {
  const key = `${itemId}:${range}`
  return useQuery({
    queryKey: itemKeys.history(itemId, range),
    queryFn: async () => {
      const history = await fetchHistory(itemId, range)
      saveChart({ key, history })
      return history
    },
    initialData: () => useSavedCharts.getState().charts.find((chart) => chart.key === key)?.history,
    initialDataUpdatedAt: 0,
  })
}
