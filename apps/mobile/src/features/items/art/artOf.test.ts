import { decodeCatalogue } from '@pet-trade/core'
import starter from '@pet-trade/core/data/starter.json'
import { artOf } from './artOf'
import SPECIES from './words/species.json'
import THEMES from './words/themes.json'
import THINGS from './words/things.json'
import TINTS from './words/tints.json'
import VEHICLES from './words/vehicles.json'

jest.unmock('@pet-trade/core/data/starter.json')

const emojiOf = (item) => {
  const { picture, emblem = '' } = artOf(item)
  return picture.split('#')[0] + emblem
}

test.each([
  ['Bat Dragon', 'pet', '🐉🦇'],
  ['frost  DRAGON', 'pet', '🐉❄️'],
  ['Dragonfruit Fox', 'pet', '🦊'],
  ['Komodo Dragon', 'pet', '🦎'],
  ['Red Dutch Guinea Pig', 'pet', '🐹'],
  ['Candicorn', 'pet', '🦄🍬'],
  ['Shetland Pony Light Brown', 'pet', '🐴'],
  ['TIÓ DE NADAL', 'pet', '🪵'],
  ['Pumpkin Friend', 'pet', '🎃'],
  ['Black Kite', 'pet', '🦅'],
  ['Crocodile Egg', 'other', '🥚🐊'],
  ['Egg Stroller', 'other', '🛒🥚'],
  ['Fly-A-Pet Potion (Forever)', 'food', '🧪🪽'],
  ['Bunny Carriage', 'vehicle', '🎠🐰'],
  ['Unicorn Plush', 'toy', '🧸🦄'],
  ['Dragon', 'vehicle', '🚗🐉'],
  ['constructor', 'pet', '🐾'],
  ['', 'other', '✨'],
])('"%s" (%s) is drawn as %s', (name, category, emoji) => expect(emojiOf({ name, category })).toBe(emoji))

test.each([
  ['Dragon', 'pet', ['Bat', 'Shadow', 'Frost', 'Golden', 'Lava', 'Strawberry Shortcake Bat', 'Chocolate Chip Bat', 'Fairy Bat']],
  ['Egg', 'other', ['Safari', 'Jungle', 'Farm', 'Aussie', 'Fossil', 'Ocean', 'Mythic', 'Danger', 'Golden', 'Diamond']],
  ['Potion', 'food', ['Fly-A-Pet', 'Ride-A-Pet']],
])('each well-known %s has a tint and an emblem of its own', (subject, category, kinds) => {
  const arts = kinds.map((kind) => artOf({ name: `${kind} ${subject}`, category }))
  for (const part of ['picture', 'emblem']) expect(new Set(arts.map((art) => art[part])).size).toBe(kinds.length)
})

test('a kind decides over the name', () => {
  expect(emojiOf({ name: 'Cozy Cactus Friend', category: 'other', kind: 'sticker' })).toBe('🏷️🌵')
})

test('all but a few starter pets have a species', () => {
  const pets = decodeCatalogue(starter).items.filter(({ category }) => category === 'pet')
  expect(pets.filter((pet) => artOf(pet).picture === '🐾').length).toBeLessThan(pets.length / 100)
})

test.each([
  ['species', SPECIES],
  ['things', { ...THINGS, ...VEHICLES }],
  ['themes', THEMES],
  ['tints', TINTS.colors],
])('a word has one meaning among %s', (_, table) => {
  const words = Object.values(table).join(' ').split(' ')
  expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([])
})
