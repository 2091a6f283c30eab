import { readFileSync } from 'node:fs'
import { accentOf } from './accentOf'
import ACCENT_WORDS from './accentWords.json'
import { artOf } from './artOf'
import { DRAGONS } from './dragons'
import { glyphNameOf } from './glyphNameOf'
import { SPECIES_WORDS } from './speciesWords'
import { THING_WORDS, VEHICLE_WORDS } from './thingWords'

describe('the glyph', () => {
  it.each([
    ['Bat Dragon', 'pet', 'dragon'],
    ['Frost Fury', 'pet', 'dragon'],
    ['Dragonfruit Fox', 'pet', 'fox'],
    ['Komodo Dragon', 'pet', 'lizard'],
    ['Shetland Pony Light Brown', 'pet', 'horse'],
    ['TIÓ DE NADAL', 'pet', 'log'],
    ['Pumpkin Friend', 'pet', 'pumpkin'],
    ['Black Kite', 'pet', 'eagle'],
    ['Crocodile Egg', 'other', 'egg'],
    ['Egg Stroller', 'other', 'stroller'],
    ['Ride-A-Pet Potion (Forever)', 'other', 'potion'],
    ['Bunny Carriage', 'vehicle', 'carriage'],
    ['Unicorn Plush', 'toy', 'teddy'],
  ])('of %s (%s) is %s', (name, category, glyph) => {
    expect(glyphNameOf({ name, category })).toBe(glyph)
  })

  it.each([
    ['constructor', 'pet', 'paw'],
    ['', 'food', 'apple'],
    ['Shadow Dragon', 'toy', 'yoYo'],
    ['Shadow Dragon', 'vehicle', 'car'],
    ['Shadow Dragon', 'other', 'sparkles'],
  ])('of "%s" falls back on its category, %s', (name, category, glyph) => {
    expect(glyphNameOf({ name, category })).toBe(glyph)
  })

  it('is a species for every starter pet', () => {
    const rows = readFileSync(require.resolve('@pet-trade/core/data/starter.csv'), 'utf8').split('\n')
    const pets = rows.map((row) => row.split(',')).filter(([, category]) => category === 'pet')
    expect(pets.length).toBeGreaterThanOrEqual(300)
    expect(pets.filter(([name]) => glyphNameOf({ name, category: 'pet' }) === 'paw')).toEqual([])
  })

  it.each([
    ['species', SPECIES_WORDS],
    ['things', { ...THING_WORDS, ...VEHICLE_WORDS }],
  ])('is claimed once per word among %s', (_, table) => {
    const words = Object.values(table).join(' ').split(' ')
    expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([])
  })
})

describe('the accent', () => {
  it('tells the most traded dragons apart', () => {
    const kinds = ['Bat', 'Shadow', 'Frost', 'Golden', 'Lava', 'Strawberry Shortcake Bat', 'Chocolate Chip Bat', 'Fairy Bat']
    expect(new Set(kinds.map((kind) => accentOf(`${kind} Dragon`))).size).toBe(kinds.length)
  })

  it('follows the theme word across species', () => {
    expect(accentOf('Frost Unicorn')).toBe(accentOf('Ice Wolf'))
  })

  it('is a colour for any name, however it is typed', () => {
    expect(accentOf('mr. whiskerpips')).toBe(accentOf('Mr Whiskerpips'))
    for (const name of ['', 'constructor', '🐶', 'x'.repeat(500)]) expect(accentOf(name)).toMatch(/^#[0-9a-f]{6}$/)
  })
})

describe('artOf', () => {
  it('gives the image and a pale disc of the accent, as the same object each time', () => {
    const art = artOf({ name: 'Frost Dragon', category: 'pet' })
    expect(art.glyph).toBeDefined()
    expect([accentOf('Frost Dragon'), art.disc]).toEqual(['#74cdf0', 'rgb(211,239,250)'])
    expect(artOf({ name: 'Frost Dragon', category: 'pet' })).toBe(art)
    expect(artOf({ name: 'Frost Dragon', category: 'toy' })).not.toBe(art)
  })

  it('has a dragon in every accent colour', () => expect(Object.keys(DRAGONS)).toEqual(Object.keys(ACCENT_WORDS)))
})
