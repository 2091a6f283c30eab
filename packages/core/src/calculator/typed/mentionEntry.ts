import { formFor, type Catalogue, type Item } from '../../catalogue/item'
import { formBeside } from '../../search/createSearch'
import { formOfMarks } from '../../search/formWords'
import { FIT } from '../../search/matching'
import { isNear } from '../../search/spelling'
import { lineOf, type TradeLine } from '../../trades/lines'
import type { Form } from '../../values/forms'
import { question, type QuestionReason, type TypedEntry } from './entries'
import { isModifier, textOf, type Mention, type Token, type TokenOf } from './parts'
import { matchesOf } from './phrases'

const MAX_OPTIONS = 5
const OFTEN_MISTYPED = ['neon', 'mega', 'ride', 'fly', 'nfr', 'mfr', 'fr']

/** A doubtful word within this many characters of an item is quoted with it. */
const NEARBY = 12

/** What the game's trade window holds on each side. */
export const MAX_TYPED_ITEMS = 18

const unique = <T>(list: T[]): T[] => [...new Set(list)]
const isPet = ({ category }: Item): boolean => category === 'pet'
const marksOf = (tokens: Token[]): string[] => tokens.flatMap((token) => (token.type === 'form' ? [token.marks] : []))
const countsOf = (tokens: Token[]): number[] => unique(tokens.flatMap((token) => (token.type === 'count' ? [token.count] : [])))

/** What is left of a form's letters once `later` ones have added to them or denied some. */
export const marksAfter = (marks: string, later: string): string =>
  [...marks, ...later].filter((letter) => !later.includes(letter.toLowerCase())).join('')

/** "No ride" beside "fr", or two whole codes. */
const contradicts = (marks: string[]): boolean =>
  marksAfter('', marks.join('')) !== marks.join('').replace(/[a-z]/g, '') ||
  new Set(marks.filter((mark) => /[FR]/.test(mark) && mark.length > 1)).size > 1

/** In a trade, "owl (120)" gives the owl's value: no trade holds that many. */
export const withoutPrice = (mention: Mention): Mention => {
  const isPrice = (token: Token): boolean =>
    token.type === 'count' && token.style === 'bare' && token.start >= mention.end && token.count > MAX_TYPED_ITEMS
  if (mention.plural || !mention.items.some(isPet)) return mention
  return {
    ...mention,
    modifiers: mention.modifiers.filter((token) => !isPrice(token)),
    doubtful: mention.doubtful.filter((token) => !isPrice(token)),
  }
}

/** The counts that the words could mean, likeliest first. */
const quantitiesOf = ({ modifiers, doubtful, plural, end }: Mention): number[] => {
  const counts = countsOf(modifiers)
  if (counts.includes(0) || (plural && counts.length === 0)) return unique([...countsOf(doubtful).filter(Boolean), 1, 2, 3, 4])
  // A plain number after a name may be a value, an age or "too". "Owl (3)" and "ride pots 15" are counts.
  const isLoose = (token: TokenOf<'count'>): boolean =>
    token.style === 'bare' && token.start >= end && !(token.bracketed && token.count < 10)
  const isShaky = !plural && modifiers.some((token) => token.type === 'count' && (token.style === 'title' || isLoose(token)))
  return unique([
    ...(counts.length === 0 ? [1] : counts),
    ...(isShaky ? [1] : []),
    ...countsOf(doubtful).map((count) => count || 2),
  ])
}

/** The forms that the words could mean, likeliest first. */
const formsOf = ({ modifiers, doubtful }: Mention): Form[] => {
  const [marks, loose] = [marksOf(modifiers), marksOf(doubtful)]
  const readings = contradicts(marks)
    ? [marksAfter('', marks.join('')), ...marks.filter((mark) => /[A-Z]/.test(mark))]
    : [marks.join('')]
  if (loose.length > 0) readings.unshift(marks.join('') + loose.join(''))
  // A lone F beside "fr owl" is no correction, as "r owl" or "no pot" would be.
  if (loose.length > 0 && loose.join('') !== 'F') readings.push(loose.join(''))
  return unique(readings.map(formOfMarks))
}

/** A line if the words have one reading, and otherwise a question that offers each. `doubt` is a reason to ask in any case. */
export const entryOf = (mention: Mention, text: string, catalogue: Catalogue, doubt?: QuestionReason): TypedEntry => {
  const { tokens, modifiers } = mention
  const source = textOf(text, [
    mention,
    ...modifiers,
    ...mention.doubtful.filter(({ start, end }) => Math.max(start - mention.end, mention.start - end) < NEARBY),
  ])
  const [forms, quantities] = [formsOf(mention), quantitiesOf(mention)]
  const [form, qty] = [formOfMarks(marksOf(modifiers).join('')), quantities[0]!]
  const ask = (reason: QuestionReason, options: TradeLine[]): TypedEntry =>
    question(reason, source, { options: options.slice(0, MAX_OPTIONS), form, qty })
  const lineFor = (item: Item): TradeLine => lineOf(item.id, formFor(item, form), qty)

  if (tokens[0]!.type === 'vague') return ask('vague', [])
  if (mention.items.length === 0) {
    const formKeys = modifiers.flatMap((token) => (token.type === 'form' ? token.keys : []))
    const { items, fit } = matchesOf(tokens.every(isModifier) ? { keys: formKeys } : mention, catalogue)
    // "Nfe cow" is a slip in the form, since no name comes near it.
    if (items.length === 0) formKeys.push(...OFTEN_MISTYPED.filter((word) => isNear(mention.keys[0]!, word)).slice(0, 1))
    const near =
      items.length > 0
        ? items.slice(0, MAX_OPTIONS)
        : unique(tokens.flatMap((token) => (token.type === 'name' ? token.items : [])))
    return ask(
      fit <= FIT.initials ? 'ambiguous' : 'unknown',
      near.map((item) => lineOf(item.id, formFor(item, formBeside(item, formKeys) ?? 'NP'), qty))
    )
  }

  const items = form === 'NP' ? mention.items : mention.items.filter(isPet)
  const [item] = items
  if (!item) return ask('notAPet', [...mention.items, ...matchesOf(mention, catalogue).items.filter(isPet)].map(lineFor))
  if (items.length > 1) return ask('ambiguous', items.map(lineFor))

  const lines = (isPet(item) ? forms : [form]).flatMap((option) => quantities.map((count) => lineOf(item.id, option, count)))
  const reason = doubt ?? (quantities.length > 1 ? 'howMany' : lines.length > 1 ? 'whichForm' : mention.isUnsure && 'maybe')
  return reason ? ask(reason, lines) : { kind: 'line', text: source, line: lines[0]! }
}
