import { lineOf } from '@pet-trade/core'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { setTrackedItems } from '@/features/picker'
import { useChecks } from './checks'
import { currentDraft, setDraft } from './draft'
import { fr, inside, ITEMS, openCalculator, tap, type, verdict } from './testing/openCalculator'

describe('the picker', () => {
  test('fills both sides in one visit, with the verdict so far', async () => {
    await openCalculator()
    await tap('Add to You give')
    await tap('FR Owl')
    await tap('FR Owl')
    await tap('You get · 0', 'radio')
    await tap('FR Frost Dragon')
    expect(inside('Verdict so far').getByText('Fair')).toBeOnTheScreen()
    await tap('Done')
    expect(currentDraft()).toEqual({ give: [fr('owl', 2)], get: [fr('frost-dragon')] })
    expect(verdict()).toBe('Fair')
  })

  test('a typed form is selected, a tap overrules it, and Enter adds the best match', async () => {
    await openCalculator()
    await tap('Add to You get')
    await type('Search items', 'nfr owl')
    expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked()
    expect(screen.getByRole('button', { name: 'NFR Owl' })).toHaveTextContent(/380/)
    await tap('Normal', 'radio')
    await act(async () => fireEvent(screen.getByLabelText('Search items'), 'submitEditing'))
    expect(currentDraft().get).toEqual([fr('owl')])
    await type('Search items', 'zzz')
    expect(screen.getByText('No items match')).toBeOnTheScreen()
  })

  test('shows the value of every form before the choice', async () => {
    await openCalculator()
    await tap('Add to You give')
    await type('Search items', 'owl')
    await tap('All forms of Owl')
    expect(screen.getByRole('button', { name: 'MFR, Not listed' })).toBeOnTheScreen()
    await tap('NP, 90')
    expect(currentDraft().give).toEqual([lineOf('owl')])
  })

  test('offers recent items and wishes after a restart, and own pets for the own side only', async () => {
    await openCalculator()
    await tap('Add to You get')
    expect(screen.queryByRole('radio', { name: 'My items' })).toBeNull()
    await tap('FR Crow')
    await type('Search items', 'parrot')
    await tap('Wish for Parrot', 'checkbox')

    await openCalculator()
    await act(async () => setTrackedItems([{ itemId: 'turtle', form: 'N', nickname: 'Shelly' }]))
    await tap('Add to You give')
    await tap('FR Crow', 'button', inside('Recent'))
    await tap('FR Parrot', 'button', inside('Wish list'))
    await tap('N Turtle')
    expect(currentDraft()).toEqual({ give: [fr('crow'), fr('parrot'), lineOf('turtle', 'N')], get: [fr('crow')] })
  })

  test('has a tab for each category, and finds own pets by nickname, most valuable first', async () => {
    await openCalculator()
    await act(async () =>
      setTrackedItems([
        { itemId: 'turtle', form: 'N', nickname: 'Shelly' },
        { itemId: 'owl', form: 'NP' },
      ])
    )
    await tap('Add to You give')
    await tap('Food', 'radio')
    expect(screen.queryByText('FR Owl')).toBeNull()
    await tap('Ride Potion')
    await tap('My items', 'radio')
    expect(screen.getAllByText(/Owl|Turtle/).map(({ props }) => props.children)).toEqual(['Owl', 'N Turtle'])
    await type('Search items', 'shel')
    await act(async () => fireEvent(screen.getByLabelText('Search items'), 'submitEditing'))
    expect(currentDraft().give).toEqual([lineOf('ride-potion'), lineOf('turtle', 'N')])
  })

  test('says why a full side takes no more', async () => {
    const get = [fr('owl', 9), ...['NP', 'F', 'R', 'N', 'NF', 'NR', 'M', 'MF'].map((form) => lineOf('dog', form))]
    await openCalculator({ give: [], get })
    expect(screen.getByText('Full')).toBeOnTheScreen()
    await tap('Add to You give')
    await tap(/^You get/, 'radio')
    await tap('FR Crow')
    expect(screen.getByText(/This side is full/)).toBeOnTheScreen()
    await tap('FR Owl')
    expect(currentDraft().get).toEqual(get)
  })

  test('gives its footer’s room to the results while the keyboard is up', async () => {
    await openCalculator()
    await tap('Add to You give')
    const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } }
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard))
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull()
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard))
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen()
  })
})

test('a slot changes form and quantity, moves across, and is removed', async () => {
  await openCalculator({ give: [fr('owl'), fr('turtle')], get: [fr('crow')] })
  await tap('FR Owl, 100')
  await tap('NFR, 380', 'radio')
  await tap('One more')
  expect(currentDraft().give).toEqual([lineOf('owl', 'NFR', 2), fr('turtle')])
  await tap('Move to “You get”')
  await tap('FR Crow, 106')
  await tap('Remove')
  expect(currentDraft()).toEqual({ give: [fr('turtle')], get: [lineOf('owl', 'NFR', 2)] })
})

test('editing one slot never changes another', async () => {
  const sides = { give: [fr('owl'), lineOf('owl', 'NFR')], get: [fr('crow')] }
  await openCalculator(sides)
  await tap('FR Owl, 100')
  await tap('NFR, 380', 'radio')
  await tap('FR, 100', 'radio')
  expect(currentDraft()).toEqual(sides)
})

test('swap and clear are undone one by one, after a restart too', async () => {
  await openCalculator({ give: [fr('owl')], get: [fr('crow')] })
  await tap('Swap sides')
  expect(verdict()).toBe('Lose')
  await tap('Clear trade')
  expect(verdict()).toBeNull()

  await openCalculator()
  await tap('Undo last change')
  expect(verdict()).toBe('Lose')
  await tap('Undo last change')
  expect(verdict()).toBe('Win')
})

test('an offer to undo an earlier change goes when the trade is changed again', async () => {
  await openCalculator({ give: [fr('owl')], get: [fr('crow')] })
  await tap('Clear trade')
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
  await tap('Add to You give')
  await tap('FR Parrot')
  await tap('Done')
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test('keeps the last 20 checks, each once, to reopen', async () => {
  await openCalculator()
  const trades = ITEMS.slice(0, 3).flatMap(({ id }) =>
    [1, 2, 3, 4, 5, 6, 7].map((qty) => ({ give: [fr(id, qty)], get: [fr('dog')] }))
  )
  await act(async () => trades.forEach(setDraft))
  expect(useChecks.getState().checks.map(({ sides }) => sides)).toEqual(trades.slice(1).reverse())
  await tap('Recent checks')
  await act(async () => fireEvent.press(screen.getAllByTestId('check')[1]))
  expect(currentDraft()).toEqual(trades.at(-2))
})
