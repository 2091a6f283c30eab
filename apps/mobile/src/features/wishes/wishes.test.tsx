import { withWishChange } from '@pet-trade/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { endSession, startSession } from '@/lib/session'
import { press, pro } from '@/testing/boostSamples'
import { renderApp } from '@/testing/renderApp'
import { wishedItemIds } from './store'

const accountWith = (...itemIds) => {
  const account = { list: { itemIds, isTold: true }, isUp: true }
  const sync = ({ body }) =>
    account.isUp ? (account.list = withWishChange(account.list, body)) : Promise.reject(new Error('offline'))
  return Object.assign(account, { api: { 'POST /wishes': sync, 'GET /me': pro } })
}

test('a guest’s stars, those of format 1 too, join the account at sign-in and leave the device at sign-out', async () => {
  await AsyncStorage.setItem('picker', JSON.stringify({ format: 1, state: { recent: [], favourites: ['crow', 'owl'] } }))
  const account = accountWith('owl', 'shark')
  await renderApp({ api: account.api, open: ['WishList'] })
  await press('Wish for Owl', 'checkbox')
  await renderApp({ api: account.api, open: ['ItemDetail', { itemId: 'frost-dragon' }] })
  await press('Wish for Frost Dragon', 'checkbox')

  await act(() => startSession('token', pro))
  await waitFor(() => expect(wishedItemIds()).toEqual(['frost-dragon', 'crow', 'owl', 'shark']))
  expect(account.list.itemIds).toEqual(wishedItemIds())
  await act(endSession)
  expect(wishedItemIds()).toEqual([])
})

test('changes made offline show at once, and reach the account after a restart', async () => {
  const account = accountWith('owl', 'shark')
  await renderApp({ me: pro, api: account.api, open: ['WishList'] })
  await screen.findByRole('checkbox', { name: 'Wish for Owl', checked: true })
  account.isUp = false
  await press('Wish for Owl', 'checkbox')
  await press('Wish list news', 'switch')
  expect(screen.getByRole('checkbox', { name: 'Wish for Owl' })).not.toBeChecked()

  account.isUp = true
  await renderApp({ me: pro, api: account.api })
  await waitFor(() => expect(account.list).toEqual({ itemIds: ['shark'], isTold: false }))
})
