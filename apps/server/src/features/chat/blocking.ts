import { MINUTE_MS } from '@pet-trade/core'
import type { BlockedPage } from '@pet-trade/core/api/chat'
import { and, desc, eq, lt } from 'drizzle-orm'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { blocks } from '#server/db/schema/chat'
import { invalid, notFound } from '#server/http/errors'
import { limitRate, type Rate } from '#server/shared/rateLimit'
import { userSummaryColumns, userSummaryOf } from '#server/shared/users'
import { NEWEST, PAGE_SIZE, pageOf } from './paging'
import { findPlayer } from './players'

const BLOCKING_RATE: Rate = { name: 'block', max: 60, windowMs: MINUTE_MS }

/** Blocks or unblocks a player. Doing either twice changes nothing. */
export const setBlocked = async (context: Context, blockerId: string, playerId: string, isBlocked: boolean): Promise<void> => {
  const { db, clock, live } = context
  await limitRate(context, BLOCKING_RATE, blockerId)
  const blockedId = (await findPlayer(context, playerId))?.id
  if (!blockedId) throw notFound('player')
  if (blockedId === blockerId) throw invalid('id', 'You cannot block yourself.')

  const changed = await (
    isBlocked
      ? db.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing()
      : db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
  ).returning()
  if (changed.length === 0) return
  live.refresh([blockerId, blockedId], 'chat')
  live.refresh([blockerId, blockedId], 'trades')
}

export const listBlocked = async ({ db, clock }: Context, blockerId: string, cursor = NEWEST): Promise<BlockedPage> => {
  const fetched = await db
    .select({ seq: blocks.seq, player: userSummaryColumns })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), lt(blocks.seq, cursor)))
    .orderBy(desc(blocks.seq))
    .limit(PAGE_SIZE + 1)
  const { rows, nextCursor } = pageOf(fetched, ({ seq }) => seq)
  return { players: rows.map(({ player }) => userSummaryOf(player, clock.now())), nextCursor }
}
