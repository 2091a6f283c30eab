import { lineTextOf, readTypedTrade } from '../index'
import { aCatalogue, anItem } from './items'

const pets = `Frost Dragon|Frost Fury|Shadow Dragon|Bat Dragon|Owl|Snow Owl|Crow|Parrot|Turtle|Cow|Giraffe|Evil Unicorn|Unicorn|Ox|Fox
Balloon Unicorn|Kangaroo|Dragon|Dragonfly|Strawberry Shortcake Bat Dragon|African Wild Dog|Mr Whiskerpips|Tió De Nadal|2D Kitty
Bird of Paradise|Bluebottle Fly|T-Rex|Husky|Golden Penguin|Golden Rat|Dango Penguins|Hedgehog|Goat`
const others = `Ride-A-Pet Potion|Fly-A-Pet Potion|Horse and Carriage|Sun & Moon Earrings|Candy Cane|Candy Cane (Pet Wear)|Hat
Neon Black Scooter|Adopt Me Snowboard 2|2022 Birthday Cake|Three Egg Basket|Tea for Two Set|Safari Egg|Add`
export const catalogue = aCatalogue(
  ...pets.split(/[|\n]/).map((name) => anItem(name, 100)),
  anItem('Bat', 0.1),
  ...others.split(/[|\n]/).map((name) => anItem(name, { NP: 1 }, { category: 'other' }))
)

export const show = (entry) => (entry.kind === 'line' ? lineTextOf(entry.line, catalogue) : `${entry.reason}?${entry.text}`)
export const read = (text) => {
  const trade = readTypedTrade(text, catalogue)
  return typeof trade === 'string' ? trade : `${trade.give.map(show).join(', ')} > ${trade.get.map(show).join(', ')}`
}
