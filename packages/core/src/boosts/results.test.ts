import { expect, test } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../time'
import { comparisonOf, typicalOf } from './results'

test('a typical trade is the middle one, which one hit does not move, and never flatters a boost', () => {
  expect([typicalOf([900, 2, 10, 1, 3]), typicalOf([1, 2, 3, 4, 5, 6]), typicalOf([1, 2, 3, 4])]).toEqual([3, 4, null])
})

test.each([
  [HOUR_MS, [6, 2], 2, { boosted: 8, typical: 2 }],
  [HOUR_MS, [1], 12, { boosted: 1, typical: 12 }],
  [HOUR_MS, [9], 0, null],
  [MINUTE_MS, [50], 2, null],
  [HOUR_MS, [50], null, null],
])('%i ms that reached %j beside %j', (ms, reached, typical, expected) => {
  expect(comparisonOf({ ms, reached, opens: [], offers: [] }, typical)).toEqual(expected)
})
