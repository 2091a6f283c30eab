import { DAY_MS } from '@pet-trade/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { queryClient } from '@/lib/api/queryClient'
import { deviceStorage } from '@/lib/storage/deviceStorage'
import { fakeApi } from '@/testing/fakeApi'
import firstRelease from '../../../fixtures/storage-1.json'
import { nearestIndex, plotOf } from './chartGeometry'
import { historyQuery, migrateSavedCharts } from './savedCharts'

const historyOf = (length) => ({ series: { FR: Array.from({ length }, (_, day) => ({ at: day * DAY_MS, value: day })) } })

/** Opens a chart after a restart. With no `reply`, the server cannot be reached. */
const open = async (itemId, range, reply = () => Promise.reject(new Error('offline'))) => {
  queryClient.clear()
  await deviceStorage.load()
  fakeApi({ [`GET /items/${itemId}/history`]: reply })
  await queryClient.prefetchQuery(historyQuery(itemId, range))
  await jest.advanceTimersByTimeAsync(10)
  return queryClient.getQueryData(historyQuery(itemId, range).queryKey)
}

beforeEach(() => AsyncStorage.clear())

test('offline, the chart last fetched serves its range and a shorter one, never a longer one', async () => {
  await open('owl', '30d', historyOf(1))
  expect(await open('owl', '30d', historyOf(2))).toEqual(historyOf(2))
  expect(await open('owl', '30d')).toEqual(historyOf(2))
  expect(await open('owl', '7d')).toEqual(historyOf(2))
  expect(await open('owl', '1y')).toBeUndefined()
})

test('the oldest chart makes room for the newest', async () => {
  for (const itemId of ['owl', 'crow', 'owl', 'cow']) await open(itemId, 'all', historyOf(6000))
  expect(await open('crow', 'all')).toBeUndefined()
  for (const itemId of ['owl', 'cow']) expect((await open(itemId, 'all')).series.FR).toHaveLength(6000)
})

test('the charts of stored format 1 open offline, and a damaged row is dropped', async () => {
  for (const row of [firstRelease.charts, '{"state":']) {
    await deviceStorage.set('charts', row)
    await migrateSavedCharts()
    expect(await AsyncStorage.getItem('charts')).toBeNull()
  }
  expect(await open('frost-dragon', '30d')).toEqual(JSON.parse(firstRelease.charts).state.charts[0].history)
})

test('a chart starts at the edge of its range, leaves out what is older, and reads the nearest point', () => {
  const points = [0, 80, 96, 99].map((day, index) => ({ at: day * DAY_MS, value: [900, 10, 30, 20][index] }))
  const plot = plotOf(points, '7d', 100 * DAY_MS)
  expect(plot.points.map(({ x, y }) => [x * 7, y])).toEqual([
    [0, 1],
    [3, 0],
    [6, 0.5],
  ])
  expect([-1, 0.4, 2].map((x) => nearestIndex(plot, x))).toEqual([0, 1, 2])
})
