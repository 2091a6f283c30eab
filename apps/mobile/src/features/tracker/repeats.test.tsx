import { runInThisContext } from 'node:vm'
import { combineEdit, DAY_MS, EVERY_DAY, goalFrom, HOUR_MS } from '@pet-trade/core'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { useHoldings } from '@/features/picker'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { endSession, startSession } from '@/lib/session'
import { deliverDue, phone } from '@/testing/fakeNotifications'
import { aPet, petsReply } from '@/testing/petSamples'
import { press } from '@/testing/press'
import { aPlayer, renderApp } from '@/testing/renderApp'
import { editPets } from './editPets'
import { reconcileReminders } from './reminderSchedule'
import { useTracked } from './store'

/** A test's own `process.env` is a copy, which the clock does not read. */
const env = runInThisContext('process.env')
const { TZ } = env
afterEach(() => {
  jest.restoreAllMocks()
  if (TZ) env.TZ = TZ
  else delete env.TZ
})

const me = aPlayer({ isPro: true })
const NEON = goalFrom({ itemId: 'owl', variant: 'neon' })
const at = (hour, weekdays = EVERY_DAY) => ({ hour, minute: 0, weekdays })
const expectWaiting = (total) => waitFor(() => expect(phone.scheduled.size).toBe(total))
const launch = (pets, goals = [], open) => {
  phone.permission = 'granted'
  return renderApp({
    me,
    open,
    api: { 'GET /pets': petsReply(pets, { goals }), 'POST /pets/edits': () => Promise.reject(new Error('offline')) },
  })
}

test('in Expo Go, which has no channels, reminders are still scheduled', async () => {
  phone.isExpoGo = true
  await launch([aPet({ repeat: at(17) })])
  await expectWaiting(1)
  expect(phone.channels.size).toBe(0)
})

test.each([
  ['America/New_York', '2027-03-13', EVERY_DAY, ['03-13T22', '03-14T21', '03-15T21']],
  ['America/New_York', '2027-11-06', EVERY_DAY, ['11-06T21', '11-07T22', '11-08T22']],
  ['Europe/London', '2027-03-27', [1, 6], ['03-27T17', '03-29T16']],
  ['Australia/Sydney', '2027-04-03', [0, 6], ['04-03T06', '04-04T07']],
])('17:00 in %s holds over the clock change after %s, with no help from the app', async (zone, day, weekdays, utcHours) => {
  env.TZ = zone
  const start = Date.parse(`${day}T05:00Z`)
  jest.spyOn(Date, 'now').mockReturnValue(start)
  await launch([aPet({ repeat: at(17, weekdays) })])
  await expectWaiting(weekdays === EVERY_DAY ? 1 : 2)

  const rung = []
  for (let time = start; time < start + 3 * DAY_MS; time += HOUR_MS) {
    phone.shown.clear()
    deliverDue(time)
    if (phone.shown.size > 0) rung.push(new Date(time).toISOString().slice(5, 13))
  }
  expect(rung).toEqual(utcHours)
})

test('repeats at one time share their notifications, and all stay within 64 beside those of boosts', async () => {
  const crowd = Array.from({ length: 30 }, () => aPet({ repeat: at(23) }))
  await launch(crowd)
  await expectWaiting(1)

  const pets = Array.from({ length: 15 }, (_, hour) => aPet({ repeat: at(hour, [1, 2, 3, 4, 5]) }))
  await act(async () => editPets({ type: 'add', pets }))
  await expectWaiting(60)
  for (const id of 'abcdefgh') {
    await pushGateway.send(me.id, 'Boost', '', new Date(Date.now() + DAY_MS), { kind: 'boosts', id })
    if (id === 'd') await reconcileReminders()
  }
  expect([phone.scheduled.size, [...'abcdefgh'].every((id) => phone.scheduled.has(id))]).toEqual([64, true])
})

test("a goal's pets are held and its reminder repeats, until it is done", async () => {
  const pets = [1, 2, 3, 4, 5].map((number) => aPet({ number, stage: 'full_grown' }))
  await launch(pets, [NEON], ['Goal', { itemId: 'owl', variant: 'neon' }])
  await press(/^Reminder/)
  await press('Set reminder')
  await expectWaiting(1)
  expect(phone.scheduleCalls).toMatchObject([
    { content: { title: 'Time to check on Neon Owl' }, trigger: { type: 'daily', hour: 17, minute: 0 } },
  ])

  const { result } = renderHook(useHoldings)
  const held = () => result.current.flatMap((holding) => holding.pets.map(({ isHeld }) => isHeld))
  expect(held()).toEqual([true, true, true, true, false])
  await act(async () => editPets(combineEdit(pets.slice(0, 4))))
  await expectWaiting(0)
  expect(held()).toEqual([false, false])
})

test('reminders that were switched off stay off after signing out and in', async () => {
  await launch([aPet({ repeat: at(17) })])
  await expectWaiting(1)
  act(() => useNotificationSettings.setState({ reminders: false }))
  await act(endSession)
  await act(() => startSession('token', me))
  await waitFor(() => expect(useTracked.getState().pets).toHaveLength(1))
  await reconcileReminders()
  expect(phone.scheduled.size).toBe(0)
})
