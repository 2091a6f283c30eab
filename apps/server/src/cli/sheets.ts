import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { displayValue, MAX_SHEET_BYTES } from '@pet-trade/core'
import type { ImportOptions, ImportSummary, SomeNames, ValueChange } from '@pet-trade/core/api/catalogueAdmin'
import type { Command } from 'commander'
import { exportSheet, importSheet, sheetTextOf } from '#features/catalogue'
import { OperatorError } from '#server/config'
import { Refusal } from '#server/http/errors'
import { withContext } from './withContext'

const NAMES_SHOWN = 10

const shown = (units: number | null): string => (units === null ? 'Not listed' : displayValue(units))

const changeLine = ({ name, form, isPet, from, to }: ValueChange): string =>
  `  ${name}${isPet ? ` ${form}` : ''}: ${shown(from)} -> ${shown(to)}`

const namesLine = (label: string, { count, names }: SomeNames, limit = NAMES_SHOWN): string => {
  const listed = names.slice(0, limit)
  const more = count > listed.length ? ` and ${count - listed.length} more` : ''
  return count === 0 ? '' : `${label}: ${count} (${listed.join(', ')}${more})`
}

const countLine = (label: string, count: number): string => (count === 0 ? '' : `${label}: ${count}`)

const describe = (summary: ImportSummary, { dryRun, external }: ImportOptions): string =>
  [
    `Rows read: ${summary.rows}`,
    namesLine('Items added', summary.added),
    namesLine('Items with a new category or rarity', summary.reclassified),
    `${external ? 'External values' : 'Values'} changed: ${summary.valuesChanged}`,
    countLine('Values no longer listed', summary.valuesUnlisted),
    ...summary.changes.slice(0, NAMES_SHOWN).map(changeLine),
    countLine('Newer values kept', summary.newerValuesKept),
    countLine('History points written', summary.historyPoints),
    countLine('Estimates replaced', summary.estimatesReplaced),
    `Estimates left: ${summary.estimatesLeft}`,
    namesLine('Names not placed', summary.unplaced, Infinity),
    namesLine('Columns ignored', summary.ignoredColumns),
    summary.changesAnything ? '' : 'Nothing changed.',
    dryRun ? 'Dry run: nothing was saved.' : '',
  ]
    .filter(Boolean)
    .join('\n')

/** Reads one byte past the limit, which is enough to refuse a file of any size. */
const readUpToLimit = (path: string): Promise<Buffer> =>
  buffer(createReadStream(path, { end: MAX_SHEET_BYTES })).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path} (${error.message}).`)
  })

const importFile = async (path: string, options: ImportOptions): Promise<void> => {
  try {
    const text = sheetTextOf(await readUpToLimit(path))
    console.log(describe(await withContext((context) => importSheet(context, text, options)), options))
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(`${error.message}\nNothing was imported.`) : error
  }
}

const printSheet = async (options: { external?: boolean }): Promise<void> => {
  // Unlike a bare write, the console does not fail when a reader such as `head` stops early.
  console.log((await withContext((context) => exportSheet(context, options))).trimEnd())
}

export const addSheetCommands = (program: Command): void => {
  program
    .command('import')
    .description('import a value sheet and print what changed')
    .argument('<file>', 'a CSV file')
    .option('--external', 'import into the external value set')
    .option('--replace', 'the sheet is the whole set: values that it lacks become Not listed')
    .option('--dry-run', 'print what would change and save nothing')
    .action(importFile)
  program
    .command('export')
    .description('print the value sheet, sorted by name')
    .option('--external', 'print the external value set')
    .action(printSheet)
}
