import { MAX_SHOWN_OFFERS, type TradeStatus } from '@pet-trade/core'
import type { TradeDetail, TradeOffer } from '@pet-trade/core/api/trades'
import { and, desc, eq, sql } from 'drizzle-orm'
import { userSummaryColumns, userSummaryOf, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { users } from '#server/db/schema/accounts'
import { ratings, savedTrades } from '#server/db/schema/tradeMarks'
import { offers, trades, type OfferRow } from '#server/db/schema/trades'
import { notFound } from '#server/http/errors'
import { requireVisible } from './checks'
import { noteOf, tradeSummaryColumns, tradeSummaryOf } from './summaries'

const { id, items, status, wasAccepted, createdAt } = offers
export const offerColumns = { id, items, status, wasAccepted, createdAt }

/** No offer stands on a closed trade, whether or not the job that records a trade's closing has run. */
export const offerOf = (offer: Pick<OfferRow, keyof typeof offerColumns>, tradeStatus: TradeStatus): Omit<TradeOffer, 'from'> => {
  const status = tradeStatus === 'closed' && offer.status !== 'withdrawn' ? 'declined' : offer.status
  const isCalledOff = offer.wasAccepted && status !== 'accepted'
  return { id: offer.id, items: offer.items, status, isCalledOff, createdAt: offer.createdAt.toISOString() }
}

const tradeId = sql.placeholder('tradeId')
const viewerId = sql.placeholder('viewerId')

const tradeQuery = prepared((db) =>
  db
    .select({
      ...tradeSummaryColumns,
      completedAt: trades.completedAt,
      savedAt: savedTrades.savedAt,
      myRating: ratings.stars,
    })
    .from(trades)
    .leftJoin(users, eq(users.id, trades.ownerId))
    .leftJoin(savedTrades, and(eq(savedTrades.tradeId, trades.id), eq(savedTrades.userId, viewerId)))
    .leftJoin(ratings, and(eq(ratings.tradeId, trades.id), eq(ratings.raterId, viewerId)))
    .where(eq(trades.id, tradeId))
    .prepare('trade_detail')
)

const offersQuery = prepared((db) =>
  db
    .select({ ...offerColumns, from: userSummaryColumns, total: sql`count(*) over ()`.mapWith(Number) })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.fromUserId))
    .where(eq(offers.tradeId, tradeId))
    .orderBy(
      desc(sql`${offers.status} = 'accepted'`),
      desc(eq(offers.fromUserId, viewerId)),
      desc(sql`${offers.status} = 'pending'`),
      offers.seq
    )
    .limit(MAX_SHOWN_OFFERS)
    .prepare('trade_offers')
)

export const tradeDetailOf = async ({ db, clock }: Context, viewer: Viewer | null, id: string): Promise<TradeDetail> => {
  const now = clock.now()
  const ids = { tradeId: id, viewerId: viewer?.id ?? null }
  const [[trade], offerRows] = await Promise.all([tradeQuery(db).execute(ids), offersQuery(db).execute(ids)])
  const isPartner = offerRows.some(({ status, from }) => status === 'accepted' && from.id === viewer?.id)
  if (!trade || !(trade.owner || isPartner)) throw notFound('trade')

  const summary = tradeSummaryOf(trade, now)
  requireVisible(trade.status, summary.owner.id, viewer)
  return {
    ...summary,
    note: noteOf(trade, now),
    offers: offerRows.map((offer) => ({ ...offerOf(offer, summary.status), from: userSummaryOf(offer.from, now) })),
    offerCount: offerRows[0]?.total ?? 0,
    completedAt: trade.completedAt?.toISOString() ?? null,
    isSaved: Boolean(viewer?.isPro && trade.savedAt),
    myRating: trade.myRating,
  }
}
