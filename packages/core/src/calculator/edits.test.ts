import { expect, test } from 'vitest'
import { lineOf, moveLine, replaceLine } from '../index'

const [owl, neonOwl, crow] = [lineOf('owl', 'FR', 2), lineOf('owl', 'NFR', 7), lineOf('crow')]

test('a changed line keeps its slot', () => {
  expect(replaceLine([owl, crow], owl, lineOf('owl', 'M', 3))).toEqual([lineOf('owl', 'M', 3), crow])
})

test('a line that becomes the twin of another stacks on it, up to 9', () => {
  expect(replaceLine([owl, crow, neonOwl], owl, lineOf('owl', 'NFR', 2))).toEqual([crow, lineOf('owl', 'NFR', 9)])
  expect(replaceLine([owl, neonOwl], owl, lineOf('owl', 'NFR', 3))).toBe('stackFull')
})

test('a line moves across whole, or not at all', () => {
  expect(moveLine({ give: [owl, crow], get: [owl] }, 'give', owl)).toEqual({ give: [crow], get: [lineOf('owl', 'FR', 4)] })
  const full = [...'abcdefghi'].map((id) => lineOf(id))
  expect(moveLine({ give: full, get: [owl] }, 'get', owl)).toBe('sideFull')
})
