import { and, eq, or } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { blocks } from '#server/db/schema/chat'

/** Whether either player has blocked the other. */
export const isBlockedBetween = async (db: Db, one: string, other: string): Promise<boolean> => {
  const blocked = (blockerId: string, blockedId: string) => and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))
  return (await db.$count(blocks, or(blocked(one, other), blocked(other, one)))) > 0
}
