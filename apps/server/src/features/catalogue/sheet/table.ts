import { finished } from 'node:stream/promises'
import { FORMS, nameKeyOf, type Form } from '@pet-trade/core'
import { parse, type CsvError } from 'csv-parse'
import { inTurns } from '#server/features/catalogue/inTurns'
import { badSheet, checkRows, quoted, RowProblem } from './problems'

export type Column = 'name' | 'category' | 'rarity' | 'demand' | 'date' | 'estimates' | Form

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number
  cells: string[]
}

export interface Table {
  delimiter: string
  columns: Map<Column, number>
  ignoredColumns: string[]
  rows: TableRow[]
}

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_SEARCH_CHARACTERS = 20_000
const MAX_ROWS = 1_000_000
const MAX_ROW_CHARACTERS = 10_000
const CHUNK_BYTES = 16_384

const COLUMNS = new Map<string, Column>([
  ...(['name', 'category', 'rarity', 'demand', 'date', 'estimates', ...FORMS] as const).map(
    (name) => [name.toLowerCase(), name] as const
  ),
  ...['item', 'itemname', 'petname'].map((alias) => [alias, 'name'] as const),
])
const columnOf = (title: string): Column | undefined => COLUMNS.get(nameKeyOf(title.normalize('NFKC')))

/** The header is the first line that names the columns. What stands above it is a title. */
const findHeader = (text: string): { delimiter: string; offset: number; linesAbove: number } => {
  const lines = [...text.slice(0, HEADER_SEARCH_CHARACTERS).matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)]
  for (const [linesAbove, { 1: line, index: offset }] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => {
      const columns = line!.split(candidate).map(columnOf)
      return columns.includes('name') && FORMS.some((form) => columns.includes(form))
    })
    if (delimiter) return { delimiter, offset, linesAbove }
  }
  throw badSheet(`The sheet has no header row. It needs a "name" column and at least one of ${FORMS.join(', ')}.`)
}

const splitRows = async (text: string, delimiter: string, linesAbove: number): Promise<TableRow[]> => {
  const rows: TableRow[] = []
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    // Trimming would take a tab for padding.
    trim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_CHARACTERS,
    on_record: (cells, { records, empty_lines }) => {
      if (records > MAX_ROWS) throw badSheet(`The sheet has more than ${MAX_ROWS.toLocaleString('en')} rows.`)
      const trimmed = cells.map((cell) => cell.trim())
      if (trimmed.some(Boolean)) rows.push({ number: linesAbove + records + empty_lines, cells: trimmed })
      return null
    },
  })
  const bytes = Buffer.from(text)
  const starts = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => index * CHUNK_BYTES)
  const feeding = inTurns(starts, (start) => parser.write(bytes.subarray(start, start + CHUNK_BYTES))).then(() => parser.end())
  await Promise.all([finished(parser.resume()), feeding]).catch((error: CsvError) => {
    if (!error.code.startsWith('CSV_')) throw error
    const number = linesAbove + parser.info.records + parser.info.empty_lines + 1
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE' ? 'It is too long, or a quote (") is not closed.' : 'A quote (") is out of place.'
    throw badSheet(`Row ${number}: ${cause}`)
  })
  return rows
}

const readColumns = ({ number, cells }: TableRow): Pick<Table, 'columns' | 'ignoredColumns'> => {
  const columns = new Map<Column, number>()
  const ignoredColumns: string[] = []
  cells.forEach((title, index) => {
    const column = columnOf(title)
    if (column && columns.has(column)) throw badSheet(`Row ${number}: The column ${quoted(column)} is there twice.`)
    if (column) columns.set(column, index)
    else if (/^[nmfrp]{1,3}$/i.test(title)) throw badSheet(`Row ${number}: ${quoted(title)} is none of ${FORMS.join(', ')}.`)
    else if (title) ignoredColumns.push(title)
  })
  return { columns, ignoredColumns }
}

/** A bare comma in a number pushes every later cell one column to the right, which must not pass for other forms' values. */
const checkWidths = (header: TableRow, rows: TableRow[], delimiter: string): Promise<void> => {
  const width = header.cells.findLastIndex(Boolean) + 1
  const isPadded = rows.length > 1 && rows.every(({ cells }) => cells.length === rows[0]!.cells.length)
  return checkRows(rows, ({ cells }) => {
    if (cells.length <= width) return
    const mayBeSplit = delimiter === ',' && !isPadded && cells.length > header.cells.length && /\d,\d/.test(cells.join())
    if (!mayBeSplit && !cells.slice(width).some(Boolean)) return
    throw new RowProblem(`It has more cells than the header. Put quotes around a cell that holds ${quoted(delimiter)}.`)
  })
}

/** Finds the header and the delimiter, and splits the rows under it into cells. Blank rows and repeats of the header drop out. */
export const readTable = async (text: string): Promise<Table> => {
  const { delimiter, offset, linesAbove } = findHeader(text)
  const [header, ...body] = (await splitRows(text.slice(offset), delimiter, linesAbove)) as [TableRow, ...TableRow[]]
  const rows = body.filter(({ cells }) => !cells.every((cell, index) => cell === header.cells[index]))
  const named = readColumns(header)
  await checkWidths(header, rows, delimiter)
  return { delimiter, rows, ...named }
}
