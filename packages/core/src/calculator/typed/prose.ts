import type { Catalogue } from '../../catalogue/item'
import { FIT } from '../../search/matching'
import { groupBy, holds, isBreak, isOne, LABELS, MODIFIERS, PEOPLE, WORDING } from './parts'
import type { PartType, Token } from './parts'
import { matchesOf } from './phrases'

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
  if (!opens || !closes || isOne(before, PEOPLE)) return run[0]!.keys[0]!.length > 4 && fit() === FIT.misspeltName
  return isQualified || isOne(before, BETWEEN_ITEMS) || isOne(after, BETWEEN_ITEMS) || fit() < FIT.inside
}

/** Tells unknown words that are part of a sentence from those that may name an item. Both are asked about, in different ways. */
export const withProse = (tokens: Token[], catalogue: Catalogue): Token[] => {
  let end = 0
  return groupBy(tokens, (a, b) => isOne(a, WORDING) && isOne(b, WORDING) && a.bracketed === b.bracketed).flatMap((run) => {
    end += run.length
    if (!holds(run, ['other']) || mayBeItem(run, tokens, end - run.length, catalogue)) return run
    const named = run.findLastIndex(({ type }) => type === 'name')
    return run.map((token, at): Token => (at > named ? { ...token, type: 'prose' } : token))
  })
}
