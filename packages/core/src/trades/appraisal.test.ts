import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../testing/items'
import { appraise } from './appraisal'
import { addLine, lineOf } from './lines'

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

test('stacks the same item and form to nine, in nine slots', () => {
  expect(addLine([lineOf('owl', 'FR', 8)], lineOf('owl', 'FR'))).toEqual([lineOf('owl', 'FR', 9)])
  expect(addLine([lineOf('owl', 'FR', 9)], lineOf('owl', 'FR'))).toBe('stackFull')
  const full = Array.from({ length: 9 }, (_, index) => lineOf(`pet-${index}`))
  expect(addLine(full, lineOf('owl'))).toBe('sideFull')
  expect(addLine(full, lineOf('pet-0'))).toHaveLength(9)
})
