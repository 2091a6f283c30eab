import { FORMS, MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES } from '@pet-trade/core'
import readWorkbook from 'read-excel-file/node'
import { Refusal } from '#server/http/errors'
import { splitRows, type TableRow } from './csv'
import { badSheet, quoted, RowProblem } from './problems'
import { headerScoreOf } from './titles'

export interface Table {
  delimiter: string
  header: TableRow
  rows: TableRow[]
}

export interface Tables {
  tables: Table[]
  /** A workbook's tabs that hold something, but no header. */
  otherTabs: string[]
}

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_SEARCH_CHARACTERS = 20_000
const HEADER_SEARCH_ROWS = 100
const SURE_HEADER_SCORE = 3
/** A workbook is packed, and is many times this in memory. */
const MAX_WORKBOOK_MEGABYTES = 2
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')

const noHeader = (): Refusal =>
  badSheet(`The sheet has no header row. It needs a "name" column and one of values, such as ${FORMS.join(', ')}.`)

/** The header is the first row that is surely one, or else the likeliest. What stands above it is a title. */
const findHeader = <Row extends { cells: string[] }>(rows: Row[]): Row | undefined => {
  const scores = rows.map(({ cells }) => Math.min(headerScoreOf(cells), SURE_HEADER_SCORE))
  return rows[scores.indexOf(Math.max(...scores, 1))]
}

/** Repeats of the header, as on each printed page, drop out. */
const tableOf = ([header, ...body]: TableRow[], delimiter: string): Table => ({
  delimiter,
  header: header!,
  rows: body.filter(({ cells }) => !cells.every((cell, index) => cell === header!.cells[index])),
})

const readCsv = async (text: string): Promise<Tables> => {
  if (/^\s*(\[\s*[[{"\]]|\{\s*["}])/.test(text))
    throw badSheet('This file is JSON. Save the list as CSV or .xlsx, with a row for each item.')
  const lines = [...text.slice(0, HEADER_SEARCH_CHARACTERS).matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)].slice(0, HEADER_SEARCH_ROWS)
  const header = findHeader(
    lines.flatMap(({ 1: line, index: offset }, linesAbove) =>
      DELIMITERS.map((delimiter) => ({ cells: line!.split(delimiter), delimiter, offset, linesAbove }))
    )
  )
  if (!header) throw noHeader()
  const { delimiter, offset, linesAbove } = header
  return { tables: [tableOf(await splitRows(text.slice(offset), delimiter, linesAbove), delimiter)], otherTabs: [] }
}

const readTabs = async (file: Buffer): Promise<Tables> => {
  if (file.length > MAX_WORKBOOK_MEGABYTES * 1024 * 1024) {
    throw new Refusal(413, 'too_large', `The workbook is larger than ${MAX_WORKBOOK_MEGABYTES} MB. Save it as "CSV UTF-8".`)
  }
  const tabs = await readWorkbook(file).catch(() => {
    throw badSheet('The file cannot be read as .xlsx. In your spreadsheet, save it as .xlsx or "CSV UTF-8".')
  })
  const found: Tables = { tables: [], otherTabs: [] }
  for (const { sheet: name, data } of tabs) {
    const rows = data
      .map((cells, index) => ({
        number: index + 1,
        tab: tabs.length > 1 ? name : undefined,
        cells: cells.map((cell) => (cell instanceof Date ? cell.toJSON() : String(cell ?? '').trim()) ?? '#NUM!'),
      }))
      .filter(({ cells }) => cells.some(Boolean))
    const header = findHeader(rows.slice(0, HEADER_SEARCH_ROWS))
    // Its numbers come with a decimal point, as those between commas do.
    if (header) found.tables.push(tableOf(rows.slice(rows.indexOf(header)), ','))
    else if (rows.length > 0) found.otherTabs.push(name)
  }
  if (found.tables.length === 0) throw noHeader()
  return found
}

const textOf = (file: Buffer): string => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file)
  } catch {
    throw badSheet('The file is not UTF-8 text. In your spreadsheet, save it as .xlsx or "CSV UTF-8".')
  }
}

/** The table in a CSV file, or those on the tabs of an .xlsx workbook. */
export const readTables = async (file: Buffer | string): Promise<Tables> => {
  if (typeof file === 'string') return readCsv(file)
  if (file.length > MAX_SHEET_BYTES) throw new Refusal(413, 'too_large', `The sheet is larger than ${MAX_SHEET_MEGABYTES} MB.`)
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE) ? readTabs(file) : readCsv(textOf(file))
}

/** A bare comma in a number pushes every later cell one column to the right, which must not pass for other forms' values. */
export const widthCheck = ({ header, rows, delimiter }: Table): ((row: TableRow) => void) => {
  const width = header.cells.findLastIndex(Boolean) + 1
  const isPadded = rows.length > 1 && rows.every(({ cells }) => cells.length === rows[0]!.cells.length)
  return ({ cells }) => {
    if (cells.length <= width) return
    const mayBeSplit = delimiter === ',' && !isPadded && cells.length > header.cells.length && /\d,\d/.test(cells.join())
    if (!mayBeSplit && !cells.slice(width).some(Boolean)) return
    throw new RowProblem(
      `It has more cells than the header. Give each column a title, and put quotes around a cell that holds ${quoted(delimiter)}.`
    )
  }
}
