import { FORMS, lineOf } from '@pet-trade/core'
import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { currentDraft } from './draft'
import { fr, inside, openCalculator, tap, type } from './testing/openCalculator'

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'Me: fr frost / Them: 2 fr owls wfl?' }))

const typeTrade = async (text) => {
  await openCalculator()
  await tap('Type or paste')
  await type('The trade', text)
}

describe('a typed trade', () => {
  test('is shown as understood before it fills the grids', async () => {
    await openCalculator()
    await tap('Type or paste')
    await tap('Paste')
    expect(screen.getByText('FR Owl ×2')).toBeOnTheScreen()
    expect(currentDraft().give).toEqual([])
    await tap('Check this trade')
    expect(currentDraft()).toEqual({ give: [fr('frost-dragon')], get: [fr('owl', 2)] })
  })

  test('waits until every question is answered', async () => {
    await typeTrade('fr dragon for owl + 3 zzzqq')
    expect(screen.getByRole('button', { name: 'Answer first' })).toBeDisabled()
    await tap(/^FR Shadow Dragon · /)
    await tap('Find an item')
    await tap('Ride Potion')
    await tap('Check this trade')
    expect(currentDraft()).toEqual({ give: [fr('shadow-dragon')], get: [lineOf('owl'), lineOf('ride-potion', 'NP', 3)] })
  })

  test('over the limit is refused whole, and its words outlast the sheet', async () => {
    await openCalculator()
    await tap('Type or paste')
    const text = 'owl for crow '.padEnd(2001, 'x')
    await type('The trade', text)
    expect(screen.getByText(/over 2,000 characters/)).toBeOnTheScreen()
    await tap('Close')
    await tap('Type or paste')
    expect(screen.getByLabelText('The trade')).toHaveDisplayValue(text)
  })

  test('has lines that can be changed, moved across and removed', async () => {
    await typeTrade('fr owl + fr turtle + fr parrot for fr crow + 9 ride pots')
    await tap(/^Change FR Turtle/)
    await tap('Move to “You get”')
    await tap(/^Change FR Parrot/)
    await tap('Remove')
    await tap(/^Change Ride Potion/)
    await tap('One more')
    await tap('Done')
    await tap(/^Change FR Owl/)
    await tap('Pick another item')
    await tap('FR Frost Dragon')
    await tap('Done')
    await tap('Check this trade')
    const potions = [9, 1].map((qty) => lineOf('ride-potion', 'NP', qty))
    expect(currentDraft()).toEqual({ give: [fr('frost-dragon')], get: [fr('crow'), ...potions, fr('turtle')] })
  })

  test('asks about sides one question at a time, with the keyboard up', async () => {
    await typeTrade('Sam: fr owl\nKim: fr crow\nshould i add a fr turtle?')
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }))
    expect(screen.queryByRole('button', { name: 'Answer first' })).toBeNull()
    await tap('You get')
    await tap('I give FR Crow')
    await tap('Check this trade')
    expect(currentDraft()).toEqual({ give: [fr('crow'), fr('turtle')], get: [fr('owl')] })
  })

  test('gets no verdict until words that were not understood are answered, in one tap', async () => {
    await typeTrade('me: fr owl, fr turtle\nthem: fr crow\nthe last one is sold')
    expect(screen.getByText(/“the last one is sold”/)).toBeOnTheScreen()
    expect(screen.queryByLabelText('Verdict so far')).toBeNull()
    await tap('Take out FR Turtle')
    await tap('Check this trade')
    expect(currentDraft()).toEqual({ give: [fr('owl')], get: [fr('crow')] })
  })

  test('that the grid cannot hold still gets its verdict', async () => {
    await typeTrade(`${FORMS.map((form) => `${form} dog`)} for fr owl`)
    expect(inside('Verdict so far').getByText('Win')).toBeOnTheScreen()
    expect(screen.getByText(/the grid cannot hold it/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Check this trade' })).toBeDisabled()
  })
})
