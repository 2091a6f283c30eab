import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../../testing/items'
import { appraise } from '../../trades/appraisal'
import { lineKeyOf, lineOf } from '../../trades/lines'
import { applyFix, lineTextOf, suggestFixes } from '../index'

const other = { category: 'other' }
const catalogue = aCatalogue(
  anItem('Odd Hat', { NP: 10 }, other),
  anItem('Ride-A-Pet Potion', { NP: 5 }, other),
  anItem('Owl', { FR: 100 }, { externalValues: { FR: 100 } }),
  anItem('Crow', { FR: 90 }, { externalValues: { FR: 200 } }),
  anItem('Parrot', { FR: 63 }, { externalValues: { FR: 100 } }),
  anItem('Turtle', { FR: 30, MF: 10 }),
  anItem('Cow', { FR: 10 }),
  anItem('Mole', { NP: 3 })
)
const [owl, crow, cow] = ['owl', 'crow', 'cow'].map((id) => lineOf(id, 'FR'))
const show = ({ action, side, lines }) => `${action} ${side} ${lines.map((line) => lineTextOf(line, catalogue)).join(' + ')}`

test('potions and well-known pets come before odd items and forms', () => {
  const fixes = suggestFixes({ give: [owl], get: [crow] }, catalogue).map(show)
  expect(fixes.slice(0, 2)).toEqual(['add get Ride-A-Pet Potion', 'add get FR Cow'])
  expect(fixes.at(-1)).toBe('add get Odd Hat')
})

test('two adds close a gap that no single item does', () => {
  const few = aCatalogue(anItem('A', { NP: 1000 }), anItem('B', { NP: 100 }), anItem('C', { NP: 600 }), anItem('D', { NP: 260 }))
  expect(suggestFixes({ give: [lineOf('a')], get: [lineOf('b')] }, few).map(({ lines }) => lines)).toContainEqual([
    lineOf('c'),
    lineOf('d'),
  ])
})

test('a line can be removed or lowered', () => {
  expect(suggestFixes({ give: [owl, cow], get: [owl] }, catalogue).map(show)).toContain('remove give FR Cow')
  const sides = { give: [owl], get: [crow, { ...cow, qty: 4 }] }
  expect(applyFix(sides, suggestFixes(sides, catalogue).at(-1))).toEqual({ give: [owl], get: [crow, cow] })
})

test('the player is asked to add only what they own', () => {
  const sides = { give: [crow], get: [owl] }
  expect(suggestFixes(sides, catalogue, { owned: [lineOf('mole', 'NP', 2)] }).map(show)).toEqual(['add give 2x NP Mole'])
  expect(suggestFixes(sides, catalogue, { owned: [lineOf('mole')] })).toEqual([])
})

test('with only the give side, they are what it could fairly get', () => {
  const sides = { give: [owl], get: [] }
  const verdicts = suggestFixes(sides, catalogue).map((fix) => appraise(applyFix(sides, fix), catalogue).verdict)
  expect(verdicts).toEqual(Array(5).fill('fair'))
})

test('a full stack runs on', () => {
  const sides = { give: [owl], get: [{ ...cow, qty: 9 }] }
  expect(suggestFixes(sides, catalogue).map(show)).toContain('add get FR Cow')
})

test('a stack in several slots is lowered as one', () => {
  const sides = { give: [owl], get: Array(3).fill({ ...cow, qty: 9 }) }
  expect(suggestFixes(sides, catalogue).map(show)).toEqual(['remove get 17x FR Cow'])
})

test('the external set has fixes of its own', () => {
  expect(suggestFixes({ give: [crow], get: [owl] }, catalogue, { valueSet: 'externalValues' }).map(show)).toContain(
    'add get FR Parrot'
  )
})

test('a Fair trade, or one with a value that is not listed, has none', () => {
  for (const get of [[owl], [lineOf('owl', 'M')]]) expect(suggestFixes({ give: [owl], get }, catalogue)).toEqual([])
})

test('a fix that no longer fits changes nothing', () => {
  const [fix] = suggestFixes({ give: [owl], get: [crow] }, catalogue)
  const changed = { give: [owl], get: Array(9).fill(lineOf('ride-a-pet-potion', 'NP', 9)) }
  expect(applyFix(changed, fix)).toBe(changed)
})

test('every fix lands on Fair, fits the slots, stays within what is owned, and differs from the others', () => {
  const ids = [...'abcdefghijkl']
  const value = fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 1e9 }))
  const values = fc.array(fc.record({ NP: value, FR: value }), { minLength: ids.length, maxLength: ids.length })
  const line = fc
    .tuple(fc.constantFrom(...ids), fc.constantFrom('NP', 'FR'), fc.integer({ min: 1, max: 9 }))
    .map((parts) => lineOf(...parts))
  const side = fc.array(line, { minLength: 1, maxLength: 9 })
  const countIn = (lines, key) => lines.reduce((total, next) => total + (lineKeyOf(next) === key ? next.qty : 0), 0)
  let checked = 0

  fc.assert(
    fc.property(values, side, side, fc.uniqueArray(line, { selector: lineKeyOf }), (listed, give, get, owned) => {
      const priced = aCatalogue(...ids.map((id, at) => anItem(id, {}, { values: listed[at] })))
      const fixes = suggestFixes({ give, get }, priced, { owned })
      expect(fixes.length).toBeLessThanOrEqual(5)
      expect(new Set(fixes.map((fix) => JSON.stringify(fix))).size).toBe(fixes.length)
      for (const fix of fixes) {
        const fixed = applyFix({ give, get }, fix)
        expect(appraise(fixed, priced).verdict).toBe('fair')
        expect(fixed[fix.side].length <= 9 && fixed[fix.side].every(({ qty }) => qty >= 1 && qty <= 9)).toBe(true)
        const added = fix.side === 'give' && fix.action === 'add' ? fix.lines.map(lineKeyOf) : []
        for (const key of added) expect(countIn(fixed.give, key)).toBeLessThanOrEqual(countIn(owned, key))
        checked++
      }
    }),
    { numRuns: 1000 }
  )
  expect(checked).toBeGreaterThan(500)
})
