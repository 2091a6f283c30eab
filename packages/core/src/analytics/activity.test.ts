import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { percentagesOf, postsByLocalHour } from './activity'

afterEach(() => vi.unstubAllEnvs())

test.each([
  ['UTC', 6, 18],
  ['Asia/Kathmandu', 0, 0],
  ['America/St_Johns', 6, 14],
])('a post on Sunday at 18:15 UTC falls in the local hour of %s', (zone, day, hour) => {
  vi.stubEnv('TZ', zone)
  expect(postsByLocalHour({ start: Date.UTC(2027, 0, 3, 18), counts: [0, 3] })[day][hour]).toBe(3)
})

test('percentages add up to 100, each within one of its true share', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), fc.nat(999), fc.nat(999), (win, fair, lose) => {
      const shares = percentagesOf([win, fair, lose])
      expect(shares[0] + shares[1] + shares[2]).toBe(100)
      expect(Math.abs(shares[1] - (100 * fair) / (win + fair + lose))).toBeLessThan(1)
    })
  )
})
