import model from '../../../data/textModel.json' with { type: 'json' }
import { findAddress } from './addresses'
import type { UnsafeText } from './kinds'
import { findListedWords } from './listedWords'
import { judge, REFUSED_FROM, SURE_FROM } from './model'
import { findPhoneNumber } from './phoneNumbers'
import { plainTextOf } from './plainText'
import { wordsOf } from './words'

/** The exact rules first, then the model, which refuses from a given score. */
export const findUnsafeFrom = (leastScore: number, text: string): UnsafeText | null => {
  const { plain, typedAt } = plainTextOf(text)
  const contact = findAddress(plain) ?? findPhoneNumber(plain)
  if (contact) return { kind: 'contact', words: typedAt(contact) }

  const words = wordsOf(plain)
  const [listed, worst] = [findListedWords(words), judge(words, model)]
  const judged = worst && worst.score >= leastScore ? worst : null
  // Swearing opens no case, so it must not hide a kind that does.
  const found = listed?.kind === 'swearing' && judged?.kind !== 'abuse' ? (judged ?? listed) : (listed ?? judged)
  return found && { kind: found.kind, words: typedAt(found) }
}

/** Something in a text that a child should not be asked, told or led to. Null lets it through. */
export const findUnsafeText = (text: string): UnsafeText | null => findUnsafeFrom(REFUSED_FROM, text)

/** As `findUnsafeText`, without the close calls, which should not be held against their writer. */
export const findSurelyUnsafeText = (text: string): UnsafeText | null => findUnsafeFrom(SURE_FROM, text)
