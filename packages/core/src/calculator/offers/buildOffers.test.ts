import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../../testing/items'
import { addLine, applyFix, appraise, buildOffers, countOf, lineOf, verdictOf } from '../../index'
import { fairRangeOf } from '../balance'

const worth = (id, units) => anItem(id, {}, { values: { NP: units } })

/** A pile is `[units, owned, already on the side]`. */
const tradeOf = (wanted, piles) => ({
  catalogue: aCatalogue(worth('wanted', wanted), ...piles.map(([units], at) => worth(`i${at}`, units))),
  owned: piles.map(([, qty], at) => lineOf(`i${at}`, 'NP', qty)),
  sides: { give: piles.flatMap(([, , isPlaced], at) => (isPlaced ? lineOf(`i${at}`) : [])), get: [lineOf('wanted')] },
})

const built = (...args) => {
  const { sides, catalogue, owned } = tradeOf(...args)
  return buildOffers(sides, catalogue, { owned })
}

/** Every give side that fits the slots. */
const everySide = (give, [line, ...rest]) => {
  if (!line) return [give]
  const left = line.qty - countOf(give.filter(({ itemId }) => itemId === line.itemId))
  return Array.from({ length: left + 1 }, (_, qty) => addLine(give, { ...line, qty }))
    .filter(Array.isArray)
    .flatMap((next) => everySide(next, rest))
}

test('builds the cheapest, an even and the dearest Fair offer, and takes no more items for a crumb', () => {
  const { offers } = built(
    10_000,
    [9523, 9530, 6000, 4010, 10_500, 10_527, 5].map((units) => [units, 1])
  )
  expect(offers.map(({ aims, units, lines }) => [aims, units, lines.length])).toEqual([
    [['cheapest'], 9530, 1],
    [['even'], 10_010, 2],
    [['most'], 10_500, 1],
  ])
})

test('a stack runs on into further slots, and what does not fit them is no help', () => {
  expect(built(150, [[10, 40]]).offers).toMatchObject([{ aims: ['cheapest', 'even', 'most'], lines: [{ qty: 15 }] }])
  expect(built(1050, [[10, 500]])).toEqual({ offers: [], short: 190 })
  expect(built(105, Array(20).fill([10, 1]))).toEqual({ offers: [], short: 10 })
})

test('a player whose items are too dear is not short, and nobody is offered the item they give', () => {
  expect(built(100, [[500, 1]])).toEqual({ offers: [], short: 0 })
  const { sides, catalogue } = tradeOf(105, [])
  expect(buildOffers(sides, catalogue, { owned: sides.get })).toEqual({ offers: [], short: 100 })
})

test('agrees with brute force on small collections', () => {
  const units = fc.oneof(
    fc.integer({ min: 1, max: 60 }),
    fc.integer({ min: 100, max: 5000 }),
    fc.integer({ min: 900, max: 1100 })
  )
  const piles = (qty, length) =>
    fc.array(fc.tuple(units, fc.integer({ min: 1, max: qty }), fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1)), {
      ...length,
      size: 'max',
    })
  const collection = fc.oneof(piles(1, { minLength: 10, maxLength: 12 }), piles(3, { maxLength: 6 }), piles(12, { maxLength: 3 }))
  const seen = { offers: 0, short: 0, noMix: 0 }

  fc.assert(
    fc.property(collection, fc.integer({ min: 5, max: 115 }), (piles, percent) => {
      const wanted = 1 + Math.floor((piles.reduce((total, [units, qty]) => total + units * qty, 0) * percent) / 100)
      const { sides, catalogue, owned } = tradeOf(wanted, piles)
      const totalOf = (give) => appraise({ give, get: [] }, catalogue).give
      const { min, max } = fairRangeOf({ give: 0, get: wanted }, 'give')
      fc.pre(sides.give.length <= 9 && totalOf(sides.give) < min)

      const all = everySide(sides.give, owned)
      const fair = all.filter((give) => totalOf(give) > 0 && verdictOf(totalOf(give), wanted) === 'fair')
      const { offers, short } = buildOffers(sides, catalogue, { owned })
      expect(short).toBe(Math.max(min - Math.max(...all.map(totalOf)), 0))
      expect(offers.length > 0).toBe(fair.length > 0)
      seen[offers.length > 0 ? 'offers' : short > 0 ? 'short' : 'noMix']++

      for (const [name, aim] of fair.length > 0 ? Object.entries({ cheapest: min, even: wanted, most: max }) : []) {
        const rankOf = (give) => {
          const distance = Math.abs(totalOf(give) - aim)
          const added = Math.min(countOf(give) - countOf(sides.give), 19)
          return [Math.floor(distance / Math.ceil(wanted / 200)), added, distance]
        }
        const { give } = applyFix(
          sides,
          offers.find(({ aims }) => aims.includes(name))
        )
        for (const { itemId, qty } of owned)
          expect(countOf(give.filter((line) => line.itemId === itemId))).toBeLessThanOrEqual(qty)
        expect(rankOf(give)).toEqual(fair.map(rankOf).sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])[0])
      }
    }),
    { numRuns: 400 }
  )
  expect(seen.offers).toBeGreaterThan(100)
  expect(Math.min(seen.short, seen.noMix)).toBeGreaterThan(20)
})

test('finds an offer that is hidden among 500 items', () => {
  const pile = fc.tuple(
    fc.integer({ min: 0, max: 700 }).map((size) => Math.round(10 ** (size / 100))),
    fc.constantFrom(1, 1, 1, 2, 30)
  )
  const hidden = fc.uniqueArray(fc.nat(499), { minLength: 1, maxLength: 9 })
  fc.assert(
    fc.property(fc.array(pile, { minLength: 500, maxLength: 500 }), hidden, (piles, places) => {
      const wanted = places.reduce((total, at) => total + piles[at][0] * Math.min(piles[at][1], 9), 0)
      const { sides, catalogue, owned } = tradeOf(wanted, piles)
      const { offers } = buildOffers(sides, catalogue, { owned })
      expect(Math.abs(offers.find(({ aims }) => aims.includes('even')).units / wanted - 1)).toBeLessThanOrEqual(0.005)
      expect(offers.map(({ units }) => units)).toEqual(offers.map(({ units }) => units).sort((a, b) => a - b))
      for (const offer of offers) expect(appraise(applyFix(sides, offer), catalogue).verdict).toBe('fair')
    }),
    { numRuns: 40 }
  )
})
