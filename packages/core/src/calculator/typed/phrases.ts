import type { Catalogue, Item } from '../../catalogue/item'
import { nameKeyOf } from '../../catalogue/names'
import { nameIndexOf } from '../../search/catalogueSearch'
import { FIT, matchWords, type Matches } from '../../search/matching'
import { WELL_KNOWN } from '../../search/nicknames'
import type { Mention, Token, TokenOf } from './parts'

/** No name is longer, so longer runs of words are not looked up. */
const MAX_PHRASE_WORDS = 10

export const matchesOf = ({ keys }: { keys: string[] }, catalogue: Catalogue, forgiving = true): Matches<Item> =>
  matchWords(nameIndexOf(catalogue), keys.length <= MAX_PHRASE_WORDS ? keys : [], forgiving)

export const mentionOf = (tokens: Token[], items: Item[] = [], plural = false): Mention => ({
  type: 'mention',
  keys: tokens.flatMap((token) => token.keys),
  start: tokens[0]!.start,
  end: tokens.at(-1)!.end,
  bracketed: tokens[0]!.bracketed,
  tokens,
  items,
  plural,
  modifiers: [],
  doubtful: [],
  isUnsure: false,
})

const mentionOfName = (token: TokenOf<'name'>): Mention => mentionOf([token], token.items, token.plural)

/** "owl crow" is two pets, but "giraffe hat" may be one item that the catalogue lacks. */
const standsAlone = (token: Token): token is TokenOf<'name'> =>
  token.type === 'name' && (token.keys.length > 1 || WELL_KNOWN.has(nameKeyOf(token.items[0]!.name)))

/** The one item whose whole name these words are, in another order or spacing. */
const itemNamedBy = (keys: string[], catalogue: Catalogue): Item | null => {
  const { items, fit, tied } = matchesOf({ keys }, catalogue, false)
  return fit <= FIT.allWords && !tied ? items[0]! : null
}

/** Reads a run of words that nothing separates as one item or, where that is clear, as several. */
export const phrasesOf = (run: Token[], catalogue: Catalogue): Mention[] => {
  const [first] = run
  if (first?.type === 'vague') return [mentionOf(run)]
  if (run.length === 1 && first?.type === 'name') return [mentionOfName(first)]
  const keys = run.flatMap((token) => token.keys)
  const item = itemNamedBy(keys, catalogue)
  if (item) return [mentionOf(run, [item], keys.at(-1)!.endsWith('s') && !/s\b/i.test(item.name))]
  return run.every(standsAlone) ? run.map(mentionOfName) : [mentionOf(run)]
}
