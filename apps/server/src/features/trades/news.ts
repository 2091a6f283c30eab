import type { NoticeKind } from '@pet-trade/core'
import type { Subject } from '@pet-trade/core/api/live'
import type { TradeState } from '@pet-trade/core/api/tradeSummary'
import { notify } from '#features/inbox'
import type { Context } from '#server/context'
import type { TradeRow } from '#server/db/schema/trades'
import { findTradeSummaries } from './summaries'

const CARD = 'card:'

/** The cards among these subjects as they are now: null for a trade that is hidden or gone. */
const cardsOf = async ({ db, clock }: Context, subjects: Subject[]): Promise<[Subject, TradeState | null][]> => {
  const ids = subjects.filter((subject) => subject.startsWith(CARD)).map((subject) => subject.slice(CARD.length))
  const found = await findTradeSummaries(db, ids, clock.now())
  return ids.map((id) => {
    const card = found.get(id)
    if (!card || card.status === 'hidden') return [`${CARD}${id}`, null]
    const { status, agreed, completedTotals, boostedUntil } = card
    return [`${CARD}${id}`, { status, agreed, completedTotals, boostedUntil }]
  })
}

/** A page differs by viewer, so its app is told to read it again. */
export const tradeNewsOf = async (context: Context, subjects: Subject[]): Promise<[Subject, unknown][]> => [
  ...subjects.filter((subject) => subject.startsWith('trade:')).map((subject): [Subject, undefined] => [subject, undefined]),
  ...(await cardsOf(context, subjects)),
]

type Owned = Pick<TradeRow, 'id' | 'ownerId'>

/** For a change that the trade's page shows and its card does not. The owner and these makers also have it in their lists. */
export const publishOffers = ({ live }: Context, trade: Owned, makerIds: string[]): void => {
  live.publish(`trade:${trade.id}`)
  live.refresh([trade.ownerId, ...makerIds], 'trades')
}

/** Brings every open screen that shows this trade up to date. Call it after the change, in the same transaction. */
export const publishTrade = async (context: Context, trade: Owned, makerIds: string[] = []): Promise<void> => {
  for (const [subject, card] of await cardsOf(context, [`${CARD}${trade.id}`])) context.live.publish(subject, card)
  publishOffers(context, trade, makerIds)
}

/** A notice calls a trade by the first item that it gives. */
export const notifyAbout = (context: Context, trade: TradeRow, kind: NoticeKind, userIds: string[]): Promise<void> =>
  notify(context, userIds, { kind, tradeId: trade.id, facts: { itemId: trade.give[0]?.itemId } })
