import '@/testing/phoneFormData'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Linking } from 'react-native'
import { useConnection } from '@/lib/connection'
import { refusal } from '@/testing/fakeApi'
import { aPlayer, renderApp } from '@/testing/renderApp'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

const STORY = 'They took my Frost Dragon and left.'
const REPORT = {
  id: 'r1',
  gameUsername: 'sly_fox',
  description: STORY,
  status: 'pending',
  imageUrls: [],
  createdAt: '2027-01-01T00:00:00Z',
}
const SCAMMER = {
  gameUsername: 'Sly_Fox',
  status: 'confirmed',
  reportCount: 4,
  confirmedReports: 1,
  imageUrls: ['/api/evidence/1'],
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })))
const sentForm = (requests) => requests.find(({ route }) => route === 'POST /reports')?.body

const openForm = async (answer = { id: 'r1', status: 'pending' }) => {
  const api = { 'POST /reports': answer, 'GET /reports': { reports: [REPORT], nextCursor: null } }
  const requests = await renderApp({ me: aPlayer(), api, open: ['ReportScam', { username: '@sly_fox' }] })
  fireEvent.changeText(await screen.findByLabelText('What happened?'), STORY)
  return requests
}

/** Makes the picker return photos of these sizes, and returns the list of sizes that they get shrunk to. */
const offerPhotos = (...sizes) => {
  const resizes = []
  launchImageLibraryAsync.mockResolvedValue({
    assets: sizes.map(([width, height], n) => ({ uri: `file:///${n}`, width, height })),
  })
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize: (size) => resizes.push(size),
    renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }), release() {} }),
    release() {},
  }))
  return resizes
}

test('with photo access denied, the form says how to allow it and still submits', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'))
  const requests = await openForm()
  await press('Add screenshots')
  expect(await screen.findByText(/Photo access is off.*allow Photos/)).toBeOnTheScreen()
  await press('Open system settings')
  expect(Linking.openSettings).toHaveBeenCalled()

  await press('Send report')
  expect(await screen.findByText('Pending')).toBeOnTheScreen()
  expect(
    sentForm(requests)
      .getParts()
      .map(({ fieldName, string }) => [fieldName, string])
  ).toEqual([
    ['gameUsername', 'sly_fox'],
    ['description', STORY],
  ])
})

test('photos are shrunk before they are sent, four at most', async () => {
  const resizes = offerPhotos([4000, 3000], [1170, 2532], [800, 600], [0, 0], [4000, 3000])
  const requests = await openForm()
  await press('Add screenshots')
  await screen.findByRole('button', { name: 'Remove picture 4' })
  expect(resizes).toEqual([{ width: 1600 }, { height: 1600 }, { height: 1600 }])
  expect(screen.queryByRole('button', { name: 'Add screenshots' })).toBeNull()
  await press('Remove picture 2')
  await press('Send report')
  await screen.findByText('Pending')
  expect(
    sentForm(requests)
      .getAll('images')
      .map(({ uri }) => uri)
  ).toEqual(['file:///0.jpeg', 'file:///2.jpeg', 'file:///3.jpeg'])
})

test('a refusal is shown, and the text and pictures stay', async () => {
  offerPhotos([800, 600])
  await openForm(refusal(400, 'not_an_image', 'That file is not a picture.'))
  await press('Add screenshots')
  await screen.findByRole('button', { name: 'Remove picture 1' })
  await press('Send report')
  expect(await screen.findByText('That file is not a picture.')).toBeOnTheScreen()
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(STORY)
  expect(screen.getByRole('button', { name: 'Remove picture 1' })).toBeOnTheScreen()
})

test('a short description is not sent, and neither is anything offline', async () => {
  const requests = await openForm()
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'scam')
  await press('Send report')
  expect(await screen.findByText('Use at least 20 characters.')).toBeOnTheScreen()
  act(() => useConnection.setState({ isDeviceOffline: true }))
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled()
  expect(sentForm(requests)).toBeUndefined()
})

test('neither "no reports", a near name nor a failed search reads as safe', async () => {
  const answers = { sly_fox: [SCAMMER], sly: [SCAMMER], kind: [] }
  const search = ({ params }) => ({ results: [...answers[params.username]], hasMore: false })
  await renderApp({ api: { 'GET /scammers': search }, open: ['Scams'] })
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Search an in-game username'), text)
  expect(await screen.findByText('The trust trade')).toBeOnTheScreen()

  type('@SLY_FOX')
  expect(await screen.findByText('Confirmed scammer')).toBeOnTheScreen()
  expect(screen.getByText('Reports: 4')).toBeOnTheScreen()
  expect(screen.queryByText(/No confirmed reports/)).toBeNull()
  type('sly')
  expect(await screen.findByText(/No confirmed reports for “sly”.*not mean they are safe/)).toBeOnTheScreen()
  type('kind')
  expect(await screen.findByText(/^That does not mean they are safe/)).toBeOnTheScreen()
  type('unreachable')
  expect(await screen.findByText('This did not load')).toBeOnTheScreen()
  expect(screen.queryByText(/No confirmed reports/)).toBeNull()
})

test('a guest is asked to sign in before reporting', async () => {
  await renderApp({ open: ['Scams'] })
  await press('Report a scammer')
  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen()
})

test('evidence zooms with a pinch, and cannot be dragged out of view', async () => {
  await renderApp({ api: { 'GET /scammers': { results: [SCAMMER] } }, open: ['Scams', { username: 'sly_fox' }] })
  await screen.findByText('Confirmed scammer')
  await press('Picture 1 of 1')
  const frame = await screen.findByTestId('zoomable')
  const touch = (event, ...xs) => fireEvent(frame, event, { nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) } })
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 300, height: 500 } } })
  touch('responderStart', 140, 160)
  touch('responderMove', 120, 180)
  touch('responderEnd', 120)
  touch('responderMove', 2000)
  expect(frame.children[0].props.style.transform).toEqual([{ translateX: 300 }, { translateY: 0 }, { scale: 3 }])
})

test('Pro’s warning looks clean only with a clean answer', async () => {
  const player = aPlayer({ id: 'u2' })
  let answer
  const api = {
    'GET /users/u2': player,
    'GET /blocks/u2': { isBlocked: false },
    'GET /players/u2/warnings': () => new Promise((resolve) => (answer = resolve)),
  }
  const shown = async (words) => {
    await screen.findByText(words)
    return screen.queryByText(/^Not listed/) !== null
  }
  await renderApp({ me: aPlayer({ isPro: true }), api, open: ['Player', { userId: 'u2' }] })
  expect(await shown(/^Checking the scam/)).toBe(false)
  answer(refusal(429, 'too_fast', 'Wait.'))
  expect(await shown(/^Could not check/)).toBe(false)
  await press('Try again')
  answer({ listing: null, isNewAccount: false })
  expect(await shown(/^Not listed/)).toBe(true)
  act(() => useConnection.setState({ isDeviceOffline: true }))
  expect(await shown(/^Could not check/)).toBe(false)
})
