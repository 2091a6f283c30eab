import { HOUR_MS } from '@pet-trade/core'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/app/App'
import { navigationRef } from '@/lib/navigation'
import { endSession } from '@/lib/session'
import { phone, tapNotification } from '@/testing/fakeNotifications'
import { aPlayer, renderApp } from '@/testing/renderApp'
import { useNotificationSettings } from './notificationSettings'
import { pushGateway } from './pushGateway'

const me = aPlayer()
const later = () => new Date(Date.now() + HOUR_MS)
const send = (id, kind, at, userId = me.id) => pushGateway.send(userId, 'Title', 'Body', at, { id, kind, path: '/pets' })
const onPhone = () => [[...phone.scheduled.keys()], [...phone.shown.keys()]]

const launchAllowed = async () => {
  phone.permission = 'granted'
  await renderApp({ me })
}

test('sends nothing before permission is given, and asks only once', async () => {
  await renderApp({ me })
  await send('early', 'chat')
  await act(async () => expect([await pushGateway.register(me.id), await pushGateway.register(me.id)]).toEqual([true, true]))
  await send('now', 'chat')
  expect([phone.prompts, ...onPhone()]).toEqual([1, [], ['now']])
})

test('the same id replaces, cancel takes away, and another player gets nothing', async () => {
  await launchAllowed()
  await Promise.all([send('a', 'boosts', later()), send('a', 'boosts', later()), send('b', 'boosts', later())])
  await Promise.all([pushGateway.cancel('b'), send('c', 'chat', undefined, 'someone else')])
  expect(onPhone()).toEqual([['a'], []])
})

test('switching a kind off clears it, and signing out clears the rest', async () => {
  await launchAllowed()
  await Promise.all([send('boost', 'boosts', later()), send('unread', 'chat')])
  act(() => useNotificationSettings.setState({ boosts: false }))
  await send('another', 'boosts', later())
  await waitFor(() => expect(onPhone()).toEqual([[], ['unread']]))
  await act(endSession)
  await waitFor(() => expect(onPhone()).toEqual([[], []]))
})

test.each(['open', 'closed'])('a tap opens the link with the app %s', async (state) => {
  await launchAllowed()
  await send('a', 'chat')
  if (state === 'closed') screen.unmount()
  await act(async () => tapNotification('a'))
  if (state === 'closed') render(<App />)
  await waitFor(() => expect(navigationRef.current?.getCurrentRoute()?.name).toBe('Tracker'))
})
