import type { Catalogue } from '../../catalogue/item'
import { SIDES, type Side, type TradeSides } from '../../trades/lines'
import { itemsKeyOf } from '../../trades/offers'
import { formOf } from '../../values/forms'
import { decodeTrade, MAX_CODE_LENGTH, type DecodedTrade } from '../share/tradeCode'
import { lineTextOf, TRADE_LINK } from '../share/tradeText'
import { layoutOf, namesItems, type Layout } from './deals'
import { question, typedLinesOf, typedSidesOf, type QuestionEntry, type TypedEntry, type TypedTrade } from './entries'
import { entryOf, MAX_TYPED_ITEMS, withoutPrice } from './mentionEntry'
import { isOne, NEW_LINES, shapingParts, textOf, WORDING, type Mention, type Part, type Token } from './parts'
import { withProse } from './phrases'
import { placeMentions } from './placing'
import { readParts, readTokens } from './readParts'
import { withLongerName } from './shortNames'
import { unreadIn } from './unread'
import { weakPivotIn } from './weakPivots'

/** A trade's link does not count towards it, so that any shared text can be pasted whole. Give the field no `maxLength`. */
const MAX_TYPED_LENGTH = 2000

/** Each unknown name costs a search, so a text with far more names than a trade holds is refused before any. */
const MAX_NAMES = 4 * MAX_TYPED_ITEMS

export type TypedRefusal = 'tooLong' | 'tooManyItems' | 'nothingFound' | 'damagedLink'

const bySide = (entriesOf: (side: Side) => TypedEntry[]): TypedTrade => ({ give: entriesOf('give'), get: entriesOf('get') })

/** A trade's lines, and the questions that are about no one line. */
interface Written {
  trade: TypedTrade
  questions: QuestionEntry[]
}

/** The parts and their layout. Where no word sets two lists against each other, a slash, a new line or the like may. */
const laidOut = (tokens: Token[], text: string, catalogue: Catalogue, mayPart = true): [Part[], Layout] => {
  const parts = readParts(withProse(tokens, catalogue), text, catalogue)
  const layout = layoutOf(shapingParts(parts))
  const pivot = mayPart && !layout.deals.some((deal) => deal.some(namesItems)) && weakPivotIn(tokens)
  if (!pivot) return [parts, layout]
  const parting: Token[] = [...(isOne(pivot, NEW_LINES) ? [pivot] : []), { ...pivot, type: 'pivot' }]
  const parted = tokens.flatMap((token) => (token === pivot ? parting : token))
  return laidOut(parted, text, catalogue, false)
}

const readText = (typed: string, catalogue: Catalogue): Written | TypedRefusal => {
  if (typed.length > MAX_TYPED_LENGTH) return 'tooLong'
  const { text, tokens } = readTokens(typed, catalogue)
  if (
    tokens.filter((token, at) => token.type === 'name' || (isOne(token, WORDING) && !isOne(tokens[at - 1], WORDING))).length >
    MAX_NAMES
  )
    return 'tooManyItems'

  const [parts, layout] = laidOut(tokens, text, catalogue)
  const { placed, isUnsure, others, ...reading } = placeMentions(layout, text)
  const entryFor = (mention: Mention, isStray?: boolean): TypedEntry =>
    entryOf(withoutPrice(mention), text, catalogue, isStray ? 'whichSide' : undefined)
  const sided = (entries: TypedEntry[]): TypedTrade => bySide((side) => entries.filter((_, at) => placed[at]!.side === side))

  const entries = placed.map(({ mention, isStray }) => entryFor(mention, isStray))
  const [give, get] = SIDES.map((side) => typedLinesOf(sided(entries)[side]))
  if (Math.max(give!.length, get!.length) > MAX_TYPED_ITEMS) return 'tooManyItems'
  const checked = placed.map(({ mention, isStray }, at) => {
    const widened = withLongerName(mention, catalogue, { give: give!, get: get! })
    return widened === mention ? entries[at]! : entryFor(widened, isStray)
  })
  const questions = [
    ...others.map((words) => question('otherTrade', textOf(text, words))),
    ...(isUnsure ? [question('whichWay', '')] : []),
    ...unreadIn(parts, reading, text),
  ]
  return { trade: sided(checked), questions }
}

const readLink = ({ sides, missing }: DecodedTrade, catalogue: Catalogue): TypedTrade =>
  bySide((side) => [
    ...sides[side].map((line): TypedEntry => ({ kind: 'line', text: lineTextOf(line, catalogue), line })),
    ...missing
      .filter((lacking) => lacking.side === side)
      .map(({ line }) => question('unknown', lineTextOf(line, catalogue), { form: formOf(line), qty: line.qty })),
  ])

/** Whether words beside a link spell out a trade other than its own. A caption that only names its items does not. */
const isOtherTrade = (written: TradeSides, linked: TradeSides): boolean => {
  const ids = [...linked.give, ...linked.get].map(({ itemId }) => itemId)
  const isCaption = [...written.give, ...written.get].every(
    (line) => ids.includes(line.itemId) && formOf(line) === 'NP' && line.qty === 1
  )
  return (
    !isCaption &&
    SIDES.every((side) => written[side].length > 0) &&
    SIDES.some((side) => itemsKeyOf(written[side]) !== itemsKeyOf(linked[side]))
  )
}

const withQuestions = ({ trade, questions }: Written): TypedTrade | TypedRefusal => {
  if (SIDES.every((side) => trade[side].length === 0)) return 'nothingFound'
  const { give, get } = bySide((side) => (trade[side].length > 0 ? trade[side] : [question('noSides', '')]))
  return { give, get: [...get, ...questions] }
}

/**
 * Reads a trade as traders write it, a shared text or a link, or returns why not.
 * Whatever is not certain comes back as a question: see `answerEntry` and `typedSidesOf`.
 */
export const readTypedTrade = (typed: string, catalogue: Catalogue): TypedTrade | TypedRefusal => {
  if (typed.length > 2 * MAX_TYPED_LENGTH + MAX_CODE_LENGTH) return 'tooLong'
  const everyLink = new RegExp(TRADE_LINK.source, 'gi')
  const [link, ...moreLinks] = typed.matchAll(everyLink)
  const words = typed.replace(everyLink, '')
  const written = readText(words, catalogue)
  if (!link) return typeof written === 'string' ? written : withQuestions(written)

  const decoded = decodeTrade(link[1]!, catalogue)
  if (!decoded) return 'damagedLink'
  const others = moreLinks.filter(([, code]) => code !== link[1]).map(([whole]) => whole)
  const isRead = typeof written !== 'string'
  if (isRead && isOtherTrade(typedSidesOf(written.trade), decoded.sides)) others.push(words.trim())
  const unread = isRead ? written.questions.filter(({ reason }) => reason === 'unread') : []
  return withQuestions({
    trade: readLink(decoded, catalogue),
    questions: [...others.map((text) => question('otherTrade', text)), ...unread],
  })
}
