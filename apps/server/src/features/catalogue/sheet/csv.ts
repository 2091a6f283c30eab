import { finished } from 'node:stream/promises'
import { parse, type CsvError } from 'csv-parse'
import { inTurns } from '#server/features/catalogue/inTurns'
import { badSheet, type Place } from './problems'

export interface TableRow extends Place {
  cells: string[]
}

const MAX_ROWS = 1_000_000
const MAX_ROW_CHARACTERS = 10_000
const CHUNK_BYTES = 16_384

/** The rows that hold anything, with their cells trimmed. */
export const splitRows = async (text: string, delimiter: string, linesAbove: number): Promise<TableRow[]> => {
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
