import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CATEGORIES, decodeCatalogue, encodeCatalogue, FORMS, MAX_UNITS, RARITIES } from '../index'
import { anItem } from '../testing/items'

const formValues = fc.dictionary(fc.constantFrom(...FORMS), fc.integer({ min: 0, max: MAX_UNITS }), { noNullPrototype: true })
const anyItem = fc.record(
  {
    id: fc.constantFrom('frost-dragon', 'owl-2', 'x'),
    name: fc.oneof(fc.constant('Frost Dragon'), fc.string({ unit: 'grapheme', minLength: 1 })),
    category: fc.constantFrom(...CATEGORIES),
    rarity: fc.constantFrom(null, ...RARITIES),
    imageUrl: fc.constantFrom(null, '/api/images/1'),
    updatedAt: fc.integer({ min: 0, max: 4e12 }),
    values: formValues,
    weekAgoValues: formValues,
    externalValues: formValues,
    estimatedForms: fc.subarray([...FORMS]),
  },
  { noNullPrototype: true }
)
const stored = (items, external) => JSON.stringify(encodeCatalogue(items, { external }))
const owl = anItem('Owl', { NP: 1.5, FR: 2 }, { externalValues: { FR: 98_765 } })

test('any catalogue comes back whole through JSON', () => {
  fc.assert(
    fc.property(fc.array(anyItem), (items) => {
      expect(decodeCatalogue(JSON.parse(stored(items, true))).items).toEqual(items)
    })
  )
})

test('without the external set, nothing of it is in the text', () => {
  expect(stored([owl], false)).toBe(stored([{ ...owl, externalValues: {} }], true))
})

test.each([null, undefined, 7, 'text', [], {}, { format: 1 }, { format: 1, columns: {} }])('refuses %j', (wire) => {
  expect(() => decodeCatalogue(wire)).toThrow(/catalogue/)
})

test('refuses a catalogue with any one digit changed', () => {
  const text = stored([owl, anItem('Crow', 3)], true)
  for (const { 0: digit, index } of text.matchAll(/\d/g)) {
    const damaged = `${text.slice(0, index)}${digit === '7' ? 8 : 7}${text.slice(index + 1)}`
    expect(() => decodeCatalogue(JSON.parse(damaged))).toThrow()
  }
})
