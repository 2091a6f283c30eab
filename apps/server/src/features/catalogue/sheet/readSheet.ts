import {
  CATEGORIES,
  DEMANDS,
  FORMS,
  ITEM_KINDS,
  nameKeyOf,
  RARITIES,
  wordsOf,
  type Category,
  type Demand,
  type Form,
  type ItemKind,
  type FormValues,
  type Rarity,
} from '@pet-trade/core'
import { itemNameSchema } from '@pet-trade/core/api/catalogueAdmin'
import { inTurns } from '#server/features/catalogue/inTurns'
import { dateReader } from './dates'
import { numberReader } from './numbers'
import { badSheet, checkRows, quoted, RowProblem } from './problems'
import { readTable, type Column, type TableRow } from './table'

/** What a row says. A field that is undefined was left blank. */
export interface SheetRow {
  number: number
  name: string
  nameKey: string
  category?: Category
  kind?: ItemKind
  demand?: Demand
  /** Null where the sheet says `none`. */
  rarity?: Rarity | null
  at?: number
  values: FormValues
  /** Forms that an export marked as estimates. */
  estimates?: readonly Form[]
}

export interface Sheet {
  rows: SheetRow[]
  ignoredColumns: string[]
}

type Class = Pick<SheetRow, 'category' | 'kind'>

const CATEGORY_WORDS = new Map<string, Class>([
  ...CATEGORIES.map((category): [string, Class] => [category, { category }]),
  ...ITEM_KINDS.map((kind): [string, Class] => [nameKeyOf(kind), { category: 'other', kind }]),
  ['misc', { category: 'other' }],
  ['potion', { category: 'food' }],
])
const RARITY_WORDS = new Map<string, Rarity | null>([
  ...RARITIES.map((rarity) => [nameKeyOf(rarity), rarity] as const),
  ['none', null],
])
const MEANS_BLANK = /^([-–—?]+|#?n\/?a|null|nan|tb[ad]|not listed)$/i
/** The apostrophe that keeps a spreadsheet from running a name as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/

const readName = (text: string): Pick<SheetRow, 'name' | 'nameKey'> => {
  if (!text) throw new RowProblem('It has no name.')
  const { data: name, error } = itemNameSchema.safeParse(text.replace(FORMULA_GUARD, '').replace(/[\u200b\ufeff]/g, ''))
  if (error) throw new RowProblem(`${quoted(text)} cannot be a name. ${error.issues[0]!.message}`)
  return { name, nameKey: nameKeyOf(name) }
}

const readCategory = (text: string): Class => {
  const category = CATEGORY_WORDS.get(nameKeyOf(text).replace(/s$/, ''))
  if (!category) throw new RowProblem(`${quoted(text)} is not a category. Use ${CATEGORIES.join(', ')}.`)
  return category
}

const readRarity = (text: string): Rarity | null => {
  const rarity = RARITY_WORDS.get(nameKeyOf(text))
  if (rarity === undefined) throw new RowProblem(`${quoted(text)} is not a rarity. Use ${RARITIES.join(', ')} or none.`)
  return rarity
}

const readDemand = (text: string): Demand | undefined => DEMANDS.find((demand) => demand === nameKeyOf(text))

const readEstimates = (text: string): readonly Form[] => {
  const words = wordsOf(text)
  return FORMS.filter((form) => words.includes('all') || words.includes(form.toLowerCase()))
}

/** A history repeats the same few names, dates and numbers on thousands of rows. */
const remembering = <Result>(read: (text: string) => Result): ((text: string) => Result) => {
  const results = new Map<string, Result>()
  return (text) => (results.has(text) ? results : results.set(text, read(text))).get(text)!
}

const optional = <Result>(read: (text: string) => Result): ((text: string) => Result | undefined) =>
  remembering((text) => (text === '' || MEANS_BLANK.test(text) ? undefined : read(text.normalize('NFKC'))))

/** Reads every cell of a value sheet, or refuses it with the rows and causes. */
export const readSheet = async (text: string): Promise<Sheet> => {
  const table = await readTable(text)
  if (table.rows.length === 0) throw badSheet('The sheet has no rows under its header.')
  const cell = ({ cells }: TableRow, column: Column): string => cells[table.columns.get(column) ?? cells.length] ?? ''
  const forms = FORMS.filter((form) => table.columns.has(form))

  const [numberTexts, dateTexts] = [new Set<string>(), new Set<string>()]
  await inTurns(table.rows, (row) => {
    dateTexts.add(cell(row, 'date'))
    for (const form of forms) numberTexts.add(cell(row, form))
  })
  const read = {
    name: remembering(readName),
    category: optional(readCategory),
    rarity: optional(readRarity),
    demand: optional(readDemand),
    date: optional(dateReader(dateTexts)),
    number: optional(numberReader(numberTexts, table.delimiter)),
    estimates: optional(readEstimates),
  }

  const rows: SheetRow[] = []
  await checkRows(table.rows, (row) => {
    const values: FormValues = {}
    for (const form of forms) {
      const value = read.number(cell(row, form))
      if (value !== undefined) values[form] = value
    }
    rows.push({
      number: row.number,
      ...read.name(cell(row, 'name')),
      ...read.category(cell(row, 'category')),
      demand: read.demand(cell(row, 'demand')),
      rarity: read.rarity(cell(row, 'rarity')),
      at: read.date(cell(row, 'date')),
      values,
      estimates: read.estimates(cell(row, 'estimates')),
    })
  })
  return { rows, ignoredColumns: table.ignoredColumns }
}
