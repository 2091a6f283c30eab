import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MAX_UNITS, parseValue } from './units'
import { verdictOf } from './verdict'

test.each([
  ['100', '105', 'fair'],
  ['100', '95', 'fair'],
  ['1', '1.05', 'fair'],
  ['2', '1.9', 'fair'],
  ['100', '105.00001', 'win'],
  ['100', '94.99999', 'lose'],
  ['0.025', '0.003', 'lose'],
])('%s for %s is %s', (give, get, verdict) => expect(verdictOf(parseValue(give), parseValue(get))).toBe(verdict))

test('agrees with exact arithmetic at the edges of the band, up to the largest side', () => {
  const edge = fc.constantFrom(0.95, 1, 1.05)
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 81 * MAX_UNITS }), edge, fc.integer({ min: -2, max: 2 }), (give, ratio, nudge) => {
      const get = Math.max(0, Math.round(give * ratio) + nudge)
      const gain = 100n * (BigInt(get) - BigInt(give))
      const band = 5n * BigInt(Math.max(give, 1))
      expect(verdictOf(give, get)).toBe(gain > band ? 'win' : gain < -band ? 'lose' : 'fair')
    })
  )
})
