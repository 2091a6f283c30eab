import { DAY_MS, HOUR_MS, lineOf } from '@pet-trade/core'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { aPlayer } from './renderApp'

export const inMs = (ms) => new Date(Date.now() + ms).toISOString()

export const pro = aPlayer({ isPro: true, proExpiresAt: inMs(30 * DAY_MS) })
export const stranger = aPlayer({ id: 'stranger', displayName: 'Player Two' })

/** A Win for its visitors. */
export const aTrade = (id, owner, fields = {}) => ({
  id,
  owner,
  give: [lineOf('frost-dragon', 'FR')],
  get: [lineOf('owl', 'FR')],
  note: null,
  status: 'open',
  boostedUntil: null,
  createdAt: inMs(-HOUR_MS),
  closesAt: inMs(6 * DAY_MS),
  ...fields,
})

export const aPage = (trades, fields = {}) => ({ trades, pinnedCount: 0, hasMoreBoosted: false, nextCursor: null, ...fields })

export const anAllowance = (fields = {}) => ({ left: 1, resetsAt: inMs(5 * HOUR_MS), isBarred: false, recent: [], ...fields })

export const press = async (name, role = 'button') => {
  const found = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(found))
}

export const sentTo = (requests, route) => requests.filter((request) => request.route === route)
