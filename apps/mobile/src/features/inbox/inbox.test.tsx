import { act, screen, waitFor } from '@testing-library/react-native'
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import * as SecureStore from 'expo-secure-store'
import { tasks } from 'expo-task-manager'
import { AppState } from 'react-native'
import { navigationRef } from '@/lib/navigation'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { notifier } from '@/lib/platform/notifier'
import { pushGateway } from '@/lib/platform/pushGateway'
import { readToken, writeToken } from '@/lib/platform/tokenStorage'
import { useToken } from '@/lib/session'
import { press, sentTo } from '@/testing/boostSamples'
import { socketServer } from '@/testing/fakeSocket'
import { aPlayer, renderApp } from '@/testing/renderApp'

const me = aPlayer()
const aRow = (id, fields) => ({
  ...{ id, kind: 'offer_received', tradeId: 't1', facts: { itemId: 'frost-dragon' } },
  ...{ count: 1, isRead: false, createdAt: new Date().toISOString(), ...fields },
})
const shownTitles = async () => (await notifier.shown()).map(({ title }) => title)

let rows
const launch = async () => {
  rows = []
  AppState.currentState = 'active'
  const api = { 'GET /notifications': () => ({ notifications: rows }), 'POST /notifications/read': { ok: true } }
  const requests = await renderApp({ me, api })
  await act(() => pushGateway.register(me.id))
  return requests
}

test('news shows at once on the bell and in a toast, and its row opens the trade', async () => {
  const requests = await launch()
  rows = [aRow(9, { kind: 'from_a_newer_server' }), aRow(8, { count: 2 }), aRow(3, { kind: 'report_confirmed', isRead: true })]
  await act(async () => socketServer.push('data:changed', 'inbox'))
  expect(await screen.findByText('New offer (2)')).toBeOnTheScreen()
  expect(await shownTitles()).toEqual([])

  await press('Inbox, 2 new')
  expect(await screen.findAllByTestId('notice')).toHaveLength(2)
  await press(/for your Frost Dragon/)
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'TradeDetail', params: { tradeId: 't1' } })
  await waitFor(() => expect(sentTo(requests, 'POST /notifications/read')).toMatchObject([{ body: { id: 8 } }]))
})

test('with the app closed, the background fetch shows each notice once, and takes back those read elsewhere', async () => {
  await launch()
  expect(registerTaskAsync).toHaveBeenCalledWith('background-fetch', { minimumInterval: 15 })
  screen.unmount()
  AppState.currentState = 'background'
  const post = jest.spyOn(notifier, 'post')
  const wake = async (...found) => {
    rows = found
    useToken.setState({ token: null })
    await tasks.get('background-fetch')()
    return shownTitles()
  }

  expect(await wake(aRow(1))).toEqual(['New offer'])
  expect(await wake(aRow(1))).toEqual(['New offer'])
  expect(await wake(aRow(2, { count: 2 }))).toEqual(['New offer (2)'])
  expect(post.mock.calls).toMatchObject([[{ path: '/trades/t1' }], [{ path: '/trades/t1' }]])
  expect(await wake(aRow(2, { count: 2, isRead: true }))).toEqual([])
})

test('the switch in Settings stops the background fetch', async () => {
  await launch()
  unregisterTaskAsync.mockClear()
  act(() => useNotificationSettings.setState({ inbox: false }))
  expect(unregisterTaskAsync).toHaveBeenCalledTimes(1)
})

test("the first release's session moves to where a locked phone can read it", async () => {
  await writeToken(null)
  await SecureStore.setItemAsync('session', 'older')
  expect([await readToken(), await SecureStore.getItemAsync('session'), await readToken()]).toEqual(['older', null, 'older'])
})
