import type { Catalogue } from '../../catalogue/item'
import { MAX_LINES, SIDES, type Side } from '../../trades/lines'
import { formOf } from '../../values/forms'
import { decodeTrade, MAX_CODE_LENGTH, type DecodedTrade } from '../share/tradeCode'
import { lineTextOf, TRADE_LINK, VERDICT_LINE } from '../share/tradeText'
import { fitEntries, question, type TypedEntry, type TypedTrade } from './entries'
import { knownNamesOf } from './knownNames'
import { entryOf, textOf } from './mentionEntry'
import { mentionsOf } from './mentions'
import { sectionsOf } from './sections'
import { tokenize, type Token } from './tokens'
import { splitWords } from './words'

/** A trade's link does not count towards it, so that any shared text can be pasted whole. Give the field no `maxLength`. */
const MAX_TYPED_LENGTH = 1000

export type TypedRefusal = 'tooLong' | 'tooManyItems' | 'nothingFound' | 'damagedLink'

/** Twice what both grids hold. Each unknown name costs a search, so a longer list is refused before any. */
const MAX_NAMES = 4 * MAX_LINES

const isWording = (token: Token | undefined): boolean => token?.type === 'name' || token?.type === 'other'

const countNames = (tokens: Token[]): number =>
  tokens.filter((token, at) => isWording(token) && !isWording(tokens[at - 1])).length

const bySide = (entriesOf: (side: Side) => TypedEntry[]): TypedTrade => ({ give: entriesOf('give'), get: entriesOf('get') })

const readText = (typed: string, catalogue: Catalogue): TypedTrade | TypedRefusal => {
  if (typed.length > MAX_TYPED_LENGTH) return 'tooLong'
  const text = typed.replace(VERDICT_LINE, '')
  const names = knownNamesOf(catalogue)
  const words = splitWords(text, (key) => names.words.has(key))
  const tokens = tokenize(text, words, names)
  if (countNames(tokens) > MAX_NAMES) return 'tooManyItems'

  const sections = sectionsOf(tokens)
  return bySide((side) => {
    const entries = sections
      .filter((section) => section.side === side)
      .flatMap((section) =>
        section.extra
          ? [question('extraSide', textOf(text, section.tokens))]
          : mentionsOf(section.tokens, catalogue).map((mention) => entryOf(mention, text, catalogue))
      )
    return fitEntries(entries).entries
  })
}

const readLink = ({ sides, missing }: DecodedTrade, catalogue: Catalogue): TypedTrade =>
  bySide((side) => [
    ...sides[side].map((line): TypedEntry => ({ kind: 'line', text: lineTextOf(line, catalogue), line })),
    ...missing
      .filter((lacking) => lacking.side === side)
      .map(({ line }) => question('unknown', lineTextOf(line, catalogue), { form: formOf(line), qty: line.qty })),
  ])

const askForSides = (trade: TypedTrade): TypedTrade | TypedRefusal =>
  SIDES.every((side) => trade[side].length === 0)
    ? 'nothingFound'
    : bySide((side) => (trade[side].length > 0 ? trade[side] : [question('noSides', '')]))

/**
 * Reads a trade as traders write it, a shared text or a link, or returns why not.
 * Whatever is not certain comes back as a question: see `answerEntry` and `typedSidesOf`.
 */
export const readTypedTrade = (typed: string, catalogue: Catalogue): TypedTrade | TypedRefusal => {
  if (typed.length > 2 * MAX_TYPED_LENGTH + MAX_CODE_LENGTH) return 'tooLong'
  const link = TRADE_LINK.exec(typed)
  const written = readText(typed.replace(TRADE_LINK, ''), catalogue)

  // Words that spell out a trade come before its link, because they may have been edited since.
  const spellsTrade = typeof written !== 'string' && SIDES.every((side) => written[side].some(({ kind }) => kind === 'line'))
  if (!link || spellsTrade) return typeof written === 'string' ? written : askForSides(written)
  const decoded = decodeTrade(link[1]!, catalogue)
  return decoded ? askForSides(readLink(decoded, catalogue)) : 'damagedLink'
}
