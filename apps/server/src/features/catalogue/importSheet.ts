import { MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES } from '@pet-trade/core'
import type { ImportOptions, ImportSummary } from '@pet-trade/core/api/catalogueAdmin'
import { sql } from 'drizzle-orm'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import { Refusal } from '#server/http/errors'
import { unconfirmedBigChange } from './draft'
import { openDraft, saveDraft } from './draftStore'
import { seedCatalogue } from './seed'
import { applySheet } from './sheet/applySheet'
import { badSheet } from './sheet/problems'
import { readSheet } from './sheet/readSheet'

export const sheetTextOf = (file: Uint8Array): string => {
  if (file.length > MAX_SHEET_BYTES) throw new Refusal(413, 'too_large', `The sheet is larger than ${MAX_SHEET_MEGABYTES} MB.`)
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file)
  } catch {
    throw badSheet('The file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".')
  }
}

const logDetailOf = ({ added, valuesChanged, valuesUnlisted }: ImportSummary, { external, replace }: ImportOptions): string =>
  `${replace ? 'Replaced' : 'Imported'} ${external ? 'external values' : 'values'} from a sheet: ` +
  `${valuesChanged} changed, ${valuesUnlisted} no longer listed, ${added.count} items added.`

/**
 * Imports a value sheet, all or nothing, or throws a `Refusal` that names the rows at fault.
 * An import by a moderator is logged, and must confirm any big changes.
 */
export const importSheet = async (
  context: Context,
  text: string,
  options: ImportOptions = {},
  moderatorId?: string
): Promise<ImportSummary> => {
  const sheet = await readSheet(text)
  await seedCatalogue(context)
  return context.db.transaction(async (tx) => {
    const draft = await openDraft(tx, context)
    const effects = await applySheet(draft, sheet, options)
    if (moderatorId && effects.bigChanges > 0 && !options.dryRun && !options.confirmBigChanges) {
      throw unconfirmedBigChange()
    }

    // A dry run takes the very same steps, so it cannot promise what the import would not do.
    await tx.execute(sql`savepoint before_import`)
    const historyPoints = await saveDraft(tx, draft)
    const summary = { ...effects, historyPoints, changesAnything: draft.isChanged || historyPoints > 0 }
    if (options.dryRun) await tx.execute(sql`rollback to savepoint before_import`)
    else if (moderatorId) {
      await logModeration(tx, {
        moderatorId,
        action: 'sheet.import',
        detail: logDetailOf(summary, options),
        at: new Date(draft.now),
      })
    }
    return summary
  })
}
