import { HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { startActivityAsync } from 'expo-intent-launcher'
import fc from 'fast-check'
import { Linking, Platform } from 'react-native'
import { restoreDevice } from '@/app/restoreDevice'
import { deliverDue, phone, resetPhone, tapNotification } from '@/testing/fakeNotifications'
import { aPet, petsReply } from '@/testing/petSamples'
import { aPlayer, renderApp } from '@/testing/renderApp'
import { editPets } from './editPets'
import { reconcileReminders } from './reminderSchedule'
import { usePetQueue, useTracked } from './store'

const START = Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS
let now
beforeEach(() => {
  now = START
  jest.spyOn(Date, 'now').mockImplementation(() => now)
})
afterEach(() => jest.restoreAllMocks())

const inMinutes = (minutes) => new Date(now + minutes * MINUTE_MS).toISOString()
const offline = () => Promise.reject(new Error('offline'))
const launch = (pets, open, isPro = true) =>
  renderApp({
    me: aPlayer({ isPro }),
    open,
    api: {
      'GET /pets': petsReply(pets),
      'POST /pets/edits': offline,
    },
  })
const press = async (role, name) => {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}
const schedule = () => [...phone.scheduled.values()].map(({ identifier, trigger }) => `${trigger.date} ${identifier}`).sort()
const soonest = (pets) =>
  pets
    .filter(({ remindAt }) => Date.parse(remindAt) > now)
    .map(({ id, remindAt }) => `${Date.parse(remindAt)} ${id}`)
    .sort()
    .slice(0, 61)

const pickTime = async (time) => {
  await press('radio', 'Pick a time')
  if (Platform.OS === 'ios') return act(async () => screen.getByLabelText('Date and time').props.onValueChange({}, time))
  await press('button', /^\w{3}, \w{3} \d/)
  for (const mode of ['date', 'time']) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall
    expect(dialog.mode).toBe(mode)
    await act(async () => dialog.onValueChange({}, time))
  }
}

test('check 9: a reminder one minute ahead makes exactly one native schedule call', async () => {
  const pet = aPet({ nickname: 'Hoot', form: 'N' })
  await launch([pet], ['Pet', { id: pet.id }])
  await pickTime(new Date(inMinutes(1)))
  expect(phone.prompts).toBe(0)
  await press('button', 'Set reminder')
  await waitFor(() => expect(phone.scheduled.size).toBe(1))
  await act(reconcileReminders.bind(null, false))
  expect(phone.scheduleCalls).toMatchObject([
    {
      content: { title: 'Time to check on Hoot', body: 'Next stage: Twinkle.' },
      trigger: { type: 'date', date: START + MINUTE_MS, channelId: 'reminders' },
    },
  ])
  expect(phone.channels.has('reminders')).toBe(Platform.OS === 'android')

  deliverDue((now += MINUTE_MS))
  await act(async () => tapNotification(pet.id, 'snooze'))
  await waitFor(() => expect(schedule()).toEqual([`${START + 16 * MINUTE_MS} ${pet.id}`]))
})

test('a denied permission keeps the reminder and leads to the system settings', async () => {
  const [pet, openSettings] = [aPet(), jest.spyOn(Linking, 'openSettings').mockResolvedValue()]
  phone.answer = 'denied'
  await launch([pet], ['Pet', { id: pet.id }])
  await press('radio', '1 hour')
  await press('button', 'Open system settings')
  expect([useTracked.getState().pets[0].remindAt, schedule(), openSettings.mock.calls.length]).toEqual([
    expect.any(String),
    [],
    1,
  ])
})

test('only Android 12 and later offers on-time reminders, once, and sets the alarms again afterwards', async () => {
  const pet = aPet({ nickname: 'Hoot', remindAt: inMinutes(30) })
  const version = jest.spyOn(Platform, 'Version', 'get')
  const offerOn = async (apiLevel) => {
    version.mockReturnValue(apiLevel)
    await launch([pet], ['Tracker'])
    await screen.findByText('Hoot')
    await waitFor(() => expect(schedule()).toEqual(soonest([pet])))
    return screen.queryByRole('button', { name: 'Allow on-time reminders' }) !== null
  }
  phone.permission = 'granted'
  expect([await offerOn(30), await offerOn(31)]).toEqual([false, Platform.OS === 'android'])
  if (Platform.OS === 'ios') return

  const callsBefore = phone.scheduleCalls.length
  await press('button', 'Allow on-time reminders')
  expect(startActivityAsync.mock.calls).toEqual([
    ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: expect.stringMatching(/^package:/) }],
  ])
  await waitFor(() => expect(phone.scheduleCalls).toHaveLength(callsBefore + 1))
  expect(await offerOn(31)).toBe(false)
})

test('a fresh install schedules the soonest of 70 reminders, and tops up', async () => {
  const pets = Array.from({ length: 70 }, (_, index) => aPet({ remindAt: inMinutes(70 - index) }))
  phone.permission = 'granted'
  await launch(pets)
  await waitFor(() => expect(schedule()).toEqual(soonest(pets)))
  deliverDue((now += 5 * MINUTE_MS))
  await launch(pets)
  await waitFor(() => expect(schedule()).toEqual(soonest(pets)))
  expect([phone.scheduled.size, phone.shown.size]).toEqual([61, 5])
})

test('after Pro ends the pets show, with no way to change them', async () => {
  await launch([aPet({ nickname: 'Hoot' })], ['Tracker'], false)
  await screen.findByText('Hoot')
  expect([
    screen.queryByRole('button', { name: '+1 task' }),
    screen.queryAllByRole('button', { name: 'Renew Pro' }).length,
  ]).toEqual([null, 1])
})

test('any edits, restarts and failures leave the schedule equal to the soonest future reminders', async () => {
  await launch([])
  screen.unmount()
  const petAt = (index) => useTracked.getState().pets.at(index % useTracked.getState().pets.length)?.id
  const steps = {
    add: (n) =>
      editPets({ type: 'add', pets: Array.from({ length: 20 }, (_, index) => aPet({ remindAt: inMinutes(n + index) })) }),
    move: (n) => editPets({ type: 'change', petId: petAt(n), fields: { remindAt: n % 4 ? inMinutes(n) : null } }),
    grow: (n) => editPets({ type: 'log', petId: petAt(n), tasks: 30 }),
    remove: (n) => editPets({ type: 'remove', petId: petAt(n) }),
    wait: (n) => deliverDue((now += (n * HOUR_MS) / 240)),
    fail: (n) => (phone.failures = n % 3),
    restart: () => usePetQueue.written().then(restoreDevice),
  }
  const anyStep = fc.tuple(fc.constantFrom('add', 'add', ...Object.keys(steps)), fc.nat(120))
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 5, maxLength: 20 }), async (series) => {
      resetPhone()
      phone.permission = 'granted'
      usePetQueue.setState({ edits: [] })
      for (const [name, n] of series) {
        await steps[name](n)
        await reconcileReminders()
        expect(phone.scheduled.size).toBeLessThanOrEqual(61)
      }
      while (!(await reconcileReminders()));
      expect(schedule()).toEqual(soonest(useTracked.getState().pets))
    }),
    { numRuns: 25 }
  )
})
