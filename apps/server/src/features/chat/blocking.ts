import { MINUTE_MS } from '@pet-trade/core'
import type { BlockedPage } from '@pet-trade/core/api/chat'
import { and, desc, eq, lt } from 'drizzle-orm'
import { requirePlayer, userSummaryColumns, userSummaryOf } from '#features/players'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { blocks } from '#server/db/schema/chat'
import { invalid } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { CHAT_PAGE_SIZE, NEWEST, pageOf } from '#server/plumbing/paging'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { inTransaction } from '#server/plumbing/transaction'

const BLOCKING_RATE: Rate = { name: 'block', max: 60, windowMs: MINUTE_MS }

/** Blocks or unblocks a player. Doing either twice changes nothing. */
export const setBlocked = async (context: Context, blockerId: string, playerId: string, isBlocked: boolean): Promise<void> => {
  const { db, clock, live } = context
  await limitRate(context, BLOCKING_RATE, blockerId)
  const { id: blockedId } = await requirePlayer(db, playerId)
  if (blockedId === blockerId) throw invalid('id', 'You cannot block yourself.')

  const changed = await inTransaction(context, async (inside) => {
    const rows = await (
      isBlocked
        ? inside.db.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing()
        : inside.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    ).returning()
    if (isBlocked) await announce(inside, 'playerBlocked', { blockerId, blockedId })
    return rows
  })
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
    .limit(CHAT_PAGE_SIZE + 1)
  const { rows, nextCursor } = pageOf(fetched, CHAT_PAGE_SIZE)
  return { players: rows.map(({ player }) => userSummaryOf(player, clock.now())), nextCursor }
}
