import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { aCatalogue, anItem } from '../testing/items'
import { byValue, createSearch, searchOf } from './index'

const items = `Frost Fury|Frostbite Bear|Frog|Frost Unicorn|Frost Dragon|Shadow Dragon Ducky|Shadow Dragon|Dragon|Bat|Bat Dragon
Strawberry Shortcake Bat Dragon Backpack|Strawberry Shortcake Bat Dragon|African Wild Dog|Snow Owl|Owlbear|Owl|Sea Turtle|Turtle
Tió De Nadal|Mr Whiskerpips|Evil Unicorn|Unicorn|Tree Kangaroo|Kangaroo|Neon Black Scooter|Black Panther|Bluebottle Fly|T-Rex
Monstera Plant Pot|Fly-A-Pet Potion|Ride A Pet Potion Forever|Heart Potion|Hedgehog|Husky|Wolf|Witch’s Hat|Golden Chow-Chow
Elephant|Age-Up Potion|Tiny XP Potion`
  .split(/[|\n]/)
  .map((name) => ({ id: name, name }))

describe.each([
  ['given', items],
  ['reverse', items.toReversed()],
])('in %s order', (_, ordered) => {
  const search = createSearch(ordered)

  test.each([
    ['frost', 'Frost Dragon', null],
    ['fr', 'Frost Dragon', null],
    ['dragon fr', 'Frost Dragon', null],
    ['dragon frost', 'Frost Dragon', null],
    ['frostdragon', 'Frost Dragon', null],
    ['frost dargon', 'Frost Dragon', null],
    ['frost fu', 'Frost Fury', null],
    ['shadw', 'Shadow Dragon', null],
    ['hsadow', 'Shadow Dragon', null],
    ['batdargon', 'Bat Dragon', null],
    ['bat', 'Bat', null],
    ['DRAGON', 'Dragon', null],
    ['tio de nadal', 'Tió De Nadal', null],
    ['mr. whiskerpips', 'Mr Whiskerpips', null],
    ['mr whisk', 'Mr Whiskerpips', null],
    ["witch's hat", 'Witch’s Hat', null],
    ['trex', 'T-Rex', null],
    ['hedge hog', 'Hedgehog', null],
    ['ssbd', 'Strawberry Shortcake Bat Dragon', null],
    ['awd', 'African Wild Dog', null],
    ['gcc', 'Golden Chow-Chow', null],
    ['evil uni', 'Evil Unicorn', null],
    ['kanga', 'Kangaroo', null],
    ['owls', 'Owl', null],
    ['huskies', 'Husky', null],
    ['wolves', 'Wolf', null],
    ['ride pot', 'Ride A Pet Potion Forever', null],
    ['ride pots', 'Ride A Pet Potion Forever', null],
    ['ride', 'Ride A Pet Potion Forever', null],
    ['fly pot', 'Fly-A-Pet Potion', null],
    ['Fly-A-Pet Potion', 'Fly-A-Pet Potion', null],
    ['neon black scooter', 'Neon Black Scooter', null],
    ['neon', 'Neon Black Scooter', null],
    ['neon black pan', 'Black Panther', 'N'],
    ['lumi owl', 'Owl', 'N'],
    ['reborn turtle', 'Turtle', 'N'],
    ['strawberry bd', 'Strawberry Shortcake Bat Dragon', null],
    ['sd ducky', 'Shadow Dragon Ducky', null],
    ['frost drg', 'Frost Dragon', null],
    ['shdw drgn', 'Shadow Dragon', null],
    ['elefant', 'Elephant', null],
    ['xp potion', 'Age-Up Potion', null],
    ['tiny age up pot', 'Tiny XP Potion', null],
    ['nfr owl', 'Owl', 'NFR'],
    ['owl nfr', 'Owl', 'NFR'],
    ['fr frost', 'Frost Dragon', 'FR'],
    ['frost fr', 'Frost Dragon', 'FR'],
    ['fr dragon', 'Dragon', 'FR'],
    ['mega neon turtle', 'Turtle', 'M'],
    ['fly ride shadw', 'Shadow Dragon', 'FR'],
    ['owl (no pot)', 'Owl', 'NP'],
    ['owl no po', 'Owl', null],
    ['turtle neo', 'Turtle', null],
    ['neon mr whiskerpips', 'Mr Whiskerpips', 'N'],
    ['neon bluebottle fly', 'Bluebottle Fly', 'N'],
  ])('"%s" finds %s first, in form %s', (query, name, form) => {
    const result = search(query)
    expect([result.items[0]?.name, result.form]).toEqual([name, form])
  })

  test('an empty query and a bare form return everything', () => {
    expect(search('  ')).toEqual({ items: ordered, form: null })
    expect(search('nfr')).toEqual({ items: ordered, form: 'NFR' })
    expect(search('fr ')).toEqual({ items: ordered, form: 'FR' })
  })

  test.each(['zzz', 'nfr zzz', 'constructor', 'owl '.repeat(500)])('nonsense finds nothing (%#)', (query) => {
    expect(search(query).items).toEqual([])
  })

  test('an item stays in the results at every keystroke of its name, and ends first', () => {
    for (const item of ordered) {
      for (let end = 1; end < item.name.length; end++) expect(search(item.name.slice(0, end)).items).toContain(item)
      expect(search(item.name).items[0]).toBe(item)
    }
  })
})

test('any query gives each item once at most', () => {
  const search = createSearch(items)
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.constantFrom('', 'fr ', 'neon b'), (text, start) => {
      const found = search(start + text).items
      expect(new Set(found).size).toBe(found.length)
    })
  )
})

test('a catalogue is searched most valuable first, with one index', () => {
  const catalogue = aCatalogue(anItem('Red Fox', 1), anItem('Odd Fox', {}), anItem('Flaming Fox', 3))
  expect(byValue(catalogue).map(({ name }) => name)).toEqual(['Flaming Fox', 'Red Fox', 'Odd Fox'])
  expect(searchOf(catalogue)('fox').items).toEqual(byValue(catalogue))
  expect(searchOf(catalogue)).toBe(searchOf(catalogue))
})
