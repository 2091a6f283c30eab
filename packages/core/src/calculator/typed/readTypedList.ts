import type { Catalogue } from '../../catalogue/item'
import type { TypedEntry } from './entries'
import { entryOf } from './mentionEntry'
import { isMention, isOne, LABELS } from './parts'
import { readParts, readTokens } from './readParts'
import { withLongerName } from './shortNames'
import { unreadIn } from './unread'

const MAX_LIST_LENGTH = 30_000
const MAX_LIST_ENTRIES = 1000

export type ListRefusal = 'listTooLong' | 'emptyList'

/** Reads a list of what somebody owns, with the questions of `readTypedTrade`. See `withAnswer` and `typedLinesOf`. */
export const readTypedList = (typed: string, catalogue: Catalogue): TypedEntry[] | ListRefusal => {
  if (typed.length > MAX_LIST_LENGTH) return 'listTooLong'
  const { text, tokens } = readTokens(typed, catalogue)
  const parts = readParts(tokens, text, catalogue)
  const used = new Set(parts.filter(isMention))
  if (used.size === 0) return 'emptyList'
  if (used.size > MAX_LIST_ENTRIES) return 'listTooLong'

  // What follows "lf" or "for" is wanted, and may not be owned.
  let isWanted = false
  const entries = parts.flatMap((part) => {
    if (isOne(part, [...LABELS, 'pivot'])) isWanted = isOne(part, ['wants', 'pivot', 'they', 'their'])
    return isMention(part) ? entryOf(withLongerName(part, catalogue), text, catalogue, isWanted ? 'maybe' : undefined) : []
  })
  // A list has no verdict to get wrong, and is often decorated line by line.
  const words = parts.filter(({ type, keys }) => type !== 'prose' || keys.length > 0)
  return [...entries, ...unreadIn(words, { used, alone: used, isOneForOne: false }, text)]
}
