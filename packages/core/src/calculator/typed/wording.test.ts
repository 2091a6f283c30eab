import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { hasQuestions, lineTextOf, readTypedTrade, typedLinesOf } from '../../index'
import { catalogue } from '../../testing/typed'

// Model-written and model-labelled texts, one a line. Each stands under its reading, or under "?" if it must be asked about.
const samples = readFileSync(new URL('wording.txt', import.meta.url), 'utf8')
  .split(/^## /m)
  .flatMap((block) => {
    const [meaning, ...texts] = block.trim().split('\n')
    return texts.map((text) => ({ text: text.replaceAll('⏎', '\n').replaceAll('⇥', '\t'), meaning }))
  })

const readingOf = (text) => {
  const trade = readTypedTrade(text, catalogue)
  const listOf = (entries) => typedLinesOf(entries).map((line) => lineTextOf(line, catalogue).replace(/NP |-A-Pet Potion/, ''))
  return hasQuestions(trade) ? '?' : `${listOf(trade.give).join(', ')} > ${listOf(trade.get).join(', ')}`
}

test('traders’ wording is read rightly or asked about, and most that is clear needs no question', () => {
  const read = samples.map((sample) => ({ ...sample, reading: readingOf(sample.text) }))
  expect(read.filter(({ reading, meaning }) => reading !== '?' && reading !== meaning)).toEqual([])
  const clear = read.filter(({ meaning }) => meaning !== '?')
  expect(clear.filter(({ reading }) => reading === '?').length / clear.length).toBeLessThan(0.15)
})

test.each([
  'my owl for their crow pls <3',
  'trade 2: owl for crow',
  'i want 2 trade my owl for crow',
  'Owl - me\nCrow - them',
  'owl is mine and crow is theirs',
  'should i accept crow for owl?',
  'owl for crow W/F?',
  'owl for crow is it F?',
  'owl for crow r u ok with that',
  'owl ~~FR Cow~~ for crow',
  'MO: owl TO: crow',
  'offered a crow for my owl',
])('%j needs no question', (text) => {
  expect(readingOf(text)).toBe('Owl > Crow')
})
