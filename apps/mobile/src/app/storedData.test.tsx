import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { useChecks } from '@/features/calculator/checks'
import { usePetQueue, useTracked } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { writeToken } from '@/lib/platform/tokenStorage'
import { socketServer } from '@/testing/fakeSocket'
import { renderApp } from '@/testing/renderApp'
import rows from '../../fixtures/storage-1.json'

const saved = (key) => JSON.parse(rows[key]).state
const unreachable = () => Promise.reject(new Error('offline'))
const ROUTES = ['GET /health', 'GET /items', 'GET /me', 'GET /pets', 'POST /pets/edits']

/** The fixture is what a phone held under the first release. Never regenerate it: a new format gets a file of its own. */
const launchOffline = async (place) => {
  await AsyncStorage.multiSet(Object.entries(rows))
  await writeToken('token')
  socketServer.setUp(false)
  await renderApp({ api: Object.fromEntries(ROUTES.map((route) => [route, unreachable])), ...place })
}

test('the stored draft, checks and unposted trade open, priced from the stored values', async () => {
  await launchOffline({ tab: 'Calculator' })
  for (const name of [/^FR Frost Dragon, \d/, /^FR Unicorn, \d/, /^NFR Owl, \d/])
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
  expect(useChecks.getState().checks).toEqual(saved('checks').checks)

  await act(async () => goTo('CreateTrade', { from: 'calculator' }))
  expect(await screen.findByDisplayValue('Small adds welcome')).toBeOnTheScreen()
})

test('the stored pets open with their waiting edits applied and still queued', async () => {
  await launchOffline({ open: ['Tracker'] })
  expect(await screen.findByText('Sample Frosty')).toBeOnTheScreen()

  const { pets } = useTracked.getState()
  expect(pets).toMatchObject(saved('pets').pets.map(({ tasks, ...kept }) => kept))
  expect(pets.map(({ number }) => number)).toEqual([1, 1, 1, 2, 3, 4])
  const isFrosty = ({ nickname }) => nickname === 'Sample Frosty'
  expect(pets.find(isFrosty).tasks).toBe(saved('pets').pets.find(isFrosty).tasks + 6)
  expect(usePetQueue.getState().edits).toMatchObject(saved('pet-edits').edits)
  expect(useNotificationSettings.getState()).toMatchObject(saved('notification-settings'))
})

test('the stored unsent message shows, and goes out under its own id once the server is back', async () => {
  const [{ conversationId, clientId }] = saved('chat-outbox').unsent
  const text = 'Can we trade after dinner? 🐢'
  await launchOffline({ open: ['Thread', { conversationId }] })
  expect(await screen.findByText(text)).toBeOnTheScreen()

  await act(async () => socketServer.setUp(true))
  await waitFor(() =>
    expect(socketServer.received).toContainEqual({ event: 'message:send', payload: { conversationId, clientId, text } })
  )
})
