import { nameKeyOf } from '../catalogue/names'

/** The items that traders talk about, best known first, with what they call them. Value sheets spell the potions in several ways. */
const TALKED_ABOUT: [names: string, nicknames?: string][] = [
  ['Bat Dragon', 'bd'],
  ['Shadow Dragon', 'shadow|shad|sd'],
  ['Giraffe', 'giraf|girrafe|raffe'],
  ['Frost Dragon', 'frost|fd'],
  ['Owl'],
  ['Parrot'],
  ['Crow'],
  ['Evil Unicorn', 'evil|eu'],
  ['Ride-A-Pet Potion|Ride A Pet Potion Forever|Ride Potion', 'ride pot|ride potion|riding potion|r pot|rp|ride a pet potion'],
  ['Fly-A-Pet Potion|Fly A Pet Potion Forever|Fly Potion', 'fly pot|fly potion|flying potion|f pot|fp|fly a pet potion'],
  ['African Wild Dog', 'awd|wild dog'],
  ['Balloon Unicorn'],
  ['Giant Panda'],
  ['Hedgehog', 'hedge|hedgie'],
  ['Blazing Lion', 'blazing'],
  ['Diamond Butterfly'],
  ['Dalmatian', 'dalm|dal|dalmation'],
  ['Arctic Reindeer', 'arctic rein|ar'],
  ['Cow'],
  ['Turtle', 'turt'],
  ['Strawberry Shortcake Bat Dragon', 'ssbd|strawberry shortcake|strawberry bat dragon'],
  ['Chocolate Chip Bat Dragon', 'ccbd|chocolate chip|choc chip|chocolate bat dragon'],
  ['Fairy Bat Dragon', 'fbd'],
  ['Peppermint Penguin', 'peppermint'],
  ['Monkey King', 'mk'],
  ['Flamingo', 'mingo'],
  ['Kangaroo', 'kanga|roo'],
  ['Albino Monkey'],
  ['Elephant', 'ele'],
  ['Crocodile', 'croc'],
  ['Blue Dog'],
  ['Pink Cat'],
  ['Lion'],
  ['Pig'],
  ['Undead Jousting Horse', 'ujh'],
  ['Irish Water Spaniel', 'iws'],
  ['Frost Fury', 'fury|ff'],
  ['Arctic Fox'],
  ['Meerkat'],
  ['Polar Bear'],
  ['Lava Dragon'],
  ['Unicorn', 'uni'],
  ['Queen Bee', 'qb'],
  ['King Bee', 'kb'],
  ['Golden Penguin'],
  ['Ninja Monkey'],
  ['Skele-Rex'],
  ['Phoenix'],
  ['Axolotl', 'axo'],
  ['Shark'],
  ['Dodo'],
  ['T-Rex'],
  ['Cerberus', 'cerb'],
  ['Octopus', 'octo'],
  ['Snow Owl'],
  ['Kitsune'],
  ['Griffin'],
]

/** The place in that list and the nicknames of each well-known item, by its name key. */
export const WELL_KNOWN: ReadonlyMap<string, { place: number; nicknames: string[] }> = new Map(
  TALKED_ABOUT.flatMap(([names, nicknames], place) =>
    names.split('|').map((name) => [nameKeyOf(name), { place, nicknames: nicknames?.split('|') ?? [] }] as const)
  )
)

/** Short forms that stand for a word in any name: "balloon uni", "heart pot". */
export const SHORT_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    choc: 'chocolate',
    choco: 'chocolate',
    drag: 'dragon',
    kanga: 'kangaroo',
    peng: 'penguin',
    pengu: 'penguin',
    pot: 'potion',
    uni: 'unicorn',
    xmas: 'christmas',
  })
)

/** Words that the game has changed in its names. A catalogue may have either, and traders use both. */
export const RENAMED: [string, string][] = [
  ['age up', 'xp'],
  ['xp', 'age up'],
]
