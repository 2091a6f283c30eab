import { catalogueOf, lineOf } from '@pet-trade/core'
import { act, screen } from '@testing-library/react-native'
import { selectionAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { useCatalogueStore } from '@/features/items/store'
import { setTrackedItems } from '@/features/picker'
import { useConnection } from '@/lib/connection'
import { navigationRef } from '@/lib/navigation'
import { anItem, aPlayer } from '@/testing/renderApp'
import { addToDraft, currentDraft, editDraft } from './draft'
import { fr, inside, ITEMS, openCalculator, tap, type, verdict } from './testing/openCalculator'

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }))

const forOwl = (...get) => ({ give: [fr('owl')], get })
const PRO = { me: aPlayer({ isPro: true, proExpiresAt: '2099-01-01T00:00:00.000Z' }) }

test.each([
  ['parrot', 'Fair', '+4 (+4%)', 'You get within 5% of what you give.'],
  ['crow', 'Win', '+6 (+6%)', 'You get 6 points more than you give.'],
  ['turtle', 'Lose', '−80 (−80%)', 'You give 80 points more than you get.'],
  ['owl', 'Fair', '0 (0%)', 'Both sides are worth exactly the same.'],
])('an Owl for %s is %s', async (itemId, ...shown) => {
  await openCalculator(forOwl(fr(itemId)))
  for (const text of shown) expect(inside('Verdict').getByText(text)).toBeOnTheScreen()
  expect(Boolean(screen.queryByText('Uses estimates'))).toBe(itemId === 'crow')
})

test('a Win by a hair does not read as 5%', async () => {
  await openCalculator(forOwl(fr('bee')), { items: [...ITEMS, anItem('Bee', 105.004)] })
  expect(verdict()).toBe('Win')
  expect(screen.getByText('+5.004 (+5.004%)')).toBeOnTheScreen()
})

test.each([
  [[], 'Now add what you get.'],
  [[fr('mystery-cat')], 'No value is listed for FR Mystery Cat.'],
])('says why there is no verdict (%#)', async (get, reason) => {
  await openCalculator(forOwl(...get))
  expect(verdict()).toBeNull()
  expect(screen.getByText(reason)).toBeOnTheScreen()
})

test('ticks and speaks when the verdict changes, and not otherwise', async () => {
  await openCalculator(forOwl(fr('owl')))
  jest.clearAllMocks()
  await act(async () => addToDraft('get', fr('shark')))
  expect(selectionAsync).not.toHaveBeenCalled()
  await act(async () => addToDraft('get', fr('turtle')))
  expect(selectionAsync).toHaveBeenCalledTimes(1)
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Win. You get 22 points more than you give.']])
})

test('one tap on a fix makes the trade Fair, and can be undone', async () => {
  const sides = forOwl(fr('turtle', 4))
  await openCalculator(sides)
  expect(await screen.findByText('Their side needs 15 points more')).toBeOnTheScreen()
  await tap('FR Turtle')
  expect(verdict()).toBe('Fair')
  await tap('Undo last change')
  expect(currentDraft()).toEqual(sides)
})

test('with only the give side, one tap fills in what it could fairly get', async () => {
  await openCalculator(forOwl())
  await tap('More ideas')
  expect(screen.getAllByText('Ask for')).toHaveLength(5)
  await tap('FR Parrot')
  expect(verdict()).toBe('Fair')
})

test('offers and fixes use tracked pets, but none that is held for a goal', async () => {
  const turtles = (...held) => act(async () => setTrackedItems(held.map((isHeld) => ({ itemId: 'turtle', form: 'FR', isHeld }))))
  await openCalculator({ give: [], get: [fr('shark', 9), fr('shark', 9), fr('shark', 3)] })
  await turtles(false, true)
  await tap('Build my offer')
  expect(screen.getByText('You are 20 points short')).toBeOnTheScreen()
  await turtles(false, false, false)
  await tap('FR Turtle ×2')
  expect(verdict()).toBe('Fair')
  await act(async () => addToDraft('get', fr('shark', 9)))
  expect(screen.getAllByRole('button', { name: /^You add/ })).toHaveLength(1)
  await tap('You add')
  expect(currentDraft().give).toEqual([fr('turtle', 3)])
})

test('one caution stands under the verdict', async () => {
  await openCalculator()
  await tap('Type or paste')
  await type('The trade', 'full grown fr owl for fr parrot')
  await tap('Check this trade')
  await tap('Clear trade')
  await tap('Undo last change')
  expect(screen.getByText(/do not count age/)).toBeOnTheScreen()
  await act(async () => editDraft({ give: [fr('crow')], get: [fr('parrot')] }))
  expect(screen.queryByText(/do not count age/)).toBeNull()
  await openCalculator(forOwl(fr('turtle', 5)))
  expect(screen.getByText(/your Owl will be hard to get back/)).toBeOnTheScreen()
  expect([verdict(), screen.queryByText(/do not count age/)]).toEqual(['Fair', null])
})

test('gives shares, last week’s verdict and a hint about a falling item', async () => {
  await openCalculator({ give: [fr('owl', 3)], get: [fr('frost-dragon'), fr('owl')] })
  expect(screen.getByText('Careful: FR Frost Dragon is down 20% in 7 days.')).toBeOnTheScreen()
  await tap('A closer look')
  expect(screen.getByText('67% of this side')).toBeOnTheScreen()
  expect(screen.getByTestId('week-ago')).toHaveTextContent(/7 days ago.*Fair/)
})

test('Sharks and Frosts change the figures and not the verdict', async () => {
  await openCalculator(forOwl(fr('crow')))
  await tap('Sharks', 'radio')
  expect(inside('You give').getByText('50 Sharks')).toBeOnTheScreen()
  await tap('Frosts', 'radio')
  expect(screen.getByText('+0.03 Frosts (+6%)')).toBeOnTheScreen()
  expect(verdict()).toBe('Win')
})

describe('AMVGG', () => {
  test('leads others to the paywall, where the server has its values', async () => {
    await openCalculator(forOwl(fr('parrot')))
    expect(screen.queryByText('AMVGG')).toBeNull()
    await openCalculator(null, { api: { 'GET /benefits': { hasExternalValues: true } } })
    await tap('AMVGG', 'checkbox')
    expect(navigationRef.getCurrentRoute().name).toBe('Paywall')
  })

  test('gives Pro its own verdict, notes a disagreement, and names what it lacks', async () => {
    await openCalculator(forOwl(fr('parrot')), PRO)
    expect(await screen.findByText(/disagree: ours says Fair, and AMVGG says Lose/)).toBeOnTheScreen()
    await tap('AMVGG', 'checkbox')
    expect(verdict()).toBe('Lose')
    expect(inside('You give').getByText('0.85')).toBeOnTheScreen()
    await tap('Share')
    expect(screen.getByText(/uses Pet Trade values, not AMVGG/)).toBeOnTheScreen()
    await tap('Close')
    await act(async () => addToDraft('get', lineOf('ride-potion')))
    expect(verdict()).toBeNull()
    expect(screen.getByText('Not available for all items. AMVGG has no value for Ride Potion.')).toBeOnTheScreen()
  })

  test('is off once Pro has ended', async () => {
    await openCalculator(forOwl(fr('parrot')), PRO)
    await tap('AMVGG', 'checkbox')
    await openCalculator(null, { me: aPlayer() })
    expect(verdict()).toBe('Fair')
  })
})

describe('a values update', () => {
  const DEARER_OWL = ITEMS.map((item) => (item.id === 'owl' ? anItem('Owl', 120) : item))
  const receive = (items, held) =>
    act(async () => useCatalogueStore.setState({ catalogue: catalogueOf(items), etag: 'new', ...held }))

  test('re-prices the open trade and says so, until the trade changes', async () => {
    await openCalculator(forOwl(fr('parrot')))
    await receive(ITEMS)
    expect(screen.queryByText(/just updated/)).toBeNull()
    await receive(DEARER_OWL)
    expect(verdict()).toBe('Lose')
    expect(screen.getByText('Values were just updated. This trade went from Fair to Lose.')).toBeOnTheScreen()
    await tap('Swap sides')
    expect(screen.queryByText(/just updated/)).toBeNull()
  })

  test('is not claimed when the server’s values first replace the starter set', async () => {
    await openCalculator(forOwl(fr('parrot')))
    await receive(ITEMS, { etag: null })
    await receive(DEARER_OWL)
    expect(verdict()).toBe('Lose')
    expect(screen.queryByText(/just updated/)).toBeNull()
  })
})

describe('Post as trade', () => {
  test('asks a guest to sign in', async () => {
    await openCalculator(forOwl(fr('crow')))
    await tap('Post as trade')
    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen()
  })

  test('opens Create Trade, except offline', async () => {
    await openCalculator(forOwl(fr('crow')), { me: aPlayer() })
    await act(async () => useConnection.setState({ isDeviceOffline: true }))
    expect(screen.getByRole('button', { name: 'Post as trade' })).toBeDisabled()
    expect(screen.getByText(/posting is off/)).toBeOnTheScreen()
    await act(async () => useConnection.setState({ isDeviceOffline: false }))
    await tap('Post as trade')
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'CreateTrade', params: { from: 'calculator' } })
  })
})
