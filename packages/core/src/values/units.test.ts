import fc from 'fast-check'
import { expect, test } from 'vitest'
import { displayValue, formatValue, MAX_UNITS, parseValue } from './units'

test.each([
  ['1', 100_000],
  [' 0.00425 ', 425],
  ['.5', 50_000],
  ['1,250', 125_000_000],
  ['1.2k', 120_000_000],
  ['1.5 M', 150_000_000_000],
  ['4E-05', 4],
  ['0.05000000000000004', 5000],
  ['0.6699999999999999', 67_000],
  ['10000000', MAX_UNITS],
])('reads %s', (text, units) => expect(parseValue(text)).toBe(units))

test.each([
  '',
  '.',
  'abc',
  '-1',
  '1,25',
  '0,125',
  '1.2.3',
  'NaN',
  'Infinity',
  '0x10',
  '0.000001',
  '1.234567',
  '1e-20',
  '10000000.00001',
])('refuses "%s"', (text) => expect(() => parseValue(text)).toThrow(`"${text}"`))

test('shows the digits a value needs', () => {
  expect([425, 0, 100_000, -150_000].map(formatValue)).toEqual(['0.00425', '0', '1', '-1.5'])
  expect(displayValue(123_456_712_345)).toBe('1,234,567.12345')
})

test('reads back whatever it shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_UNITS }), (units) => {
      expect([parseValue(formatValue(units)), parseValue(displayValue(units))]).toEqual([units, units])
    })
  )
})
