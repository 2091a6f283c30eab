import { and, eq, sql } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { ratings } from '#server/db/schema/tradeMarks'
import { Refusal } from '#server/http/errors'
import { changeTrade, findAcceptedOffer } from './changeTrade'

/** Each party to a completed trade rates the other once. Sending the same stars again changes nothing. */
export const rateTrade = async (context: Context, viewer: Viewer, tradeId: string, stars: number): Promise<void> => {
  const rated = await changeTrade(context, viewer, tradeId, async ({ tx, trade, now, tell }) => {
    const partnerId = (await findAcceptedOffer(tx, tradeId))?.fromUserId
    if (viewer.id !== trade.ownerId && viewer.id !== partnerId)
      throw new Refusal(403, 'not_yours', 'Only the two players in a trade can rate it.')
    if (trade.status !== 'completed') throw new Refusal(409, 'not_completed', 'You can rate once the trade is completed.')
    if (!partnerId) throw new Refusal(409, 'partner_gone', 'The other player has deleted their account.')

    const [earlier] = await tx
      .select()
      .from(ratings)
      .where(and(eq(ratings.raterId, viewer.id), eq(ratings.tradeId, tradeId)))
    if (earlier?.stars === stars) return []
    if (earlier) throw new Refusal(409, 'already_rated', 'You have already rated this trade.')

    const ratedId = viewer.id === partnerId ? trade.ownerId : partnerId
    await tx.insert(ratings).values({ raterId: viewer.id, tradeId, stars, createdAt: now })
    await tx
      .update(users)
      .set({ ratingSum: sql`${users.ratingSum} + ${stars}`, ratingCount: sql`${users.ratingCount} + 1` })
      .where(eq(users.id, ratedId))
    tell(ratedId)
    return [ratedId]
  })
  context.live.refresh(rated, 'me')
}
