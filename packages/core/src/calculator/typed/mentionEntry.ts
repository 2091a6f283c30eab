import { formFor, type Catalogue, type Item } from '../../catalogue/item'
import { nameIndexOf } from '../../search/catalogueSearch'
import { formBeside } from '../../search/createSearch'
import { formOfMarks } from '../../search/formWords'
import { FIT, matchWords } from '../../search/matching'
import { lineOf, MAX_QUANTITY, type TradeLine } from '../../trades/lines'
import type { Form } from '../../values/forms'
import { question, type QuestionEntry, type TypedEntry } from './entries'
import type { Mention } from './mentions'
import { MAX_PHRASE_WORDS } from './phrases'
import type { Token } from './tokens'

const MAX_OPTIONS = 5

/** The stretch of text that some tokens cover, with the bracket that closes it. */
export const textOf = (text: string, tokens: Token[]): string => {
  const start = Math.min(...tokens.map((token) => token.start))
  const end = Math.max(...tokens.map((token) => token.end))
  const covered = text.slice(start, end)
  return (/[([][^)\]]*$/.test(covered) && /[)\]]/.test(text[end] ?? '') ? covered + text[end] : covered).trim()
}

const marksOf = (tokens: Token[]): string[] => tokens.flatMap((token) => (token.type === 'form' ? [token.marks] : []))

/** "No pot" beside a potion, or two whole codes. */
const contradicts = (marks: string[]): boolean =>
  /P.*[FR]|[FR].*P/.test(marks.join('')) || new Set(marks.filter((mark) => /[FR]/.test(mark) && mark.length > 1)).size > 1

/** Asks which item is meant, and offers those that the words come close to. */
const askName = (mention: Mention, source: string, form: Form, qty: number, catalogue: Catalogue): QuestionEntry => {
  const formKeys = mention.modifiers.flatMap((token) => (token.type === 'form' ? token.keys : []))
  const nameKeys = mention.tokens.flatMap((token) => token.keys)
  const keys = nameKeys.length > 0 ? nameKeys : formKeys
  const { items, fit } = matchWords(nameIndexOf(catalogue), keys.length <= MAX_PHRASE_WORDS ? keys : [])

  const namedParts = mention.tokens.flatMap((token) => (token.type === 'name' ? token.items : []))
  const optionOf = (item: Item): TradeLine => lineOf(item.id, formFor(item, formBeside(item, formKeys) ?? 'NP'), qty)
  const options = [...new Set(items.length > 0 ? items.slice(0, MAX_OPTIONS) : namedParts)].slice(0, MAX_OPTIONS).map(optionOf)
  return question(fit <= FIT.initials ? 'ambiguous' : 'unknown', source, { options, form, qty })
}

export const entryOf = (mention: Mention, text: string, catalogue: Catalogue): TypedEntry => {
  const { item, tokens, modifiers, doubtful, plural } = mention
  const source = textOf(text, [...tokens, ...modifiers, ...doubtful])
  const marks = marksOf(modifiers)
  const form = formOfMarks(marks.join(''))
  const counts = [...new Set(modifiers.flatMap((token) => (token.type === 'count' ? [token.count] : [])))]
  const qty = counts[0] || 1

  if (tokens[0]?.type === 'adds') return question('vague', source)
  if (!item) return askName(mention, source, form, Math.min(qty, MAX_QUANTITY), catalogue)

  const ask = (reason: QuestionEntry['reason'], forms: Form[], quantities = [qty]): QuestionEntry => {
    const fitting = [...new Set(quantities.map((count) => Math.min(count || 1, MAX_QUANTITY)))]
    const options = [...new Set(forms)].flatMap((option) => fitting.map((count) => lineOf(item.id, option, count)))
    return question(reason, source, { options, form, qty: fitting[0]! })
  }
  if (formFor(item, form) !== form) return ask('notAPet', ['NP'])
  if (doubtful.length > 0) return ask('whichForm', [formOfMarks(marksOf([...modifiers, ...doubtful]).join('')), form])
  if (contradicts(marks)) return ask('whichForm', marks.map(formOfMarks))
  if (counts.length > 1 || counts[0] === 0) return ask('howMany', [form], counts)
  if (plural && counts.length === 0) return ask('howMany', [form], [1, 2, 3, 4])
  return { kind: 'line', text: source, line: lineOf(item.id, form, qty) }
}
