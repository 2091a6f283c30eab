import type { Catalogue, Item } from '../../catalogue/item'
import { nameKeyOf } from '../../catalogue/names'
import { nameIndexOf } from '../../search/catalogueSearch'
import { FIT, matchWords } from '../../search/matching'
import { WELL_KNOWN } from '../../search/nicknames'
import type { Token, TokenOf } from './tokens'

/** The words that stand for one item, without its form and count. */
export interface Phrase {
  tokens: Token[]
  /** The item, when the words leave no doubt. */
  item: Item | null
  plural: boolean
}

/** No name is longer, so longer runs of words are not looked up. */
export const MAX_PHRASE_WORDS = 10

const phraseOfName = (token: TokenOf<'name'>): Phrase => ({
  tokens: [token],
  item: token.items.length === 1 ? token.items[0]! : null,
  plural: token.plural,
})

/** "owl crow" is two pets, but "giraffe hat" may be one item that the catalogue lacks. */
const standsAlone = (token: Token): token is TokenOf<'name'> =>
  token.type === 'name' && (token.keys.length > 1 || WELL_KNOWN.has(nameKeyOf(token.items[0]!.name)))

/** The one item whose whole name these words are, in another order or spacing. */
const itemNamedBy = (keys: string[], catalogue: Catalogue): Item | null => {
  if (keys.length > MAX_PHRASE_WORDS) return null
  const { items, fit, tied } = matchWords(nameIndexOf(catalogue), keys, false)
  return fit <= FIT.allWords && !tied ? items[0]! : null
}

/** Reads a run of words that nothing separates as one item or, where that is clear, as several. */
export const phrasesOf = (run: Token[], catalogue: Catalogue): Phrase[] => {
  const [first] = run
  if (run.length === 1 && first?.type === 'name') return [phraseOfName(first)]
  const keys = run.flatMap((token) => token.keys)
  const item = itemNamedBy(keys, catalogue)
  if (!item && run.every(standsAlone)) return run.map(phraseOfName)
  return [{ tokens: run, item, plural: item !== null && keys.at(-1)!.endsWith('s') && !/s\b/i.test(item.name) }]
}
