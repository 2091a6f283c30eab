import { readFile } from 'node:fs/promises'
import type { Context } from '#server/context'
import { catalogueState, lastImport } from '#server/db/schema/catalogue'
import { STARTER_SHEET } from '#server/paths'
import { hashOf } from '#server/plumbing/hash'
import { applyStarter } from './applyStarter'
import { openDraft, saveDraft } from './draftStore'
import { readSheet } from './sheet/readSheet'

/** Takes in the starter sheet, once for each edition of it: in a fresh database, and again after an upgrade. */
export const seedCatalogue = async (context: Context): Promise<void> => {
  const text = await readFile(STARTER_SHEET, 'utf8')
  const starterHash = hashOf(text)
  await context.db.transaction(async (tx) => {
    await tx.insert(catalogueState).values({ revision: 0 }).onConflictDoNothing()
    const [state] = await tx.select().from(catalogueState).for('update')
    if (state!.starterHash === starterHash) return
    const draft = await openDraft(tx, context)
    applyStarter(draft, (await readSheet(text)).rows)
    await saveDraft(tx, draft)
    await tx.update(catalogueState).set({ starterHash })
    // Undoing an earlier import would bring back the old estimates, perhaps on another scale than the new items'.
    await tx.delete(lastImport)
  })
}
