import { describe, expect, test } from 'vitest'
import { catalogueOf } from '../catalogue/item'
import { DAY_MS } from '../time'
import { fitValues } from './fitValues'
import { reviseValues } from './reviseValues'
import { roundToEvidence } from './rounding'

const POINT = 100_000

const seeded = (state) => () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647

/** Goods are [form, item, points]. A tenth of the trades are gifts, and the rest are even to within about 10%. */
const madeUpTrades = (roll, goods, count, day = () => roll() * 30) => {
  const pick = (choices) => choices[Math.floor(roll() * choices.length)]
  const sideOf = (some) => some.map(([form, item]) => [1, form, item])
  const trades = []
  while (trades.length < count) {
    const [give, get] = [Array.from({ length: 1 + roll() * 2 }, () => pick(goods)), []]
    const share = trades.length % 10 === 0 ? roll() / 3 : 0.92 + 0.2 * roll()
    const wanted = share * give.reduce((sum, [, , points]) => sum + points, 0)
    let missing = wanted
    while (get.length < 6 && missing > wanted * 0.04) {
      const good = pick(goods.filter((other) => !give.includes(other) && other[2] <= missing && other[2] > missing / 8))
      if (!good) break
      get.push(good)
      missing -= good[2]
    }
    if (missing <= wanted * 0.04) trades.push({ at: day() * DAY_MS, give: sideOf(give), get: sideOf(get) })
  }
  return trades
}

describe('values from trades alone', () => {
  const goodsOf = (roll) => [
    ['NP', 'shark', 1],
    ...Array.from({ length: 12 }, (_, index) => ['NP', `toy ${index}`, 0.5 * 100 ** roll()]),
    ...Array.from({ length: 12 }, (_, index) => [`pet ${index}`, 0.5 * 100 ** roll()]).flatMap(([pet, points]) => [
      ['NP', pet, points],
      ['FR', pet, points * (0.8 + 0.3 * roll()) + 0.5],
      ['NFR', pet, points * (2.5 + 3 * roll()) + 1],
    ]),
  ]

  test.each([1, 2, 3])('are the true ones, although a tenth of the trades are gifts (seed %i)', (seed) => {
    const roll = seeded(seed * 7919)
    const goods = goodsOf(roll)
    const { items } = fitValues(madeUpTrades(roll, goods, 4000), { unit: 'shark' })
    const misses = goods.map(([form, item, points]) => Math.log(items.get(item).values[form] / POINT / points))
    // An error in the Shark's value is shared by all the others, and changes no verdict.
    const shared = misses.toSorted((a, b) => a - b)[misses.length >> 1]
    const errors = misses.map((miss) => Math.abs(miss - shared))
    expect(errors.sort((a, b) => a - b)[errors.length >> 1]).toBeLessThan(0.03)
    expect(errors.at(-1)).toBeLessThan(0.12)
  })

  test('follow the newest trades when a price has moved, even with one date far in the future', () => {
    const roll = seeded(42)
    const goods = goodsOf(roll)
    const earlier = madeUpTrades(roll, [...goods, ['NP', 'craze', 20]], 2000, () => roll() * 25)
    const later = madeUpTrades(roll, [...goods, ['NP', 'craze', 10]], 1000, () => 30 + roll() * 10)
    const { items } = fitValues([...earlier, ...later, { ...later[1], at: 9999 * DAY_MS }], { unit: 'shark' })
    expect(Math.abs(items.get('craze').values.NP / POINT - 10)).toBeLessThan(1)
  })

  test('give a pet the forms that nobody traded, in order, and a toy only one', () => {
    const roll = seeded(7)
    const { items } = fitValues(madeUpTrades(roll, goodsOf(roll), 500), { unit: 'shark', pets: ['shark'] })
    const { NP, R, FR, N, M } = items.get('shark').values
    expect([NP, NP < R, R < FR, FR < N, N < M]).toEqual([POINT, true, true, true, true])
    expect(Object.keys(items.get('toy 1').values)).toEqual(['NP'])
  })

  test('have the digits that their evidence supports', () => {
    expect([0, 5, 500].map((evidence) => roundToEvidence(271_828, evidence))).toEqual([250_000, 270_000, 272_000])
    expect(roundToEvidence(0.01, 0)).toBe(1)
  })
})

describe('a catalogue revised by its players', () => {
  const itemOf = ([id, FR]) => ({ id, values: { FR }, estimatedForms: id === 'crow' ? ['FR'] : [] })
  const catalogue = catalogueOf(
    Object.entries({ owl: 2000, crow: 1500, cow: 400, turtle: 200, dog: 10, new: undefined }).map(itemOf)
  )
  const sideOf = (quantities) => Object.entries(quantities).map(([item, quantity]) => [quantity, 'FR', item])
  const tradeOf = (players, give, get, at = 0) => ({ at, players, give: sideOf(give), get: sideOf(get) })
  let pairs = 0
  const byPairs = (count, ...trade) => Array.from({ length: count }, () => tradeOf([`a${++pairs}`, `b${pairs}`], ...trade))
  /** Each of the accounts with each other one, again and again, later than anyone else. */
  const byRing = (size, give, get) =>
    Array.from({ length: size * size * 5 }, (_, turn) => [`ring${turn % size}`, `ring${Math.floor(turn / size) % size}`])
      .filter(([one, other]) => one !== other)
      .map((players) => tradeOf(players, give, get, DAY_MS))
  const revised = (...trades) =>
    Object.fromEntries([...reviseValues(trades.flat(), catalogue)].map(([item, values]) => [item, values.FR]))

  test('moves the one value that the trades disagree with, and keeps the scale', () => {
    const gifts = byPairs(2, { owl: 1 }, { dog: 1 })
    const trades = [byPairs(8, { owl: 1 }, { cow: 6 }), byPairs(8, { turtle: 12 }, { owl: 1 })]
    expect(revised(...trades, gifts)).toEqual({ owl: 2400, cow: 400, turtle: 200 })
  })

  test('moves an estimate rather than a value that a moderator set', () =>
    expect(revised(byPairs(5, { owl: 1 }, { crow: 2 }))).toEqual({ owl: 2000, crow: 1000 }))

  test('prices what was not listed', () => expect(revised(byPairs(5, { new: 2, dog: 2 }, { cow: 1 })).new).toBe(190))

  test('follows the newest trades', () =>
    expect(revised(byPairs(90, { owl: 1 }, { crow: 1 }), byPairs(30, { owl: 1 }, { crow: 2 }, DAY_MS)).crow).toBe(1000))

  test.each([2, 3, 9])('is not moved by %i accounts that trade among themselves', (size) => {
    expect(revised(byRing(size, { dog: 1 }, { owl: 1 }))).toEqual({})
    const honest = [...byPairs(10, { owl: 1 }, { crow: 2 }), ...byPairs(10, { cow: 1, dog: 1 }, { turtle: 2, dog: 1 })]
    for (const [give, get] of [
      [{ dog: 1 }, { owl: 1 }],
      [{ owl: 1 }, { crow: 2, turtle: 1 }],
      [{ cow: 1 }, { owl: 1 }],
    ])
      expect(revised(honest, byRing(size, give, get))).toEqual(revised(honest))
  })
})
