import { wordsOf } from '@pet-trade/core'

/** Mid-saturated colours, which show on both light and dark tiles, with the words of a name that choose them. */
const ACCENT_WORDS = {
  '#e2605f': 'red scarlet vermilion lava magma volcanic apple cherry peppermint',
  '#b5507c': 'vampire dracula evil',
  '#f2853f': 'orange bat fire flaming blazing burning scorching wildfire ember pumpkin ginger',
  '#f4ab82': 'peach clementine amber tan sunrise desert',
  '#ebbd3c': 'gold golden gilded yellow honey pineapple lunar',
  '#a5ce58': 'zombie undead toxic slime glormy',
  '#55b87a': 'green emerald jungle garden clover kelp sprout woodland christmas',
  '#43bdb2': 'aurora seafoam sea ocean water phantom',
  '#74cdf0': 'frost frostbite frozen ice icy glacier arctic subzero winter',
  '#5590e6': 'blue sapphire',
  '#8c8ff0': 'diamond crystal prism prismatic space nebula moon',
  '#ae79dd': 'purple violet lavender orchid fairy royal dusk',
  '#f187b5': 'pink strawberry rose rosy sakura blossom candy candyfloss cupid heart sugar dragonfruit',
  '#ab7a55': 'brown chocolate choco gingerbread pudding ancient fossil',
  '#b4c0d0': 'white albino snow snowy silver silverback metal ghost vanilla',
  '#65598f': 'shadow black dark midnight nightmare grim',
}

const ACCENTS = Object.keys(ACCENT_WORDS)
const ACCENT_BY_WORD = new Map(
  Object.entries(ACCENT_WORDS).flatMap(([accent, words]) => words.split(' ').map((word) => [word, accent]))
)

const hashOf = (text: string): number => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0)

/** The colour of a name's first colour or theme word. Any other name gets a colour that never changes. */
export const accentOf = (name: string): string => {
  const words = wordsOf(name)
  return words.map((word) => ACCENT_BY_WORD.get(word)).find(Boolean) ?? ACCENTS[hashOf(words.join('')) % ACCENTS.length]!
}
