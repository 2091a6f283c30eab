import type { Catalogue } from '../../catalogue/item'
import { wordsOf } from '../../catalogue/names'
import { formWordAt } from '../../search/formWords'
import { cleanText } from './cleanText'
import { inContext } from './context'
import { raiseDoubts, withUnnamed } from './doubts'
import { knownNamesOf } from './knownNames'
import { settleLooseModifiers } from './looseModifiers'
import { withMentions } from './mentions'
import { shapingParts, type Part, type Token } from './parts'
import { tokenize } from './tokens'

/** The cleaned text, and its tokens. */
export const readTokens = (typed: string, catalogue: Catalogue): { text: string; tokens: Token[] } => {
  const names = knownNamesOf(catalogue)
  const isOnlyEmoji = (name: string): boolean => typed.toLowerCase().split(name.toLowerCase()).length === 2
  const text = cleanText(
    typed,
    (name) => formWordAt(wordsOf(name), 0) !== null || (names.byPhrase.has(wordsOf(name).join(' ')) && isOnlyEmoji(name))
  )
  return { text, tokens: inContext(tokenize(text, names), names) }
}

/** The items that the tokens name, among the words and marks that say whose they are. */
export const readParts = (tokens: Token[], text: string, catalogue: Catalogue): Part[] => {
  const parts = withUnnamed(settleLooseModifiers(withMentions(tokens, catalogue)))
  raiseDoubts(shapingParts(parts), text)
  return parts
}
