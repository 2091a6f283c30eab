import { encodeTrade, readTypedTrade, typedSidesOf } from '@pet-trade/core'
import { act, screen } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { currentCatalogue } from '@/features/items/store'
import { goTo } from '@/lib/navigation'
import { currentDraft } from './draft'
import { fr, openCalculator, tap, verdict } from './testing/openCalculator'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const SIDES = { give: [fr('owl')], get: [fr('crow')] }
const openLink = (code) => act(async () => goTo('SharedCheck', { code }))

test('shares a link, and a text that reads back as the same trade', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openCalculator(SIDES)
  await tap('Share')
  await tap('Link')
  await tap('Text')
  const [link, text] = share.mock.calls.map(([{ message }]) => message)
  expect(link).toBe(`http://localhost:4000/check/${encodeTrade(SIDES)}`)
  expect(text).toContain('Win. You get 6 points more than you give.')
  expect(typedSidesOf(readTypedTrade(text, currentCatalogue()))).toEqual(SIDES)
})

test('hands a picture to the share sheet as a file URL, and says when that fails', async () => {
  captureRef.mockResolvedValueOnce('/cache/a.png').mockResolvedValueOnce('file:///cache/b.png').mockRejectedValue(new Error())
  await openCalculator(SIDES)
  await tap('Share')
  for (let times = 0; times < 3; times++) await tap('Image')
  expect(shareAsync.mock.calls.map(([url]) => url)).toEqual(['file:///cache/a.png', 'file:///cache/b.png'])
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
})

test('a link reads from either side, and replaces the draft only when asked, with an undo', async () => {
  const draft = { give: [fr('dog')], get: [] }
  await openCalculator(draft)
  await openLink(encodeTrade(SIDES))
  expect(verdict()).toBe('Win')
  await tap('The other side', 'radio')
  expect(verdict()).toBe('Lose')
  expect(currentDraft()).toEqual(draft)
  await tap('Open in calculator')
  expect(currentDraft()).toEqual({ give: SIDES.get, get: SIDES.give })
  await tap('Undo')
  expect(currentDraft()).toEqual(draft)
})

test.each([
  ['a damaged link', encodeTrade(SIDES).slice(0, -3), 'This link is damaged'],
  ['a link with an unknown item', encodeTrade({ ...SIDES, get: [fr('crow'), fr('new-pet')] }), /not in your values/],
])('%s gets a message and no verdict', async (_name, code, message) => {
  await openCalculator()
  await openLink(code)
  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(verdict()).toBeNull()
})
