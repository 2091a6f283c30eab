import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../testing/items'
import { appraise } from './appraisal'
import { addLine, lineOf } from './lines'
import { itemsKeyOf } from './offers'

const catalogue = aCatalogue(anItem('Owl', { FR: 100, NFR: 300 }), anItem('Crow', 50))

test('adds value × quantity for the form of each line', () => {
  const appraisal = appraise({ give: [lineOf('owl', 'NFR')], get: [lineOf('owl', 'FR'), lineOf('crow', 'NP', 4)] }, catalogue)
  expect(appraisal).toEqual({ give: 30_000_000, get: 30_000_000, unlisted: [], verdict: 'fair' })
})

test('gives no verdict for an empty side or an unlisted form', () => {
  expect(appraise({ give: [lineOf('crow')], get: [] }, catalogue).verdict).toBeNull()
  const mega = lineOf('owl', 'M')
  expect(appraise({ give: [lineOf('crow')], get: [mega] }, catalogue)).toMatchObject({ verdict: null, unlisted: [mega] })
})

test('a stack runs on into the next slot, as far as the ninth', () => {
  expect(addLine([lineOf('owl', 'FR', 8)], lineOf('owl', 'FR'))).toEqual([lineOf('owl', 'FR', 9)])
  const owls = (qty) => lineOf('owl', 'FR', qty)
  expect(addLine([owls(8), lineOf('crow')], owls(15))).toEqual([owls(9), lineOf('crow'), owls(9), owls(5)])
  expect(addLine([], owls(81))).toHaveLength(9)
  expect(addLine([], owls(82))).toBe('sideFull')
  expect(itemsKeyOf([owls(9), owls(6)])).toBe(itemsKeyOf([owls(7), owls(8)]))
  expect(itemsKeyOf([owls(9), owls(6)])).not.toBe(itemsKeyOf([owls(9)]))
  const full = Array.from({ length: 9 }, (_, index) => lineOf(`pet-${index}`))
  expect(addLine(full, lineOf('owl'))).toBe('sideFull')
  expect(addLine(full, lineOf('pet-0'))).toHaveLength(9)
})
