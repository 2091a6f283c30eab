import { promisify } from 'node:util'
import { gunzip, gzip } from 'node:zlib'
import { FORMS } from '@pet-trade/core'
import type { LastImport } from '@pet-trade/core/api/sheets'
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { catalogueState, lastImport, valuePoints } from '#server/db/schema/catalogue'
import { Refusal } from '#server/http/errors'
import { keyOf, statedOf, type CatalogueDraft, type ItemFields, type SetName, type Stated } from './draft'
import { openDraft, saveDraft } from './draftStore'
import { inTurns } from './inTurns'

/** It is stored, so later releases must still read it. History needs none: its points carry their import's number. */
interface UndoRecord {
  set: SetName
  /** What the set was multiplied by. */
  factor: number
  fields: [itemId: string, field: keyof ItemFields, before: unknown, after: unknown][]
  forms: Record<string, [before: Stated['value'], beforeAt: Stated['at'], wasEstimate: boolean, after: Stated['value']]>
}

export const undoRecordOf = async (draft: CatalogueDraft, set: SetName, factor: number): Promise<Buffer> => {
  const record: UndoRecord = { set, factor, fields: [], forms: {} }
  await inTurns(draft.changedItems, ([{ forms, ...item }, known]) => {
    // A trade may hold a new item by the time of the undo, so it is retired and not deleted.
    const before = known ?? { ...item, isRetired: true, isUndone: true }
    for (const field of Object.keys(item) as (keyof ItemFields)[]) {
      if (before[field] !== item[field]) record.fields.push([item.id, field, before[field], item[field]])
    }
  })
  await inTurns(draft.changedForms, ([after, { before, ...key }]) => {
    record.forms[keyOf(key)] = [before[set].value, before[set].at, before.isEstimate, after[set].value]
  })
  return promisify(gzip)(JSON.stringify(record))
}

/** What was changed after the import stays, on the scale that comes back. */
const revert = async (draft: CatalogueDraft, { set, factor, fields, forms }: UndoRecord, edited: Set<string>): Promise<void> => {
  for (const [itemId, field, before, after] of fields) {
    const item = draft.items.get(itemId)!
    if (item[field] === after) draft.update(item, { [field]: before })
  }
  await inTurns(draft.items.values(), (item) => {
    for (const form of FORMS) {
      const key = keyOf({ itemId: item.id, form })
      const [value = null, at = null, wasEstimate, after] = forms[key] ?? []
      if (statedOf(item, form, set).value === after && !(set === 'own' && edited.has(key)))
        draft.state(item, form, set, { value, at }, wasEstimate)
      else if (factor !== 1) draft.rescale(item, form, set, 1 / factor)
    }
  })
}

export const lastImportOf = async (db: Db): Promise<LastImport | null> => {
  const { number, importedAt, detail } = lastImport
  const [last] = await db.select({ number, importedAt, detail }).from(lastImport).where(isNotNull(lastImport.undo))
  return last ? { ...last, importedAt: last.importedAt.toISOString() } : null
}

/** Undoes the last import and says which it was. A moderator names it by number, so that a newer one is not undone unseen. */
export const undoImport = (context: Context, by?: { moderatorId: string; number: number }): Promise<string> =>
  context.db.transaction(async (tx) => {
    const draft = await openDraft(tx, context)
    const [last] = await tx.select().from(lastImport)
    if (!last?.undo) throw new Refusal(409, 'nothing_to_undo', 'There is no import to undo.')
    if (by && by.number !== last.number)
      throw new Refusal(409, 'newer_import', 'Another sheet has been imported since. Look again.')

    const edits = await tx
      .select({ itemId: valuePoints.itemId, form: valuePoints.form })
      .from(valuePoints)
      .where(gt(valuePoints.recordedAt, last.importedAt))
    await revert(draft, JSON.parse(String(await promisify(gunzip)(last.undo))), new Set(edits.map(keyOf)))
    await saveDraft(tx, draft)
    const isItsOwn = eq(valuePoints.importNumber, last.number)
    await tx.delete(valuePoints).where(and(isItsOwn, isNull(valuePoints.valueBefore)))
    await tx
      .update(valuePoints)
      .set({ value: sql`${valuePoints.valueBefore}`, importNumber: null })
      .where(isItsOwn)
    await tx.update(catalogueState).set({ revision: draft.revision + 1 })
    await tx.update(lastImport).set({ undo: null })

    const detail = `Undone: ${last.detail}`
    if (by) await logModeration(tx, { moderatorId: by.moderatorId, action: 'sheet.undo', detail, at: new Date(draft.now) })
    return detail
  })
