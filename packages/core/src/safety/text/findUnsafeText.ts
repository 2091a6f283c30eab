import { findAddress } from './addresses'
import type { UnsafeText } from './kinds'
import { findPhoneNumber } from './phoneNumbers'
import { plainTextOf, spanOf } from './plainText'
import { HARMLESS, RULES } from './rules'
import { findSwearing } from './swearing'
import { wordLineOf } from './wordLine'

/** The first thing in a text that a child should not be asked, told or led to. Null lets it through. */
export const findUnsafeText = (text: string): UnsafeText | null => {
  const { plain, typedAt } = plainTextOf(text)
  const contact = findAddress(plain) ?? findPhoneNumber(plain)
  if (contact) return { kind: 'contact', words: typedAt(contact) }

  const { line, withoutNumbers, sourceOf } = wordLineOf(plain)
  const judged = line.replace(HARMLESS, (words) => '_'.repeat(words.length))
  for (const { kind, pattern } of RULES) {
    const span = spanOf(pattern.exec(judged))
    if (span) return { kind, words: typedAt(sourceOf(span)) }
  }
  const swearing = findSwearing(withoutNumbers)
  return swearing && { kind: 'swearing', words: typedAt(sourceOf(swearing)) }
}
