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
const schedule = () => [...phone.scheduled.values()].map(({ trigger }) => trigger.date).sort()
const soonest = (pets) =>
  [...new Set(pets.map(({ remindAt }) => Date.parse(remindAt)))]
    .filter((time) => time > now)
    .sort()
    .slice(0, 60)

const pickTime = async (time) => {
  await press('button', /^Reminder/)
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
      content: { title: 'Time to check on Hoot', body: 'Next age: Twinkle.' },
      trigger: { type: 'date', date: START + MINUTE_MS, channelId: 'reminders' },
    },
  ])
  expect(phone.channels.has('reminders')).toBe(Platform.OS === 'android')

  deliverDue((now += MINUTE_MS))
  await act(async () => tapNotification([...phone.shown.keys()][0], 'snooze'))
  await waitFor(() => expect(schedule()).toEqual([START + 16 * MINUTE_MS]))
})

test('pets that are due together ring once with all their names, and deleting one keeps the others', async () => {
  const pets = [1, 2, 3].map((number) => aPet({ number, remindAt: inMinutes(5) }))
  const words = () => [...phone.scheduled.values()].map(({ content }) => [content.title, content.body])
  phone.permission = 'granted'
  await launch(pets)
  await waitFor(() => expect(words()).toEqual([['Time to check on 3 pets', 'Owl, Owl #2 and Owl #3']]))
  await act(async () => editPets({ type: 'remove', petId: pets[2].id }))
  await waitFor(() => expect(words()).toEqual([['Time to check on 2 pets', 'Owl and Owl #2']]))
})

test('the Pet Pen rings for the first pet, and its new age is offered and not assumed', async () => {
  const pets = [aPet({ nickname: 'Slow', stage: 'teen' }), aPet({ nickname: 'Quick', tasks: 2 })]
  const stages = () => useTracked.getState().pets.map(({ stage }) => stage)
  await launch(pets, ['Pet', { id: pets[1].id }])
  await press('button', /^Pet Pen/)
  await press('switch', 'Slow')
  await press('button', 'Set reminder')
  await waitFor(() => expect(schedule()).toEqual([START + HOUR_MS]))

  deliverDue((now += HOUR_MS))
  await screen.findByText('Check the Pet Pen. Is Quick Junior now?', {}, { timeout: 5000 })
  expect(stages()).toEqual(['teen', 'newborn'])
  await press('button', 'Yes')
  expect(stages()).toEqual(['teen', 'junior'])
  await waitFor(() => expect(schedule()).toEqual([START + 6 * HOUR_MS]))
})

test('pets that are due share one card, and one tap answers for all', async () => {
  await launch(
    [1, 2, 3].map((number) => aPet({ number, remindAt: inMinutes(number < 3 ? -number : 5) })),
    ['Tracker']
  )
  await screen.findByText('Time to check on Owl and Owl #2')
  await press('button', 'Done')
  expect(useTracked.getState().pets.map(({ remindAt }) => remindAt)).toEqual([null, null, inMinutes(5)])
})

test('choosing Away puts no other pet of the goal in the Pen', async () => {
  const goal = { itemId: 'owl', variant: 'neon' }
  await launch([aPet({ pen: { stage: 'junior', at: inMinutes(1), mode: 'online' } }), aPet({ number: 2 })], ['Goal', goal])
  await act(async () => editPets({ type: 'goal', goal, fields: {} }))
  await press('button', /^Pet Pen/)
  await press('radio', 'Away')
  await press('button', 'Set reminder')
  expect(useTracked.getState().pets).toMatchObject([{ pen: { at: inMinutes(4) } }, { pen: null }])
  expect(screen.getByText(/^Check it (today|tomorrow) at \d/)).toBeOnTheScreen()
})

test('a pet can ring on chosen weekdays', async () => {
  const pet = aPet()
  phone.permission = 'granted'
  await launch([pet], ['Pet', { id: pet.id }])
  await press('button', /^Reminder/)
  await press('radio', 'Repeat')
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) await press('checkbox', day)
  await press('button', 'Set reminder')
  expect(screen.getByText('Every Sun and Sat at 5:00 PM')).toBeOnTheScreen()
  await waitFor(() => expect(phone.scheduleCalls).toMatchObject([1, 7].map(() => ({ trigger: { type: 'weekly', hour: 17 } }))))
  expect(phone.scheduleCalls.map(({ trigger }) => trigger.weekday).sort()).toEqual([1, 7])
})

test('a denied permission keeps the reminder and leads to the system settings', async () => {
  const [pet, openSettings] = [aPet(), jest.spyOn(Linking, 'openSettings').mockResolvedValue()]
  phone.answer = 'denied'
  await launch([pet], ['Pet', { id: pet.id }])
  await press('button', /^Reminder/)
  await press('radio', '1 hour')
  await press('button', /^Reminder/)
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
  expect([phone.scheduled.size, phone.shown.size]).toEqual([60, 5])
})

test('after Pro ends the pets show, and all that can be done is to dismiss a reminder', async () => {
  await launch([aPet({ nickname: 'Hoot', remindAt: inMinutes(-1) })], ['Tracker'], false)
  await screen.findByText('Hoot')
  expect([
    screen.queryByRole('button', { name: '+1 task' }),
    screen.queryAllByRole('button', { name: 'Renew Pro' }).length,
  ]).toEqual([null, 1])
  await press('button', 'Done')
  expect([screen.queryByText('Time to check on Hoot'), useTracked.getState().pets[0].remindAt]).toEqual([null, null])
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
    wait: (n) => deliverDue((now += (n % 30) * MINUTE_MS)),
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
        expect(phone.scheduled.size).toBeLessThanOrEqual(60)
      }
      while (!(await reconcileReminders()));
      expect(schedule()).toEqual(soonest(useTracked.getState().pets))
    }),
    { seed: 17, numRuns: 25 }
  )
})
