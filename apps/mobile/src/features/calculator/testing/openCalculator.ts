import { lineOf, parseValue } from '@pet-trade/core'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { setDraft } from '@/features/calculator/draft'
import { anItem, renderApp } from '@/testing/renderApp'

const inFr = (points) => ({ FR: parseValue(String(points)) })

export const ITEMS = [
  anItem('Frost Dragon', 200, { externalValues: inFr(1.7), weekAgoValues: inFr(250) }),
  anItem('Shadow Dragon', 400),
  anItem('Owl', { NP: 90, FR: 100, NFR: 380 }, { externalValues: inFr(0.85), weekAgoValues: inFr(125) }),
  anItem('Parrot', 104, { externalValues: inFr(0.5) }),
  anItem('Crow', 106, { estimatedForms: ['FR'] }),
  anItem('Turtle', 20),
  anItem('Shark', 2),
  anItem('Ride Potion', { NP: 4 }, { category: 'food' }),
  anItem('Mystery Cat', { NP: 3 }),
  anItem('Dog', 0.1),
]

export const fr = (itemId, qty) => lineOf(itemId, 'FR', qty)

/** Opens the Calculator tab, on `sides` if given. */
export const openCalculator = async (sides, options) => {
  const requests = await renderApp({ items: ITEMS, tab: 'Calculator', ...options })
  if (sides) await act(async () => setDraft(sides))
  return requests
}

export const tap = (name, role = 'button', scope = screen) =>
  act(async () => void fireEvent.press(scope.getByRole(role, { name })))

export const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

export const inside = (label) => within(screen.getByLabelText(label))

export const verdict = () => screen.queryByTestId('verdict')?.props.children ?? null
