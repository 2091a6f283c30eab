import { isDeepStrictEqual } from 'node:util'
import { DAY_MS, HOUR_MS, MINUTE_MS, NO_WISHES, withWishChange } from '@pet-trade/core'
import type { WishChange, WishList } from '@pet-trade/core/api/wishes'
import { and, arrayOverlaps, eq, gt, ne, notExists, notInArray, sql, type SQL } from 'drizzle-orm'
import { isSuspensionOf, lockAccount, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { accountBlocks } from '#server/db/schema/chat'
import { suspensions } from '#server/db/schema/people'
import { wishLists } from '#server/db/schema/wishes'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { inTransaction } from '#server/plumbing/transaction'

const SYNC_RATE: Rate = { name: 'wishes', max: 240, windowMs: MINUTE_MS }
const RECENTLY_MS = 7 * DAY_MS

export const syncWishes = async (context: Context, { id: userId, personId }: Viewer, change: WishChange): Promise<WishList> => {
  await limitRate(context, SYNC_RATE, personId)
  const { byId } = await context.catalogue.current()
  return inTransaction(context, async ({ db, clock, live }) => {
    await lockAccount(db, userId)
    const [{ before, activeAt } = { before: NO_WISHES, activeAt: clock.now() }] = await db
      .select({ before: { itemIds: wishLists.itemIds, isTold: wishLists.isTold }, activeAt: wishLists.activeAt })
      .from(wishLists)
      .where(eq(wishLists.userId, userId))
    const list = withWishChange(before, { ...change, add: change.add?.filter((id) => byId.has(id)) })
    const hasChanged = !isDeepStrictEqual(list, before)
    if (hasChanged || clock.now().getTime() - activeAt.getTime() > HOUR_MS) {
      const set = { ...list, activeAt: clock.now() }
      await db
        .insert(wishLists)
        .values({ userId, personId, ...set })
        .onConflictDoUpdate({ target: wishLists.userId, set })
    }
    if (hasChanged) live.refresh([userId], 'wishes')
    return list
  })
}

const itemIdsQuery = prepared((db) =>
  db
    .select({ itemIds: wishLists.itemIds })
    .from(wishLists)
    .where(eq(wishLists.userId, sql.placeholder('userId')))
    .prepare('wished_items')
)

export const wishedItemIds = async (db: Db, userId: string): Promise<string[]> =>
  (await itemIdsQuery(db).execute({ userId }))[0]?.itemIds ?? []

/** Picks the wish lists of the recently active players who wish for one of these items and could trade with `owner`. */
export const isWisher = ({ db, clock }: Context, owner: Viewer, itemIds: string[]): SQL => {
  const { blockerId, blockedId } = accountBlocks
  return and(
    arrayOverlaps(wishLists.itemIds, itemIds),
    gt(wishLists.activeAt, new Date(clock.now().getTime() - RECENTLY_MS)),
    ne(wishLists.personId, owner.personId),
    notInArray(wishLists.userId, db.select({ blockedId }).from(accountBlocks).where(eq(blockerId, owner.id))),
    notInArray(wishLists.userId, db.select({ blockerId }).from(accountBlocks).where(eq(blockedId, owner.id))),
    notExists(db.select().from(suspensions).where(isSuspensionOf(wishLists.personId, clock.now())))
  )!
}
