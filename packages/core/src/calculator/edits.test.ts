import { expect, test } from 'vitest'
import { lineOf, moveLine, replaceLine, withoutLine } from '../index'

const [owl, neonOwl, crow] = [lineOf('owl', 'FR', 2), lineOf('owl', 'NFR', 7), lineOf('crow')]

test('a changed line keeps its slot', () => {
  expect(replaceLine([owl, crow], 0, lineOf('owl', 'M', 3))).toEqual([lineOf('owl', 'M', 3), crow])
})

test('editing a slot never changes another, even its twin', () => {
  const twins = replaceLine([owl, neonOwl], 0, lineOf('owl', 'NFR', 2))
  expect(replaceLine(twins, 0, owl)).toEqual([owl, neonOwl])
  expect(withoutLine(twins, 0)).toEqual([neonOwl])
})

test('a line moves across whole, or not at all', () => {
  expect(moveLine({ give: [owl, crow], get: [owl] }, 'give', 0)).toEqual({ give: [crow], get: [lineOf('owl', 'FR', 4)] })
  const full = [...'abcdefghi'].map((id) => lineOf(id))
  expect(moveLine({ give: full, get: [owl] }, 'get', 0)).toBe('sideFull')
})
