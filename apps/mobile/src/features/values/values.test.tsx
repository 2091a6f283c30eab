import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { useDraft } from '@/features/calculator/draft'
import { currentCatalogue } from '@/features/items/store'
import { endSession } from '@/lib/session'
import { readLarge, writeLarge } from '@/lib/storage/largeRows'
import { anItem, aPlayer, renderApp } from '@/testing/renderApp'

jest.unmock('@pet-trade/core/data/starter.json')

const items = [
  anItem('Frost Dragon', { FR: 200, NFR: 450 }, { weekAgoValues: { FR: 16_000_000 }, externalValues: { FR: 170_123 } }),
  anItem('Owl', { FR: 100, NFR: 500 }, { estimatedForms: ['FR'], weekAgoValues: { FR: 12_500_000 } }),
  anItem('Pogo Stick', { NP: 0.00425 }, { category: 'toy', rarity: 'rare' }),
  anItem('Ghost', {}),
]
const unreachable = () => Promise.reject(new Error('offline'))
const DOWN = { 'GET /health': unreachable, 'GET /items': unreachable }

const shownNames = () =>
  screen.getAllByTestId('value-row').map((row) => items.find(({ name }) => within(row).queryByText(name)).name)
const row = (name) => screen.getByRole('button', { name: new RegExp(name) })
const search = (text) => fireEvent.changeText(screen.getByLabelText('Search items'), text)
const storedText = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join()

test('lists values with their arrows and estimate marks, unlisted last', async () => {
  await renderApp({ items })
  expect(shownNames()).toEqual(['Frost Dragon', 'Owl', 'Pogo Stick', 'Ghost'])
  expect(row('Frost Dragon')).toHaveTextContent(/200▲ 25%/)
  expect(row('Owl')).toHaveTextContent(/100Estimate▼ 20%/)
  expect(row('Pogo Stick')).toHaveTextContent(/0\.00425/)
  expect(row('Ghost')).toHaveTextContent(/Not listed/)
})

test('a typed form selects it until a pill overrules it', async () => {
  await renderApp({ items })
  search('nfr owl')
  expect(row('Owl')).toHaveTextContent(/500/)
  expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked()
  fireEvent.press(screen.getByRole('radio', { name: 'Normal' }))
  expect(row('Owl')).toHaveTextContent(/100/)
})

test('says when a filter hides the match, and clears it', async () => {
  await renderApp({ items })
  fireEvent.press(screen.getByRole('radio', { name: 'Toys' }))
  search('owl')
  expect(screen.getByText('Your filters are hiding 1 item.')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }))
  expect(shownNames()).toEqual(['Owl'])
})

test('a kind has a tab of its own, apart from Other', async () => {
  const others = [
    anItem('Safari Egg', { NP: 9 }, { category: 'other', kind: 'egg' }),
    anItem('Rod', { NP: 1 }, { category: 'other' }),
  ]
  await renderApp({ items: [...items, ...others] })
  fireEvent.press(screen.getByRole('radio', { name: 'Eggs' }))
  expect(screen.getByTestId('value-row')).toHaveTextContent(/Safari Egg/)
  fireEvent.press(screen.getByRole('radio', { name: 'Other' }))
  expect(screen.getByTestId('value-row')).toHaveTextContent(/Rod/)
})

test('a first launch with no server shows the starter set', async () => {
  await renderApp({ api: DOWN })
  expect(await screen.findByText('Showing saved values')).toBeOnTheScreen()
  expect(currentCatalogue().items.length).toBeGreaterThanOrEqual(380)
})

test('a slow server keeps the saved values on screen, with no banner', async () => {
  await renderApp({ items })
  await renderApp({ api: { 'GET /items': () => new Promise(() => {}) } })
  expect(shownNames()).toHaveLength(4)
  expect(screen.queryByText('Showing saved values')).toBeNull()
})

test('a corrupt cache is dropped and fetched again', async () => {
  await writeLarge('public/catalogue', '{"etag":"old","wire":{"broken":')
  const requests = await renderApp({ items })
  expect(requests.find(({ route }) => route === 'GET /items').headers['If-None-Match']).toBeUndefined()
  expect(shownNames()).toHaveLength(4)
})

test('external values leave the device with the Pro player', async () => {
  await renderApp({ items, me: aPlayer({ isPro: true }) })
  const withExternal = await storedText()
  expect(currentCatalogue().byId.get('frost-dragon').externalValues).toEqual({ FR: 170_123 })
  await renderApp({ api: { ...DOWN, 'GET /me': unreachable } })
  await act(endSession)
  await waitFor(async () => expect(await storedText()).toContain('"hasExternalValues":false'))
  expect(withExternal).toContain('"hasExternalValues":true')
  expect(currentCatalogue().byId.get('frost-dragon')).toMatchObject({ values: { FR: 20_000_000 } })
  expect(currentCatalogue().byId.get('frost-dragon').externalValues).toEqual({})
})

test('no stored row is above 1 MB, however large the catalogue', async () => {
  const text = '€'.repeat(2_000_000)
  await writeLarge('public/large', 'earlier')
  await writeLarge('public/large', text)
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(1_000_000)
  expect(rows.some(([, value]) => value === 'earlier')).toBe(false)
  expect(readLarge('public/large') === text).toBe(true)
})

test('Item Detail adds the chosen form to the calculator', async () => {
  await renderApp({ items, open: ['ItemDetail', { itemId: 'owl' }], api: { 'GET /items/owl/history': { series: {} } } })
  expect(await screen.findByText('No history yet')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('radio', { name: 'Neon, Fly + Ride, 500' }))
  fireEvent.press(screen.getByRole('button', { name: 'Add to You get' }))
  expect(useDraft.getState().sides.get).toEqual([{ itemId: 'owl', variant: 'neon', fly: true, ride: true, qty: 1 }])
})
