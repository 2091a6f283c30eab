import fc from 'fast-check'
import { expect, test } from 'vitest'
import { catalogue, read, show } from '../../testing/typed'
import { lineOf } from '../../trades/lines'
import { changesFor, lineTextOf, readTypedList, readTypedTrade, tradeLinkOf } from '../index'

const TRADE = 'me: fr owl, 5 ride pots\nthem: crow'

test.each([
  ['the last one is sold', ['no FR Owl', 'no 5x Ride-A-Pet Potion']],
  ['backwards should i accept', ['no FR Owl', 'no 5x Ride-A-Pet Potion']],
  ['remove the owl', ['no FR Owl', 'no 5x Ride-A-Pet Potion']],
  ['theirs is neon', ['NFR Owl', 'no 5x Ride-A-Pet Potion', 'N Crow']],
  ['mine has no potions', ['NP Owl', 'no 5x Ride-A-Pet Potion']],
  ['he talked me up to 7', ['7x FR Owl', '7x Ride-A-Pet Potion', '7x NP Crow']],
])('%j is quoted in one question, which offers what it could mean', (words, answers) => {
  const trade = readTypedTrade(`${TRADE}\n${words}`, catalogue)
  expect(trade.get.map(show)).toEqual(['NP Crow', `unread?${words}`])
  const changes = changesFor(trade, trade.get[1].clue, catalogue)
  expect(changes.map(({ from, to }) => (to ? '' : 'no ') + lineTextOf(to ?? from, catalogue))).toEqual(answers)
})

test('a large trade is offered changes only to the item that the words are about', () => {
  const trade = readTypedTrade('owl, cow, turtle for crow, parrot, goat (borrowed)', catalogue)
  expect(changesFor(trade, trade.get.at(-1).clue, catalogue)).toEqual([{ side: 'get', index: 2, from: lineOf('goat'), to: null }])
})

test('a word that is in no list raises a question when it is set apart or said of an item, whatever talk surrounds it', () => {
  const oneOf = (choices) => fc.constantFrom(...choices.split('|'))
  const change = oneOf('(W)|it is W|mine W|he W|they W it|the owl is W|i W that|both W|W the crow|i W one')
  const [before, after] = [oneOf('|wait |i think |help |edit: '), oneOf('| lol| is it fair| thoughts?| should i accept')]
  fc.assert(
    fc.property(fc.stringMatching(/^zq[a-z]{3,6}$/), change, before, after, (word, said, opening, closing) => {
      expect(read(`${TRADE}\n${opening}${said.replace('W', word)}${closing}`)).toContain(word)
    }),
    { numRuns: 400 }
  )
})

test('words beside a link, and in a list, are asked about too', () => {
  const link = tradeLinkOf({ give: [lineOf('owl')], get: [lineOf('crow'), lineOf('cow')] })
  expect(read(`${link} he removed one`)).toBe('NP Owl > NP Crow, NP Cow, unread?he removed one')
  expect(readTypedList('🍀 owl\n🍀 cow (sold)', catalogue).map(show)).toEqual(['NP Owl', 'NP Cow', 'unread?🍀 cow (sold)'])
})

test.each([
  ['nfe cow for owl', ['NFR Cow']],
  ['nfr cow (not neon) for owl', ['FR Cow', 'NFR Cow']],
])('%j offers the form that was meant', (text, options) => {
  expect(readTypedTrade(text, catalogue).give[0].options.map((line) => lineTextOf(line, catalogue))).toEqual(options)
})
