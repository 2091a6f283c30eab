import { FORMS, type Demand, type Form, type FormValues, type Rarity } from '@pet-trade/core'
import { inTurns } from '#server/features/catalogue/inTurns'
import {
  isBlank,
  isFormulaError,
  readEstimates,
  readName,
  WORD_HINTS,
  WORD_READERS,
  type ItemClass,
  type WordField,
} from './cells'
import { readColumns, type Columns, type ValueColumn } from './columns'
import type { TableRow } from './csv'
import { dateReader } from './dates'
import { numberReader } from './numbers'
import { badSheet, quoted, RowProblem, SetAside, type Place } from './problems'
import { Questions } from './questions'
import { readTables, widthCheck, type Table } from './table'
import type { Field } from './titles'

/** What a row says. A field that is undefined was left blank. */
export interface SheetRow extends Place, ItemClass {
  name: string
  nameKey: string
  /** Null where the sheet says `none`. */
  rarity?: Rarity | null
  demand?: Demand
  at?: number
  /** Its numbers under the titles that name a form. */
  values: FormValues
  /** Its other numbers, whose form depends on whether it is a pet. */
  loose?: [ValueColumn, number][]
  /** What the row itself says of its form, in the letters of the codes. */
  marks?: string
  /** Forms that an export marked as estimates. */
  estimates?: readonly Form[]
  /** It has a fault, and is kept only so that its item does not count as missing from the sheet. */
  isSetAside?: boolean
}

export interface Sheet {
  rows: SheetRow[]
  /** How many rows it has, good and bad. */
  size: number
  ignoredColumns: string[]
  setAside: SetAside
  questions: Questions
}

/** A history repeats the same few names, dates and numbers on thousands of rows. */
const remembering = <Result>(read: (text: string) => Result): ((text: string) => Result) => {
  const results = new Map<string, Result>()
  return (text) => (results.has(text) ? results : results.set(text, read(text))).get(text)!
}

const optional = <Result>(read: (text: string) => Result): ((text: string) => Result | undefined) =>
  remembering((text) => (isBlank(text) ? undefined : read(text.normalize('NFKC'))))

const word = <Name extends WordField>(field: Name): ((text: string) => ReturnType<(typeof WORD_READERS)[Name]> | undefined) =>
  optional((text) => {
    const found = WORD_READERS[field](text) as ReturnType<(typeof WORD_READERS)[Name]>
    if (found === undefined) throw new RowProblem(`${quoted(text)} is not ${WORD_HINTS[field]}.`)
    return found
  })

const readRows = async (table: Table, { fields, values: valueColumns }: Columns, sheet: Sheet): Promise<void> => {
  const { setAside, questions } = sheet
  const cell = ({ cells }: TableRow, field: Field): string => cells[fields.get(field) ?? cells.length] ?? ''

  const [numberTexts, dateTexts] = [new Set<string>(), new Set<string>()]
  await inTurns(table.rows, (row) => {
    dateTexts.add(cell(row, 'date'))
    for (const { index } of valueColumns) numberTexts.add(row.cells[index] ?? '')
  })
  const checkWidth = widthCheck(table)
  const read = {
    name: remembering(readName),
    category: word('category'),
    rarity: word('rarity'),
    variant: word('variant'),
    potions: word('potions'),
    demand: optional(WORD_READERS.demand),
    date: optional(dateReader(dateTexts, questions)),
    number: optional(numberReader(numberTexts, table.delimiter, questions)),
    estimates: optional(readEstimates),
  }

  const fill = (row: SheetRow, source: TableRow): void => {
    const leaveOut = (text: string, title: string): void =>
      setAside.note(row, `${quoted(text)} under ${quoted(title)} is left out. (${row.name})`)
    checkWidth(source)
    Object.assign(row, read.category(cell(source, 'category')))
    row.rarity = read.rarity(cell(source, 'rarity'))
    row.at = read.date(cell(source, 'date'))
    row.estimates = read.estimates(cell(source, 'estimates'))
    // Where a sheet has a column for potions, a blank in it means none.
    const potions = fields.has('potions') ? `P${read.potions(cell(source, 'potions')) ?? ''}` : ''
    row.marks = (read.variant(cell(source, 'variant')) ?? '') + potions
    row.demand = read.demand(cell(source, 'demand'))
    if (!row.demand && !isBlank(cell(source, 'demand'))) leaveOut(cell(source, 'demand'), 'demand')
    for (const column of valueColumns) {
      const text = source.cells[column.index] ?? ''
      const value = read.number(text)
      if (value === undefined) {
        if (isFormulaError(text)) leaveOut(text, column.title)
      } else if (column.isPlain) (row.loose ??= []).push([column, value])
      else row.values[column.form!] = value
    }
  }

  await inTurns(table.rows, (source) => {
    const { number, tab } = source
    setAside.check(source, () => {
      const row: SheetRow = { number, tab, ...read.name(cell(source, 'name')), values: {} }
      row.isSetAside = !setAside.check(row, () => fill(row, source), row.name)
      sheet.rows.push(row)
    })
    if (!questions.areOpen) setAside.refuseIfMany(sheet.size)
  })
}

/** Reads every cell of a value sheet, setting bad rows aside, or refuses it with the cause. */
export const readSheet = async (file: Buffer | string, answers?: Record<string, string>): Promise<Sheet> => {
  const { tables, otherTabs } = await readTables(file)
  if (tables.every(({ rows }) => rows.length === 0)) throw badSheet('The sheet has no rows under its header.')
  const questions = new Questions(answers)
  const usable = tables.flatMap((table) => {
    const columns = readColumns(table, questions)
    if (columns.values.length === 0 && table.header.tab) otherTabs.push(table.header.tab)
    return columns.values.length > 0 ? [{ table, columns }] : []
  })
  if (usable.length === 0) throw badSheet(`The sheet has no column of values, such as ${FORMS.join(', ')}.`)

  const sheet: Sheet = {
    rows: [],
    size: usable.reduce((sum, { table }) => sum + table.rows.length, 0),
    ignoredColumns: [
      ...usable.flatMap(({ columns }) => columns.ignored),
      ...otherTabs.map((tab) => `all of the tab ${quoted(tab)}`),
    ],
    setAside: new SetAside(),
    questions,
  }
  for (const { table, columns } of usable) await readRows(table, columns, sheet)
  return sheet
}
