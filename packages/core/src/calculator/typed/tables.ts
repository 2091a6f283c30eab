import { wordsOf } from '../../catalogue/names'
import { LABELS } from './parts'
import { VOCABULARY } from './vocabulary'

const COLUMN_BREAKS = [/\|/, /\t/, /\//, / vs\.? /i, / [-–—] /, / {2,}/]

const isHeading = (cell: string): boolean => {
  const types = wordsOf(cell).map((word) => VOCABULARY.get(word))
  return types.every(Boolean) && types.some((type) => LABELS.includes(type!))
}

const cellsOf = (line: string, columnBreak: RegExp): string[] => line.replace(/^ *\|(.*)\| *$| +$/, '$1').split(columnBreak)

/** Rewrites two columns under headings such as "Me | Them" as a line for each. Other lines go first, under neither heading. */
export const withoutTable = (text: string): string => {
  const lines = text.split('\n')
  for (const columnBreak of COLUMN_BREAKS) {
    const cells = lines.map((line) => cellsOf(line, columnBreak))
    const top = cells.findIndex((row) => row.length === 2 && row.every(isHeading))
    const isRow = (at: number): boolean => at >= top && cells[at]!.length === 2
    const [headings, ...rows] = cells.filter((_, at) => isRow(at))
    if (top < 0 || rows.length === 0) continue
    const columns = headings!.map((heading, at) => `${heading.trim()}: ${rows.map((row) => row[at]).join(', ')}`)
    return [...lines.filter((_, at) => !isRow(at)), ...columns].join('\n')
  }
  return text
}
