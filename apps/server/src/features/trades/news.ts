import type { NoticeKind } from '@pet-trade/core'
import type { Subject } from '@pet-trade/core/api/live'
import type { TradeState } from '@pet-trade/core/api/tradeSummary'
import { sql } from 'drizzle-orm'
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

/** A player, and a trade that they have a part in. */
export interface Party {
  trade: TradeRow
  userId: string
}

export const ownerOf = (trade: TradeRow): Party => ({ trade, userId: trade.ownerId })

/** For a change that a trade's page shows and its card does not. Its owner and these players also have it in their lists. */
export const publishOffers = ({ live }: Context, parties: Party[]): void => {
  for (const id of new Set(parties.map(({ trade }) => trade.id))) live.publish(`trade:${id}`)
  live.refresh([...new Set(parties.flatMap(({ trade, userId }) => [trade.ownerId, userId]))], 'trades')
}

/** Brings every open screen that shows these trades up to date. Call it after the change, in the same transaction. */
export const publishTrades = async (context: Context, changed: TradeRow[]): Promise<void> => {
  const subjects = changed.map(({ id }): Subject => `${CARD}${id}`)
  for (const [subject, card] of await cardsOf(context, subjects)) context.live.publish(subject, card)
  publishOffers(context, changed.map(ownerOf))
}

/** A notice calls a trade by the first item that it gives. A player gets one for each trade. */
export const notifyAbout = async (context: Context, kind: NoticeKind, parties: Party[]): Promise<void> => {
  if (parties.length === 0) return
  const told = parties.map(({ trade, userId }) => ({ id: userId, trade: trade.id, facts: { itemId: trade.give[0]?.itemId } }))
  const players = sql`select distinct * from json_to_recordset(${JSON.stringify(told)}::text::json) as (id uuid, trade uuid, facts jsonb)`
  await notify(context, players, { kind, tradeId: sql`trade`, facts: sql`facts` })
}
