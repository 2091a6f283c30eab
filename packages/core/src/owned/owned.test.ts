import { expect, test } from 'vitest'
import { holdingsOf, lineOf, spareLinesOf, withChanges } from '../index'

const [cow, owl] = [
  { itemId: 'cow', form: 'NP' },
  { itemId: 'owl', form: 'FR' },
]

test('a pet that is listed and tracked counts once, and what is locked or held is not spare', () => {
  const listed = withChanges(
    [],
    [
      { ...cow, by: 3 },
      { ...owl, isLocked: true },
    ]
  )
  const holdings = holdingsOf(listed, [{ ...cow, nickname: 'Moo', isHeld: true }, { ...cow, nickname: 'Daisy' }, owl])
  expect(holdings).toMatchObject([
    { qty: 3, nickname: 'Moo, Daisy' },
    { qty: 1, isLocked: true },
  ])
  expect(spareLinesOf(holdings)).toEqual([lineOf('cow', 'NP', 2)])
})

test('a quantity stays between nothing and its limit', () => {
  expect(
    withChanges(
      [],
      [
        { ...cow, by: 1 },
        { ...cow, by: -2 },
      ]
    )
  ).toEqual([])
  expect(
    withChanges(
      [],
      [
        { ...cow, by: -2 },
        { ...cow, by: 1 },
      ]
    )
  ).toMatchObject([{ qty: 1 }])
  expect(withChanges([], [{ ...cow, atLeast: 9999, by: 1 }])).toMatchObject([{ qty: 9999 }])
})
