import { DAY_MS, MAX_OWNED_STACKS, withChanges } from '@pet-trade/core'
import type { OwnedEdit, OwnedReply } from '@pet-trade/core/api/owned'
import { eq, lte } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { ownedEditReceipts, ownedLists } from '#server/db/schema/owned'
import { inTransaction } from '#server/plumbing/transaction'

const MEMORY_MS = 365 * DAY_MS

export const forgetOldReceipts: Job = {
  name: 'forget-old-item-edits',
  everyMs: DAY_MS,
  run: async ({ db, clock }) => {
    await db.delete(ownedEditReceipts).where(lte(ownedEditReceipts.at, new Date(clock.now().getTime() - MEMORY_MS)))
  },
}

export const readList = async ({ db }: Context, userId: string): Promise<OwnedReply> => {
  const [list] = await db.select().from(ownedLists).where(eq(ownedLists.userId, userId))
  return { stacks: list?.stacks ?? [], leftOut: 0 }
}

export const editList = (context: Context, userId: string, edits: OwnedEdit[]): Promise<OwnedReply> =>
  inTransaction(context, async ({ db, clock, live }) => {
    // This locks the list, whether it was there or not.
    const [list] = await db
      .insert(ownedLists)
      .values({ userId, stacks: [] })
      .onConflictDoUpdate({ target: ownedLists.userId, set: { userId } })
      .returning()
    const receipts = await db
      .insert(ownedEditReceipts)
      .values(edits.map(({ id }) => ({ userId, editId: id, at: clock.now() })))
      .onConflictDoNothing()
      .returning()
    const newIds = new Set(receipts.map(({ editId }) => editId))
    const changed = withChanges(
      list!.stacks,
      edits.flatMap(({ id, changes }) => (newIds.delete(id.toLowerCase()) ? changes : []))
    )
    const stacks = changed.slice(0, MAX_OWNED_STACKS)

    if (receipts.length > 0) {
      await db.update(ownedLists).set({ stacks }).where(eq(ownedLists.userId, userId))
      live.refresh([userId], 'owned')
    }
    return { stacks, leftOut: changed.length - stacks.length }
  })
