import { formOf, FORMS, nameKeyOf, partsOf, type Form } from '@pet-trade/core'
import { isBlank, WORD_READERS, type WordField } from './cells'
import { badSheet, quoted } from './problems'
import type { Questions } from './questions'
import type { Table } from './table'
import { holdsNoValues, readTitle, type Field, type Title } from './titles'

export interface ValueColumn {
  index: number
  title: string
  /** The form that its title names: for a plain one, the variant with no potion. */
  form?: Form
  isPlain?: boolean
  /** Another column has its plain meaning already, so a cell that repeats the row's other values says nothing. */
  isSpare?: boolean
  /** The form of a pet's value in it, or null to leave that out. Called only when a row needs it, since it may ask. */
  petForm: () => Form | null
}

export interface Columns {
  fields: Map<Field, number>
  /** The surest first. */
  values: ValueColumn[]
  ignored: string[]
}

type Titled = Title & { index: number; title: string }

const SAMPLED_CELLS = 200
const OTHER_QUESTIONS = /^(|scale|decimals|dates|names|potions)$/

const labelOf = (form: Form): string => {
  const { variant, fly, ride } = partsOf(form)
  return `${form}: ${variant}, ${[fly && 'fly', ride && 'ride'].filter(Boolean).join(' and ') || 'no potion'}`
}

const askMeaning = ({ title, index }: Titled, free: Form[], questions: Questions): Form | null => {
  const id = nameKeyOf(title).replace(OTHER_QUESTIONS, `column${index + 1}`)
  const text = `Which values are in the column ${title ? quoted(title) : index + 1}?`
  const answer = questions.ask<Form | 'skip'>(id, text, {
    ...Object.fromEntries(free.map((form) => [form, labelOf(form)])),
    skip: 'Leave them out',
  })
  return answer === 'skip' ? null : answer
}

const askPotions = ({ form }: Titled, plain: Titled[], questions: Questions): Form => {
  const text = `Which potions do the pets under ${plain.map(({ title }) => quoted(title)).join(', ')} have?`
  const hasBoth = questions.ask('potions', text, { FR: 'Fly and Ride, as in most lists', none: 'No potion' }) === 'FR'
  return formOf({ variant: partsOf(form!).variant, fly: hasBoth, ride: hasBoth })
}

const valueColumnsOf = (titled: Titled[], unknown: Titled[], questions: Questions): ValueColumn[] => {
  const named = titled.filter(({ isPlain }) => !isPlain).map(({ form }) => form!)
  const isFirst = (column: Titled): boolean => titled.find(({ form }) => form === column.form) === column
  const plain = titled.filter((column) => column.isPlain && isFirst(column))
  // Beside a column for Fly or for Ride, or one for both in its own variant, a plain one has neither.
  const isBare = ({ form }: Titled): boolean =>
    named.map(partsOf).some(({ variant, fly, ride }) => fly !== ride || variant === partsOf(form!).variant) ||
    named.join() === 'NP'
  const free = FORMS.filter((form) => !named.includes(form))

  return [
    ...titled.map((column) => {
      if (!isFirst(column)) return { ...column, isSpare: true, petForm: () => askMeaning(column, free, questions) }
      return {
        ...column,
        petForm: column.isPlain && !isBare(column) ? () => askPotions(column, plain, questions) : () => column.form!,
      }
    }),
    ...unknown.flatMap((column) => {
      const form = askMeaning(column, free, questions)
      // Whatever the potions of its pets, it holds the one value of anything else.
      return form
        ? [{ ...column, isPlain: true, form: formOf({ ...partsOf(form), fly: false, ride: false }), petForm: () => form }]
        : []
    }),
  ]
}

/** Finds what each column of a table holds. One of numbers that may be values is asked about, never passed over. */
export const readColumns = ({ header, rows }: Table, questions: Questions): Columns => {
  const mostly = (index: number, fits: (text: string) => boolean): boolean => {
    const sample: string[] = []
    rows.some(({ cells }) => !isBlank(cells[index] ?? '') && sample.push(cells[index]!) === SAMPLED_CELLS)
    return sample.length > 0 && sample.filter(fits).length * 2 >= sample.length
  }
  // A title such as "type" or "demand" has other uses, so the cells must bear it out.
  const holds = ({ field, rank, index }: Titled): boolean =>
    !(field! in WORD_READERS) ||
    (rank === 0 && (field === 'category' || field === 'rarity')) ||
    mostly(index, (text) => WORD_READERS[field as WordField](text) !== undefined)
  const isNumeric = ({ index }: Titled): boolean =>
    mostly(index, (text) => /^[~$]?[\d.,][\d\s.,'’]*(e[+-]?\d+|[km])?$/i.test(text))

  const fields = new Map<Field, number>()
  const [titled, unknown]: [Titled[], Titled[]] = [[], []]
  const columns: Titled[] = header.cells
    .slice(0, header.cells.findLastIndex(Boolean) + 1)
    .map((title, index) => ({ title, index, rank: 1, ...readTitle(title) }))
  for (const column of columns.toSorted((a, b) => Number(a.isPlain ?? 0) - Number(b.isPlain ?? 0) || a.rank - b.rank)) {
    const { field, form, rank, title, index, isPlain } = column
    const isTaken = field ? fields.has(field) : titled.some((other) => other.form === form)
    if (isTaken && rank === 0) throw badSheet(`Row ${header.number}: The column ${quoted(title)} is there twice.`)
    // A first column with no title is the row numbers that some programs write.
    const mayHoldValues = (title !== '' || index > 0) && !holdsNoValues(title) && isNumeric(column)
    if (field && !isTaken && holds(column)) fields.set(field, index)
    else if (form && (rank === 0 || mayHoldValues) && (isPlain || !isTaken)) titled.push(column)
    else if (!field && mayHoldValues) unknown.push(column)
  }
  const values = valueColumnsOf(titled, unknown, questions)
  const used = new Set([...fields.values(), ...values.map(({ index }) => index)])
  return { fields, values, ignored: header.cells.filter((title, index) => title && !used.has(index)) }
}
