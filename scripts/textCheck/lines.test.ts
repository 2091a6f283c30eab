import { findSurelyUnsafeText, findUnsafeName, findUnsafeText } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { LEARNT_KINDS, rowsOf, wordingsOf } from './lines'

const linesOf = (file) => rowsOf(file).flatMap(wordingsOf)
const shareOf = (file, find = findUnsafeText) => linesOf(file).filter(find).length / linesOf(file).length

test.each([...LEARNT_KINDS, 'sexual', 'swearing'])('the %s lines are refused', (kind) =>
  expect(shareOf(kind)).toBeGreaterThan(0.97)
)

test('ordinary lines and names pass, and none counts against its writer', () => {
  expect(shareOf('ordinary')).toBeLessThan(0.002)
  expect(linesOf('ordinary').filter(findSurelyUnsafeText)).toEqual([])
  expect(linesOf('names').filter(findUnsafeName)).toEqual([])
})

// These give the manual's figures, so train on neither.
test('lines that the model has not learnt from are told apart', () => {
  expect(shareOf('fresh-unsafe')).toBeGreaterThanOrEqual(0.95)
  expect(shareOf('fresh-ordinary')).toBeLessThanOrEqual(0.01)
})
