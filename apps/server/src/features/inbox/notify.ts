import type { NoticeFacts, NoticeKind } from '@pet-trade/core'
import { and, eq, SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '#server/context'
import { notices } from '#server/db/schema/inbox'

/** The trade and the facts are each the same for all, or another column of the players' query. */
export interface Notice {
  kind: NoticeKind
  tradeId?: string | SQL
  facts?: NoticeFacts | SQL
}

const jsonOf = (facts: NoticeFacts): SQL => sql`${JSON.stringify(facts)}::text::jsonb`

/**
 * Stores one notice for each player, in one statement, and tells their open apps. Call it in the transaction that causes it.
 * `players` is a list of ids, or a query with a row for each notice, whose first column is the id.
 */
export const notify = async (
  { db, clock, live }: Context,
  players: string[] | SQLWrapper,
  { kind, tradeId, facts = {} }: Notice
): Promise<void> => {
  if (Array.isArray(players) && players.length === 0) return
  const ids = Array.isArray(players) ? sql`select distinct unnest(${sql.param(players)}::uuid[])` : players.getSQL()
  const said = facts instanceof SQL ? facts : jsonOf(facts)
  const { rows } = await db.execute<{ told: string[] | null }>(sql`
    with stored as (
      insert into notices (user_id, kind, trade_id, facts, created_at)
      select id, ${kind}, ${tradeId ?? null}::uuid, ${said}, ${clock.now().toISOString()}::timestamptz
      from (${ids}) players (id)
      returning user_id
    )
    select json_agg(user_id) as told from stored`)
  live.refresh(rows[0]!.told ?? [], 'inbox')
}

const hasFacts = (userId: string, facts: NoticeFacts): SQL =>
  and(eq(notices.userId, userId), sql`${notices.facts} @> ${jsonOf(facts)}`)!

/** Corrects a player's notice, known by some of its facts. It keeps its place, and stays read if it was. */
export const reviseNotice = async (
  { db, live }: Context,
  userId: string,
  known: NoticeFacts,
  facts: NoticeFacts
): Promise<void> => {
  await db
    .update(notices)
    .set({ facts: sql`${notices.facts} || ${jsonOf(facts)}` })
    .where(hasFacts(userId, known))
  live.refresh([userId], 'inbox')
}

/** For a notice that is no longer true. */
export const takeBackNotice = async ({ db, live }: Context, userId: string, known: NoticeFacts): Promise<void> => {
  await db.delete(notices).where(hasFacts(userId, known))
  live.refresh([userId], 'inbox')
}
