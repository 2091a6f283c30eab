import { and, count, eq, sum } from 'drizzle-orm'
import { hasBlocked, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { users } from '#server/db/schema/accounts'
import type { PersonId } from '#server/db/schema/people'
import { partnerRatings, ratings } from '#server/db/schema/tradeMarks'
import { Refusal } from '#server/http/errors'
import { changeTrade } from './changeTrade'
import { findDeals } from './status'

/** A profile's rating is the mean of each partner's latest. A player's own other accounts are not partners. */
const countRating = async (tx: Db, ratedId: string, personId: PersonId, stars: number): Promise<void> => {
  const [rated] = await tx.select().from(users).where(eq(users.id, ratedId)).for('no key update')
  if (!rated || rated.personId === personId) return
  await tx
    .insert(partnerRatings)
    .values({ ratedId, personId, stars })
    .onConflictDoUpdate({ target: [partnerRatings.ratedId, partnerRatings.personId], set: { stars } })
  const [totals] = await tx
    .select({ ratingSum: sum(partnerRatings.stars).mapWith(Number), ratingCount: count() })
    .from(partnerRatings)
    .where(eq(partnerRatings.ratedId, ratedId))
  await tx.update(users).set(totals!).where(eq(users.id, ratedId))
}

/** Each party to a completed trade rates the other once. Sending the same stars again changes nothing. */
export const rateTrade = (outer: Context, viewer: Viewer, tradeId: string, stars: number): Promise<void> =>
  changeTrade(outer, viewer, tradeId, async ({ context, tx, trade, now }) => {
    const partnerId = (await findDeals(tx, [trade]))[0]?.fromUserId
    if (viewer.id !== trade.ownerId && viewer.id !== partnerId)
      throw new Refusal(403, 'not_yours', 'Only the two players in a trade can rate it.')
    if (trade.status !== 'completed') throw new Refusal(409, 'not_completed', 'You can rate once the trade is completed.')
    if (!partnerId) throw new Refusal(409, 'partner_gone', 'The other player has deleted their account.')

    const [earlier] = await tx
      .select()
      .from(ratings)
      .where(and(eq(ratings.raterId, viewer.id), eq(ratings.tradeId, tradeId)))
    if (earlier?.stars === stars) return
    if (earlier) throw new Refusal(409, 'already_rated', 'You have already rated this trade.')

    const ratedId = viewer.id === partnerId ? trade.ownerId : partnerId
    if (await hasBlocked(tx, ratedId, viewer.id)) throw new Refusal(403, 'blocked', 'You cannot rate this player.')
    await tx.insert(ratings).values({ raterId: viewer.id, tradeId, stars, createdAt: now })
    await countRating(tx, ratedId, viewer.personId, stars)
    for (const topic of ['trades', 'me'] as const) context.live.refresh([viewer.id, ratedId], topic)
    context.live.publish(`player:${ratedId}`)
  })
