import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { refusal } from '@/testing/fakeApi'
import { anItem, aPlayer, renderApp } from '@/testing/renderApp'

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///big.csv', name: 'big.csv', size: 30e6 }] }),
}))

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

const me = aPlayer({ role: 'moderator' })
const owl = anItem('Owl', { NP: 100, FR: 120 }, { estimatedForms: ['NP', 'FR'] })
const NO_IMPORT = { 'GET /moderation/sheets/last': { lastImport: null } }
const EDIT = 'PUT /moderation/items/owl'

const press = async (name) => {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)
const openOwl = (answer = owl) =>
  renderApp({ me, api: { 'GET /moderation/items/owl': owl, [EDIT]: answer }, open: ['EditItem', { itemId: 'owl' }] })
const sentBy = (requests) => requests.filter(({ route }) => route === EDIT).map(({ body }) => body)

test('sends only what changed and the confirmed estimates, after asking about a big change', async () => {
  const requests = await openOwl()
  await type('FR value', '')
  await type('N external value', '0,25')
  fireEvent.press(screen.getByRole('switch', { name: 'Confirm the estimates' }))
  await press('Save')
  await screen.findByText('FR value: 120 to Not listed')
  expect(sentBy(requests)).toEqual([])
  await press('Yes, change')
  await screen.findByText('Owl is saved.')
  expect(sentBy(requests)).toEqual([
    { values: { NP: 10_000_000, FR: null }, externalValues: { N: 25_000 }, confirmBigChanges: true },
  ])
})

test('a bad value is explained, and a refused save keeps what was typed', async () => {
  await openOwl(refusal(409, 'item_exists', 'There is already one.'))
  await type('NP value', 'lots')
  await press('Save')
  await screen.findByText(/"lots" is not a value/)
  await type('NP value', '101')
  await press('Save')
  await screen.findByText('There is already one.')
  expect(screen.getByLabelText('NP value').props.value).toBe('101')
})

test('a sheet above the limit is refused before it is sent', async () => {
  await renderApp({ me, api: NO_IMPORT, open: ['ImportSheet'] })
  await press('Choose a file')
  expect(await screen.findByText('The sheet is larger than 20 MB.')).toBeTruthy()
})

test('an export reaches the share sheet as a file', async () => {
  await renderApp({ me, api: { ...NO_IMPORT, 'GET /moderation/sheets': 'name,NP\nOwl,1' }, open: ['ImportSheet'] })
  await press('Export our values')
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('name,NP\nOwl,1')
})

test.each(['EditItem', 'ImportSheet'])('%s is for moderators', async (name) => {
  await renderApp({ me: aPlayer(), open: [name] })
  expect(await screen.findByText('Only moderators can open this')).toBeTruthy()
})
