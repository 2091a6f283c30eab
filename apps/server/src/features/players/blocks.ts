import { and, eq, or, type SQL } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { accountBlocks } from '#server/db/schema/chat'

const blocked = (blockerId: string, blockedId: string): SQL | undefined =>
  and(eq(accountBlocks.blockerId, blockerId), eq(accountBlocks.blockedId, blockedId))

export const hasBlocked = async (db: Db, blockerId: string, blockedId: string): Promise<boolean> =>
  (await db.$count(accountBlocks, blocked(blockerId, blockedId))) > 0

/** Whether either player has blocked the other. */
export const isBlockedBetween = async (db: Db, one: string, other: string): Promise<boolean> =>
  (await db.$count(accountBlocks, or(blocked(one, other), blocked(other, one)))) > 0
