import { expect, test } from 'vitest'
import { busiestSpanOf } from './busyHours'

const busyAt = (...hours) => Array.from({ length: 24 }, (_, hour) => (hours.includes(hour) ? 50 : 5))

test.each([
  ['still to come', '2027-03-10T09:10Z', '2027-03-10T23:00Z', '2027-03-11T02:00Z'],
  ['under way', '2027-03-10T01:59Z', '2027-03-09T23:00Z', '2027-03-10T02:00Z'],
  ['just over', '2027-03-10T02:00Z', '2027-03-10T23:00Z', '2027-03-11T02:00Z'],
])('finds a span across midnight that is %s', (_name, now, from, to) => {
  expect(busiestSpanOf(busyAt(23, 0, 1), new Date(now))).toEqual({ from: new Date(from), to: new Date(to) })
})

test('names no hours when there is no activity, or none stand out', () => {
  expect([busiestSpanOf([], new Date()), busiestSpanOf(busyAt(), new Date())]).toEqual([null, null])
})
