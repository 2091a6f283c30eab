import { readFile } from 'node:fs/promises'
import { FORMS } from '@pet-trade/core'
import type { Context } from '#server/context'
import { catalogueState } from '#server/db/schema/catalogue'
import { STARTER_SHEET } from '#server/paths'
import { openDraft, saveDraft } from './draftStore'
import { readSheet } from './sheet/readSheet'

/** Fills a fresh database with the starter sheet, as estimates. A database that has been filled is left alone. */
export const seedCatalogue = (context: Context): Promise<void> =>
  context.db.transaction(async (tx) => {
    const claimed = await tx.insert(catalogueState).values({ revision: 0 }).onConflictDoNothing().returning()
    if (claimed.length === 0) return
    const draft = await openDraft(tx, context)
    const { rows } = await readSheet(await readFile(STARTER_SHEET, 'utf8'))
    for (const { name, category = 'other', rarity = null, at = draft.now, values } of rows) {
      const item = draft.add({ name, category, rarity })
      draft.update(item, { updatedAt: at })
      for (const form of FORMS) {
        if (values[form] !== undefined) draft.state(item, form, 'own', { value: values[form], at: null }, true)
      }
    }
    await saveDraft(tx, draft)
  })
