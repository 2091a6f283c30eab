import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { displayValue, MAX_SHEET_BYTES } from '@pet-trade/core'
import {
  answersSchema,
  type ImportOptions,
  type ImportSummary,
  type SomeNames,
  type ValueChange,
} from '@pet-trade/core/api/sheets'
import { InvalidArgumentError, type Command } from 'commander'
import { exportSheet, importSheet, OpenQuestions, undoImport } from '#features/catalogue'
import { OperatorError } from '#server/config'
import type { Context } from '#server/context'
import { Refusal } from '#server/http/errors'
import { withCatalogue, withContext } from './withContext'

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
    namesLine('Items with a new category, rarity or demand', summary.reclassified),
    countLine("Values converted to the sheet's scale", summary.valuesRescaled),
    `${external ? 'External values' : 'Values'} changed: ${summary.valuesChanged}`,
    countLine('Values no longer listed', summary.valuesUnlisted),
    ...summary.changes.slice(0, NAMES_SHOWN).map(changeLine),
    countLine('Newer values kept', summary.newerValuesKept),
    countLine('History points written', summary.historyPoints),
    countLine('Estimates replaced', summary.estimatesReplaced),
    `Estimates left: ${summary.estimatesLeft}`,
    namesLine('Names not placed', summary.unplaced, Infinity),
    namesLine('Columns ignored', summary.ignoredColumns),
    countLine('Set aside', summary.setAside.count),
    ...summary.setAside.names.map((line) => `  ${line}`),
    summary.changesAnything ? '' : 'Nothing changed.',
    dryRun ? 'Dry run: nothing was saved.' : '',
  ]
    .filter(Boolean)
    .join('\n')

/** Reads one byte past the limit, which is enough to refuse a file of any size. */
const readUpToLimit = (path: string): Promise<Buffer> =>
  buffer(createReadStream(path, { end: MAX_SHEET_BYTES, fd: path === '-' ? 0 : undefined })).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path} (${error.message}).`)
  })

const addAnswers = (text: string, before: ImportOptions['answers']): ImportOptions['answers'] => {
  const { data, error } = answersSchema.safeParse(text)
  if (error) throw new InvalidArgumentError(error.issues[0]!.message)
  return { ...before, ...data }
}

const importFile = async (
  path: string,
  { answer: answers, ...options }: ImportOptions & { answer?: ImportOptions['answers'] }
): Promise<void> => {
  try {
    const file = await readUpToLimit(path)
    const work = (context: Context): Promise<ImportSummary> => importSheet(context, file, { ...options, answers })
    const summary = await (options.dryRun ? withCatalogue(work) : withContext(work, { mustExist: false }))
    OpenQuestions.refuseAny(summary.questions)
    console.log(describe(summary, options))
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    throw new OperatorError(
      `${error instanceof OpenQuestions ? error.spelledWith('--answer ') : error.message}\nNothing was imported.`
    )
  }
}

const undo = async (): Promise<void> => {
  const undone = await withContext((context) => undoImport(context)).catch((error: unknown) => {
    throw error instanceof Refusal ? new OperatorError(error.message) : error
  })
  console.log(undone)
}

const printSheet = async (options: { external?: boolean }): Promise<void> => {
  // Unlike a bare write, the console does not fail when a reader such as `head` stops early.
  console.log((await withCatalogue((context) => exportSheet(context, options))).trimEnd())
}

export const addSheetCommands = (program: Command): void => {
  program
    .command('import')
    .description('import a value sheet and print what changed')
    .argument('<file>', 'a CSV or .xlsx file, or - for standard input')
    .option('--external', 'import into the external value set')
    .option('--replace', 'the sheet is the whole set: values that it lacks become Not listed')
    .option('--dry-run', 'print what would change and save nothing')
    .option('--answer <question=choice>', 'answer a question that the import asked; may be repeated', addAnswers)
    .action(importFile)
  program.command('undo-import').description('undo the last import').action(undo)
  program
    .command('export')
    .description('print the value sheet, sorted by name')
    .option('--external', 'print the external value set')
    .action(printSheet)
}
