import type { NoticeFacts, NoticeKind } from '@pet-trade/core'
import { sql, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '#server/context'

export interface Notice {
  kind: NoticeKind
  tradeId?: string
  facts?: NoticeFacts
}

/**
 * Stores one notice for each player, in one statement, and tells their open apps. Call it in the transaction that causes it.
 * `players` is a list of ids, or a query whose only column is the id.
 */
export const notify = async (
  { db, clock, live }: Context,
  players: string[] | SQLWrapper,
  { kind, tradeId, facts = {} }: Notice
): Promise<void> => {
  if (Array.isArray(players) && players.length === 0) return
  const ids = Array.isArray(players) ? sql`select unnest(${sql.param(players)}::uuid[])` : players.getSQL()
  const { rows } = await db.execute<{ told: string[] | null }>(sql`
    with stored as (
      insert into notices (user_id, kind, trade_id, facts, created_at)
      select id, ${kind}, ${tradeId ?? null}::uuid, ${JSON.stringify(facts)}::text::jsonb, ${clock.now().toISOString()}::timestamptz
      from (${ids}) players (id) group by id
      returning user_id
    )
    select json_agg(user_id) as told from stored`)
  live.refresh(rows[0]!.told ?? [], 'inbox')
}
