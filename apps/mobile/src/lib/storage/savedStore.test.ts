import AsyncStorage from '@react-native-async-storage/async-storage'
import { rowPerEntry } from './rows'
import { createSavedStore, erasePlayerData, restoreSavedStores } from './savedStore'

const queue = createSavedStore('queue', { jobs: [] }, { rows: rowPerEntry('jobs', ({ id }) => id) })
const restartWith = async (rows = {}) => {
  for (const [key, row] of Object.entries(rows)) await AsyncStorage.setItem(key, row)
  await restoreSavedStores()
}
const formatOne = (state) => JSON.stringify({ format: 1, state })

beforeEach(() => AsyncStorage.clear())

test('a row of format 1 is migrated once, and gains the fields added since', async () => {
  const migrate = ({ count }, version) => ({ count: count * 10 + version })
  const store = createSavedStore('counter', { count: 0, label: 'new' }, { version: 2, migrate })
  await restartWith({ counter: formatOne({ count: 4 }) })
  await store.written()
  await restartWith()
  expect(store.getState()).toEqual({ count: 41, label: 'new' })
})

test('a queue of format 1 keeps its order through changes and a restart', async () => {
  await restartWith({ queue: formatOne({ jobs: [{ id: 'z' }, { id: 'm' }, { id: 'b' }] }) })
  queue.setState(({ jobs }) => ({ jobs: [...jobs, { id: 'a' }] }))
  queue.setState(({ jobs: [first, _sent, ...rest] }) => ({ jobs: [{ ...first, isRefused: true }, ...rest] }))
  await queue.written()
  await restartWith()
  expect(queue.getState().jobs).toEqual([{ id: 'z', isRefused: true }, { id: 'b' }, { id: 'a' }])
})

test('a damaged entry costs no other, and signing out leaves none', async () => {
  await restartWith()
  queue.setState({ jobs: [{ id: 'a' }, { id: 'b' }] })
  await queue.written()
  await restartWith({ 'queue/a': '{"pla' })
  expect(queue.getState().jobs).toEqual([{ id: 'b' }])

  await erasePlayerData()
  expect([queue.getState().jobs, await AsyncStorage.getAllKeys()]).toEqual([[], []])
})

test('one more entry writes one row', async () => {
  await restartWith()
  queue.setState({ jobs: [{ id: 'a' }] })
  AsyncStorage.setItem.mockClear()
  queue.setState(({ jobs }) => ({ jobs: [...jobs, { id: 'b' }] }))
  await queue.written()
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['queue/b'])
})

test('an entry and a head row that met a full disk are written with the next change', async () => {
  await restartWith()
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'))
  queue.setState({ jobs: [{ id: 'a' }] })
  await expect(queue.written()).rejects.toThrow('full')
  queue.setState(({ jobs }) => ({ jobs: [...jobs, { id: 'b' }] }))
  await queue.written()
  await restartWith()
  expect(queue.getState().jobs).toEqual([{ id: 'a' }, { id: 'b' }])
})

test('an entry whose head row has not arrived outlives the next change', async () => {
  await restartWith({ 'queue/a': JSON.stringify({ place: 1, entry: { id: 'a' } }) })
  queue.setState(({ jobs }) => ({ jobs: [...jobs, { id: 'b' }] }))
  await queue.written()
  await restartWith()
  expect(queue.getState().jobs).toEqual([{ id: 'a' }, { id: 'b' }])
})
