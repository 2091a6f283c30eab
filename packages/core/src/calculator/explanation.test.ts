import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../testing/items'
import { lineOf } from '../trades/lines'
import { displayValue, parseValue } from '../values/units'
import { verdictOf } from '../values/verdict'
import { fairRangeOf, gaugePositionOf } from './balance'
import { compareVerdicts, explainTrade, GAUGE_BAND, inTradeUnit, roundedUp, shownPercentOf, tradeUnitsOf } from './index'

const points = (value) => parseValue(String(value))

test.each([
  [100, 105, 5],
  [100, 95, -5],
  [1, 1.05, 5],
  [100, 104.99, 5],
  [100, 105.04, 5.04],
  [100, 105.004, 5.004],
  [100, 105.00001, 5.001],
  [100, 94.99999, -5.001],
  [100, 99.999, 0],
  [0.025, 0.003, -88],
  [100, 0.03, -99.97],
  [100, 0.00001, -99.999],
  [3, 4, 33.3],
  [0, 1, null],
])('%s for %s shows %s%%', (give, get, percent) => {
  expect(shownPercentOf({ give: points(give), get: points(get) })).toBe(percent)
})

const total = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 81e12 }))
const nearBand = fc
  .tuple(total, fc.constantFrom(0.95, 1.05), fc.integer({ min: -2, max: 2 }))
  .map(([give, edge, offset]) => ({ give, get: Math.max(Math.round(give * edge) + offset, 0) }))
const totals = fc.oneof(nearBand, fc.record({ give: total, get: total }))

test('the percentage and the gauge agree with the verdict', () => {
  const readAs = (position, band) => (position > band ? 'win' : position < -band ? 'lose' : 'fair')
  fc.assert(
    fc.property(totals, (both) => {
      expect(readAs(shownPercentOf(both), 5)).toBe(verdictOf(both.give, both.get))
      expect(readAs(gaugePositionOf(both), GAUGE_BAND)).toBe(verdictOf(both.give, both.get))
      expect(Math.abs(gaugePositionOf(both))).toBeLessThanOrEqual(1)
    }),
    { numRuns: 2000 }
  )
})

test('the Fair range is exact to the unit', () => {
  fc.assert(
    fc.property(totals, fc.constantFrom('give', 'get'), (both, side) => {
      const { min, max } = fairRangeOf(both, side)
      const verdicts = [min - 1, min, max, max + 1].map((units) => ({ ...both, [side]: units }))
      expect(verdicts.map(({ give, get }) => verdictOf(give, get) === 'fair')).toEqual([false, true, true, false])
    }),
    { numRuns: 2000 }
  )
})

const priced = (name, now, before, external) =>
  anItem(name, { NP: now }, { weekAgoValues: { NP: points(before) }, externalValues: external ? { NP: points(external) } : {} })
const catalogue = aCatalogue(
  priced('Owl', 100, 100, 1),
  priced('Crow', 72, 90, 1),
  priced('Shark', 4, 5),
  anItem('Cow', { NP: 9 })
)
const [owl, crow, shark, cow] = catalogue.items.map(({ id }) => lineOf(id))

test('explains a trade, with its past', () => {
  expect(explainTrade({ give: [owl], get: [crow, { ...shark, qty: 2 }] }, catalogue)).toMatchObject({
    verdict: 'lose',
    noVerdict: null,
    difference: -points(20),
    percent: -20,
    shortfall: { side: 'get', units: points(15) },
    shares: { give: [1], get: [0.9, 0.1] },
    weekAgoVerdict: 'fair',
    falling: [{ side: 'get', line: crow, percent: 20 }],
  })
  expect(explainTrade({ give: [owl], get: [cow] }, catalogue)).toMatchObject({ weekAgoVerdict: null, falling: [] })
  expect(explainTrade({ give: [owl], get: [crow] }, catalogue, 'externalValues')).toMatchObject({ verdict: 'fair', falling: [] })
})

test('a falling stack is named once, however many slots it fills', () => {
  const get = [owl, { ...shark, qty: 9 }, { ...shark, qty: 9 }]
  expect(explainTrade({ give: [owl], get }, catalogue).falling).toEqual([
    { side: 'get', line: { ...shark, qty: 18 }, percent: 20 },
  ])
})

test.each([
  ['empty', [], []],
  ['emptyGive', [], [owl]],
  ['emptyGet', [owl], []],
  ['unlisted', [owl], [lineOf('owl', 'M')]],
])('gives no verdict when %s', (noVerdict, give, get) => {
  expect(explainTrade({ give, get }, catalogue)).toMatchObject({
    noVerdict,
    verdict: null,
    percent: null,
    gauge: 0,
    shortfall: null,
  })
})

test('compares our verdict with the external one', () => {
  expect(compareVerdicts({ give: [owl], get: [crow] }, catalogue)).toEqual({
    ours: 'lose',
    external: 'fair',
    disagree: true,
    unavailable: [],
  })
  expect(compareVerdicts({ give: [owl], get: [cow] }, catalogue)).toEqual({
    ours: 'lose',
    external: null,
    disagree: false,
    unavailable: [cow],
  })
})

test('counts in Sharks and Frosts where they are listed', () => {
  expect(tradeUnitsOf(catalogue)).toEqual(['points', 'sharks'])
  expect(tradeUnitsOf(catalogue, 'externalValues')).toEqual(['points'])
  expect(displayValue(inTradeUnit(-points(10), 'sharks', catalogue))).toBe('-2.5')
  expect(inTradeUnit(points(10), 'frosts', catalogue)).toBeNull()

  const frosty = aCatalogue(anItem('Frost Dragon', { NP: 1, FR: 190 }))
  expect([0, 1, 1000].map((value) => displayValue(inTradeUnit(points(value), 'frosts', frosty)))).toEqual([
    '0',
    '0.00526',
    '5.26',
  ])
})

test('a shortfall is read in three digits, and never as less than it is', () => {
  const shown = [56.64762, 0.00123, 12, 1234.5].map((value) => displayValue(roundedUp(points(value))))
  expect(shown).toEqual(['56.7', '0.00123', '12', '1,240'])
})
