import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity'
import type { Span } from './kinds'

const INNOCENT_WORDS = ['booby', 'bamboo', 'booboo', 'cumin', 'fu dog', 'turdle', 'shiitake', 'shitzu', 'pussycat']

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build()
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT_WORDS],
  ...englishRecommendedTransformers,
})

export const findSwearing = (text: string): Span | null => {
  // The matcher compares each match with each innocent word, so a long text is read in pieces.
  for (const { 0: piece, index } of text.matchAll(/.{1,200}(?= |$)|.{200}/g)) {
    const [match] = matcher.getAllMatches(piece.replaceAll('_', ' '), true)
    if (match) return { start: index + match.startIndex, end: index + match.endIndex + 1 }
  }
  return null
}
