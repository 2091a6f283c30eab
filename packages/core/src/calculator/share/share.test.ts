import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formFor } from '../../catalogue/item'
import { aCatalogue, anItem } from '../../testing/items'
import { lineKeyOf, lineOf } from '../../trades/lines'
import { FORMS } from '../../values/forms'
import { decodeTrade, encodeTrade, hasQuestions, readTypedTrade, tradeLinkOf, tradeTextOf, typedSidesOf } from '../index'

const pets =
  'Owl|Snow Owl|Ox|Fox|Mr Whiskerpips|Tió De Nadal|2D Kitty|Bluebottle Fly|Strawberry Shortcake Bat Dragon|Mecha R4BBIT'
const others = `Fly-A-Pet Potion|Sun & Moon Earrings|Candy Cane|Candy Cane (Pet Wear)|#1 Ribbon|Buzz Off! Skateboard|A.D.O.P.T. Lanyard
Adopt Me Snowboard 2|Neon Skates|Tea for Two, Please|Candy Flare Mega Neon Pet Paint|Witch’s Hat`
const catalogue = aCatalogue(
  anItem('Crow', 1, { id: 'XZ_A/é 🦉' }),
  ...pets.split('|').map((name) => anItem(name, 1)),
  ...others.split(/[|\n]/).map((name) => anItem(name, { NP: 1 }, { category: 'other' }))
)

const line = fc
  .tuple(fc.constantFrom(...catalogue.items), fc.constantFrom(...FORMS), fc.integer({ min: 1, max: 9 }))
  .map(([item, form, qty]) => lineOf(item.id, formFor(item, form), qty))
const side = (minLength) => fc.uniqueArray(line, { minLength, maxLength: 9, selector: lineKeyOf })
const trades = (minLength) => fc.tuple(side(minLength), side(minLength)).map(([give, get]) => ({ give, get }))
const sample = { give: [lineOf('owl', 'FR', 2)], get: [lineOf('fox', 'NFR'), lineOf('neon-skates')] }

test('a code is URL-safe and decodes to the same trade', () => {
  fc.assert(
    fc.property(trades(0), (sides) => {
      expect(encodeTrade(sides)).toMatch(/^[\w-]+$/)
      expect(decodeTrade(encodeTrade(sides), catalogue)).toEqual({ sides, missing: [] })
    })
  )
})

test('links already shared keep opening', () => {
  expect(tradeLinkOf(sample)).toMatchInlineSnapshot(`"pettrade://check/1D2owlXH1foxA1neon-skatesZ0eunyg4"`)
})

test('a code that is cut short or has a changed character is refused', () => {
  const code = encodeTrade(sample)
  for (let at = 0; at < code.length; at++) {
    expect(decodeTrade(code.slice(0, at), catalogue)).toBeNull()
    for (const char of ['', ...'a3DXZ-_%'].filter((other) => other !== code[at])) {
      expect(decodeTrade(code.slice(0, at) + char + code.slice(at + 1), catalogue)).toBeNull()
    }
  }
})

test('a code for more than the grids hold is refused', () => {
  expect(decodeTrade(encodeTrade({ give: FORMS.map((form) => lineOf('owl', form)), get: [] }), catalogue)).toBeNull()
})

test('a stack that fills several slots keeps them', () => {
  const sides = { give: [lineOf('owl', 'NP', 9), lineOf('ox'), lineOf('owl')], get: [] }
  expect(decodeTrade(encodeTrade(sides), catalogue).sides).toEqual(sides)
})

test('random text is no code', () => {
  const lookalike = fc.stringMatching(/^1[A-La-z0-9_-]*X[A-La-z0-9_-]*Z[a-z0-9]{7}$/)
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), lookalike), (text) => decodeTrade(text, catalogue) === null),
    { numRuns: 1000 }
  )
})

test('an item or form that the catalogue lacks is reported', () => {
  const sides = { give: [lineOf('owl'), lineOf('new-pet', 'FR')], get: [lineOf('neon-skates', 'M')] }
  expect(decodeTrade(encodeTrade(sides), catalogue)).toEqual({
    sides: { give: [lineOf('owl')], get: [] },
    missing: [
      { side: 'give', line: sides.give[1] },
      { side: 'get', line: sides.get[0] },
    ],
  })
  expect(readTypedTrade(tradeLinkOf(sides), catalogue).give[1]).toMatchObject({ reason: 'unknown', text: 'new-pet', form: 'FR' })
})

test('shared text reads back to the same trade, with or without its verdict and link', () => {
  const verdicts = fc.constantFrom(undefined, 'Win: you get 2 Sharks more\nfor your Owl (+12.5%)')
  fc.assert(
    fc.property(trades(1), verdicts, fc.boolean(), (sides, verdict, linked) => {
      const link = linked ? tradeLinkOf(sides, 'https://example.com/') : undefined
      const trade = readTypedTrade(tradeTextOf(sides, catalogue, { verdict, link }), catalogue)
      expect(hasQuestions(trade)).toBe(false)
      expect(typedSidesOf(trade)).toEqual(sides)
    }),
    { numRuns: 500 }
  )
})

test('text with an empty side keeps the other on its own side', () => {
  for (const sides of [
    { ...sample, give: [] },
    { ...sample, get: [] },
  ]) {
    expect(typedSidesOf(readTypedTrade(tradeTextOf(sides, catalogue), catalogue))).toEqual(sides)
  }
})

test('a pasted link is read, alone or in a message', () => {
  fc.assert(
    fc.property(trades(1), fc.constantFrom(undefined, 'http://localhost:8080'), (sides, origin) => {
      expect(typedSidesOf(readTypedTrade(`look at this (${tradeLinkOf(sides, origin)})`, catalogue))).toEqual(sides)
    })
  )
})

test('a link outweighs the words beside it, and a different trade in them is asked about', () => {
  const link = tradeLinkOf({ give: [lineOf('ox', 'FR')], get: [lineOf('fox', 'N', 2)] })
  const read = (words) => readTypedTrade(`${words} ${link}.`, catalogue)
  expect(read('my ox for his fox?')).toEqual(read(''))
  expect(typedSidesOf(read('owl for fox'))).toEqual(typedSidesOf(read('')))
  expect(read('owl for fox').get[1]).toMatchObject({ reason: 'otherTrade', text: 'owl for fox' })
  expect(read(tradeLinkOf(sample)).get.at(-1).reason).toBe('otherTrade')
})
