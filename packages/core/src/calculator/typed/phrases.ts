import type { Catalogue, Item } from '../../catalogue/item'
import { nameKeyOf } from '../../catalogue/names'
import { nameIndexOf } from '../../search/catalogueSearch'
import { FIT, matchWords, type Matches } from '../../search/matching'
import { WELL_KNOWN } from '../../search/nicknames'
import { groupBy, holds, isBreak, isOne, LABELS, MODIFIERS, WORDING } from './parts'
import type { Mention, PartType, Token, TokenOf } from './parts'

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

const BETWEEN_ITEMS: PartType[] = ['plus', 'pivot', 'arrow']

/** Whether some words, not all of them known, stand where an item would or come near an item's name. */
const mayBeItem = (run: Token[], tokens: Token[], at: number, catalogue: Catalogue): boolean => {
  const [before, after] = [tokens[at - 1], tokens[at + run.length]]
  const fit = (): number => matchesOf({ keys: run.flatMap(({ keys }) => keys) }, catalogue).fit
  const last = run.at(-1)!
  // "Rainbow cow" may be a pet that the catalogue lacks. "Remove the cow" is about one that is known.
  const isNamedAgain = last.isDefinite || tokens.some((token) => token !== last && token.keys.join() === last.keys.join())
  if (holds(run, ['name'])) return (last.type === 'name' && !isNamedAgain) || fit() < FIT.none

  const isQualified = isOne(before, MODIFIERS) && before!.keys[0] !== 'one'
  const opens = isQualified || isBreak(before) || isOne(before, ['colon', 'number', ...LABELS])
  const closes = isBreak(after) || (isOne(after, MODIFIERS) && (isQualified || isBreak(tokens[at + run.length + 1])))
  const isInPlace = isQualified || isOne(before, BETWEEN_ITEMS) || isOne(after, BETWEEN_ITEMS)
  if (opens && closes) return isInPlace || fit() < FIT.inside
  return isInPlace && last.keys[0]!.length > 4 && fit() === FIT.misspeltName
}

/** Tells unknown words that are part of a sentence from those that may name an item. Both are asked about, in different ways. */
export const withProse = (tokens: Token[], catalogue: Catalogue): Token[] => {
  let end = 0
  return groupBy(tokens, (a, b) => isOne(a, WORDING) && isOne(b, WORDING) && a.bracketed === b.bracketed).flatMap((run) => {
    end += run.length
    if (!holds(run, ['other']) || mayBeItem(run, tokens, end - run.length, catalogue)) return run
    const named = run.findLastIndex(({ type }) => type === 'name')
    return run.map((token, at): Token =>
      token.type === 'other' && (at > named || !run[named + 1]) ? { ...token, type: 'prose' } : token
    )
  })
}
