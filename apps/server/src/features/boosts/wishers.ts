import { DAILY_WISH_NOTICES, utcDayOf } from '@pet-trade/core'
import { and, count, countDistinct, eq, gte, notInArray, sql, type SQL } from 'drizzle-orm'
import { notify } from '#features/inbox'
import type { Viewer } from '#features/players'
import { isWisher } from '#features/wishes'
import type { Context } from '#server/context'
import { isWishNotice, notices } from '#server/db/schema/inbox'
import { trades, type TradeRow } from '#server/db/schema/trades'
import { wishLists } from '#server/db/schema/wishes'
import { notFound } from '#server/http/errors'

const givenIdsOf = ({ give }: Pick<TradeRow, 'give'>): string[] => [...new Set(give.map(({ itemId }) => itemId))]

export const countWishers = async (context: Context, owner: Viewer, tradeId: string): Promise<number> => {
  const { db } = context
  const [trade] = await db
    .select({ give: trades.give })
    .from(trades)
    .where(and(eq(trades.id, tradeId), eq(trades.ownerId, owner.id)))
  if (!trade) throw notFound('trade')
  const [found] = await db
    .select({ people: countDistinct(wishLists.personId) })
    .from(wishLists)
    .where(isWisher(context, owner, givenIdsOf(trade)))
  return found!.people
}

/** Each is told of the first item in the trade that they wish for. */
export const tellWishers = async (context: Context, owner: Viewer, trade: TradeRow): Promise<void> => {
  const { db, clock } = context
  // Boosts take turns here, so that two at once cannot both give a player their last notice of the day.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('wish notices', 0))`)
  const toldEnough = db
    .select({ userId: notices.userId })
    .from(notices)
    .where(and(isWishNotice, gte(notices.createdAt, new Date(utcDayOf(clock.now())))))
    .groupBy(notices.userId)
    .having(gte(count(), DAILY_WISH_NOTICES))
  const itemIds = givenIdsOf(trade)
  const factsIf = (itemId: string): SQL =>
    sql`when ${itemId} = any(${wishLists.itemIds}) then ${JSON.stringify({ itemId })}::text::jsonb `
  const wishers = db
    .select({ userId: wishLists.userId, facts: sql`case ${sql.join(itemIds.map(factsIf))} end`.as('facts') })
    .from(wishLists)
    .where(and(isWisher(context, owner, itemIds), eq(wishLists.isTold, true), notInArray(wishLists.userId, toldEnough)))
  await notify(context, wishers, { kind: 'wish_boosted', tradeId: trade.id, facts: sql`facts` })
}
