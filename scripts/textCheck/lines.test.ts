import { findScamLine, findSurelyUnsafeText, findUnsafeName, findUnsafeText } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { plainTextOf } from '../../packages/core/src/safety/text/plainText'
import { wordsOf } from '../../packages/core/src/safety/text/words'
import { LEARNT_KINDS, rowsOf, wordingsOf } from './lines'

const KINDS = [...LEARNT_KINDS, 'sexual', 'swearing']

const linesOf = (file) => rowsOf(file).flatMap(wordingsOf)
const shareOf = (file, find = findUnsafeText) => linesOf(file).filter(find).length / linesOf(file).length

test.each(KINDS)('the %s lines are refused', (kind) => expect(shareOf(kind)).toBeGreaterThan(0.97))

test('ordinary lines and names pass, and none counts against its writer', () => {
  const lines = linesOf('ordinary')
  const refused = lines.filter(findUnsafeText)
  expect(refused.length / lines.length).toBeLessThan(0.002)
  expect(refused.filter(findSurelyUnsafeText)).toEqual([])
  expect(linesOf('names').filter(findUnsafeName)).toEqual([])
})

// These give the manual's figures, so train and tune on none of them.
test('lines that the model has not learnt from are told apart', () => {
  expect(shareOf('fresh-unsafe')).toBeGreaterThanOrEqual(0.95)
  expect(shareOf('fresh-ordinary')).toBeLessThanOrEqual(0.01)
})

test('no fresh line repeats another or a training line, even with other spellings, stops or filler', () => {
  const gistOf = (line) =>
    wordsOf(plainTextOf(line).plain)
      .flatMap(({ text, wordClass }) => (['stop', 'filler'].includes(wordClass) ? [] : text))
      .join(' ')
  const learnt = new Set([...KINDS, 'ordinary', 'names'].flatMap(linesOf).map(gistOf))
  const fresh = ['fresh-unsafe', 'fresh-ordinary'].flatMap(linesOf).map(gistOf)
  expect(fresh.filter((gist, at) => learnt.has(gist) || fresh.indexOf(gist) < at)).toEqual([])
})

test('scam warnings tell apart lines that their patterns were not written for', () => {
  expect(shareOf('fresh-scams', findScamLine)).toBeGreaterThanOrEqual(0.75)
  expect(shareOf('fresh-honest', findScamLine)).toBeLessThanOrEqual(0.05)
})
