import type { ImportOptions, ImportSummary } from '@pet-trade/core/api/sheets'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { lastImport } from '#server/db/schema/catalogue'
import { unconfirmedBigChange, type CatalogueDraft } from './draft'
import { lockCatalogue, readDraft, saveDraft } from './draftStore'
import { newPointsOf } from './newPoints'
import { seedCatalogue } from './seed'
import { applySheet } from './sheet/applySheet'
import { OpenQuestions } from './sheet/questions'
import { readSheet } from './sheet/readSheet'
import { undoRecordOf } from './undoImport'

const detailOf = (
  { added, valuesChanged, valuesUnlisted, valuesRescaled }: ImportSummary,
  { external, replace }: ImportOptions
): string =>
  `${replace ? 'Replaced' : 'Imported'} ${external ? 'external values' : 'values'} from a sheet${valuesRescaled ? ' on a new scale' : ''}: ` +
  `${valuesChanged} changed, ${valuesUnlisted} no longer listed, ${added.count} ${added.count === 1 ? 'item' : 'items'} added.`

/**
 * Imports a value sheet in one transaction, or throws a `Refusal` that names the rows at fault or the open questions.
 * A dry run returns those questions instead. An import by a moderator is logged, and must confirm any big changes.
 */
export const importSheet = async (
  context: Context,
  file: Buffer | string,
  options: ImportOptions = {},
  moderatorId?: string
): Promise<ImportSummary> => {
  // A dry run takes the very same steps, so it cannot promise what the import would not do.
  const plan = async (db: Db): Promise<{ draft: CatalogueDraft; summary: ImportSummary; undo?: Buffer }> => {
    const sheet = await readSheet(file, options.answers)
    const draft = await readDraft(db, context)
    const { factor, ...effects } = await applySheet(draft, sheet, options)
    draft.points = await newPointsOf(db, draft)
    const summary = { ...effects, historyPoints: draft.points.length, changesAnything: draft.changesAnything }
    if (options.dryRun) return { draft, summary }
    OpenQuestions.refuseAny(summary.questions)
    if (moderatorId && summary.bigChanges > 0 && !options.confirmBigChanges) throw unconfirmedBigChange()
    return { draft, summary, undo: await undoRecordOf(draft, options.external ? 'external' : 'own', factor) }
  }

  await seedCatalogue(context)
  // A transaction holds the embedded database's one connection, so all but the writing is done before it.
  const planned = await plan(context.db)
  if (options.dryRun) return planned.summary
  return context.db.transaction(async (tx) => {
    const { draft, summary, undo } = (await lockCatalogue(tx)) === planned.draft.revision ? planned : await plan(tx)
    const record = { number: draft.revision + 1, importedAt: new Date(draft.now), detail: detailOf(summary, options), undo }
    await saveDraft(tx, draft, record.number)
    if (summary.changesAnything)
      await tx.insert(lastImport).values(record).onConflictDoUpdate({ target: lastImport.id, set: record })
    if (moderatorId)
      await logModeration(tx, { moderatorId, action: 'sheet.import', detail: record.detail, at: record.importedAt })
    return summary
  })
}
