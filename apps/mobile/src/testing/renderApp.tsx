import { encodeCatalogue } from '@pet-trade/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import App from '@/app/App'
import { restoreDevice } from '@/app/restoreDevice'
import { TABS } from '@/app/routes'
import { queryClient } from '@/lib/api/queryClient'
import { useQuestion } from '@/lib/confirm'
import { useConnection } from '@/lib/connection'
import { goTo, navigationRef } from '@/lib/navigation'
import { startSession } from '@/lib/session'
import { hideToast } from '@/lib/toasts'
import { fakeApi } from './fakeApi'
import { anItem } from '../../../../packages/core/src/testing/items'

export { anItem }

export const aPlayer = (fields = {}) => ({
  id: '00000000-0000-4000-8000-000000000001',
  email: 'player@example.com',
  displayName: 'Player One',
  gameUsername: 'player_one',
  avatarUrl: null,
  role: 'user',
  hasProfile: true,
  hasAge: true,
  isChild: false,
  isModerator: false,
  isPro: false,
  proExpiresAt: null,
  rating: null,
  ratingCount: 0,
  completedTrades: 0,
  bio: null,
  bannerColor: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
})

const ITEMS = [anItem('Frost Dragon', 200), anItem('Owl', 100), anItem('Crow', 50), anItem('Shark', 1)]

beforeEach(() => AsyncStorage.clear())

/**
 * Launches the whole app against a table of API answers, as `me` or as a guest, on a `tab`, and opens a screen (`open: [name, params]`).
 * Storage is cleared between tests and not between calls, so a second call is a restart. Returns the list of requests.
 */
export const renderApp = async ({ me, items = ITEMS, api = {}, tab, open } = {}) => {
  if (!screen.isDetached) screen.unmount()
  queryClient.clear()
  hideToast()
  useQuestion.setState({ current: null })
  useConnection.setState({ isDeviceOffline: false, isServerUnreachable: false })
  const requests = fakeApi({
    'GET /health': { ok: true, sampleData: false },
    'GET /items': () => encodeCatalogue(items, { external: Boolean(me?.isPro) }),
    'GET /me': me,
    ...api,
  })
  await restoreDevice()
  if (me) await startSession('token', me)

  if (tab) jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`pettrade://${TABS[tab].path}`)
  render(<App />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
  // The tab navigator sets its state once more, on a short timer.
  await act(() => jest.advanceTimersByTimeAsync(50))
  if (open) await act(async () => goTo(...open))
  return requests
}
