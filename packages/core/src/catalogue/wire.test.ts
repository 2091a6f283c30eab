import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CATEGORIES, decodeCatalogue, DEMANDS, encodeCatalogue, FORMS, ITEM_KINDS, MAX_UNITS, RARITIES } from '../index'
import { anItem } from '../testing/items'

const formValues = fc.dictionary(fc.constantFrom(...FORMS), fc.integer({ min: 0, max: MAX_UNITS }), { noNullPrototype: true })
const anyItem = fc.record(
  {
    id: fc.constantFrom('frost-dragon', 'owl-2', 'x'),
    name: fc.oneof(fc.constant('Frost Dragon'), fc.string({ unit: 'grapheme', minLength: 1 })),
    category: fc.constantFrom(...CATEGORIES),
    rarity: fc.constantFrom(null, ...RARITIES),
    kind: fc.constantFrom(null, ...ITEM_KINDS),
    demand: fc.constantFrom(null, ...DEMANDS),
    isRetired: fc.boolean(),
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
    fc.property(fc.uniqueArray(anyItem, { selector: ({ id }) => id }), (items) => {
      const catalogue = decodeCatalogue(JSON.parse(stored(items, true)))
      expect([...catalogue.byId.values()]).toEqual(items)
      expect(catalogue.items).toEqual(items.filter(({ isRetired }) => !isRetired))
    })
  )
})

test('a catalogue that the first release saved still opens', () => {
  const saved =
    '{"format":1,"checksum":2045532281,"columns":{"names":["Owl"],"ids":[""],"images":[""],"categories":[0],"rarities":[4],"updatedAt":[1798761600000],"estimatedForms":[0],"values":{"masks":[9],"steps":[150000,50000]},"weekAgoValues":{"masks":[0],"steps":[]},"externalValues":{"masks":[8],"steps":[98765]}}}'
  expect(decodeCatalogue(JSON.parse(saved)).items).toEqual([owl])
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
