import { MAX_PINNED, type Side } from '@pet-trade/core'
import { eq, sql, type SQL } from 'drizzle-orm'
import { tradeSummaryColumns, type TradeSummaryRow } from '#features/trades'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { users } from '#server/db/schema/accounts'
import { trades } from '#server/db/schema/trades'
import { PAGE_SIZE } from '#server/plumbing/paging'

/** A page is read with one row more, which tells whether another follows. */
const ROWS = sql.raw(String(PAGE_SIZE + 1))
const PINS = sql.raw(String(MAX_PINNED))

/** `give` and `get` each name an item that the trade must have on that side. */
export interface FeedArguments extends Record<Side, string | null> {
  now: string
  viewerId: string | null
  /** The place in the list where a later page starts. */
  until: string | null
  seq: number | null
  /** The trades that a first page is to pin if it can, or that it did pin. */
  pins: number[]
}

export interface FeedRow extends TradeSummaryRow {
  /** For a pinned trade, the number of boosts found, which exceeds the pins when there are more. Otherwise 0. */
  found: number
}

const argument = (name: keyof FeedArguments, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`

/** Behind this the planner cannot see the arguments, so it keeps one plan and never trades the ordered indexes for a sort. */
const ASKED = sql`asked as materialized (
  select ${argument('now', 'timestamptz')} as now, ${argument('give', 'text')} as give, ${argument('get', 'text')} as get,
    ${argument('until', 'timestamptz')} as until, ${argument('seq', 'bigint')} as seq, ${argument('pins', 'bigint[]')} as pins,
    array(
      select blocked_id from account_blocks where blocker_id = ${argument('viewerId', 'uuid')}
      union all select blocker_id from account_blocks where blocked_id = ${argument('viewerId', 'uuid')}
    ) as blocked
)`

const NEWEST = sql`listed.seq desc`
const NEWEST_BOOST = sql`listed.boosted_until desc, listed.seq desc`
const IS_BOOSTED = sql`listed.boosted_until > asked.now`

const VISIBLE = sql`select ctid as address, seq, boosted_until from trades
  where status = 'open' and closes_at > asked.now and owner_id <> all(asked.blocked)`

const visibleTrade = (seq: SQL): SQL => sql`lateral (${VISIBLE} and seq = ${seq} limit 1)`

const holding = (item: SQL): SQL => sql`select seq, boosted_until from trade_items where (item_id, side) = (${item})`

/** Of two items, the one whose trades lie further apart is the quicker to go through. */
const RARER = sql`lateral (
  select * from (values (asked.give, 'give', asked.get, 'get'), (asked.get, 'get', asked.give, 'give')) one (id, at, other_id, other_at)
  order by (select seq from (${holding(sql`one.id, one.at`)}) listed order by ${NEWEST} offset 50 limit 1) nulls first limit 1
) rarer`

/** The first open trades, in an index's order, that the viewer may see and that hold the items asked for on these sides. */
const firstOpen = ([side, other]: Side[], condition: SQL, order: SQL, limit: SQL): SQL => {
  const first = (source: SQL): SQL => sql`lateral (${source} where ${condition} order by ${order} limit ${limit}) listed`
  if (!side) return sql`select listed.* from asked, ${first(sql`select * from (${VISIBLE}) listed`)}`
  const withOne = sql`select trade.* from (${holding(sql.raw(`asked.${side}, '${side}'`))}) listed, ${visibleTrade(sql`listed.seq`)} trade`
  const withBoth = sql`select trade.* from (${holding(sql`rarer.id, rarer.at`)}) listed,
    lateral (select seq from (${holding(sql`other_id, other_at`)}) other where seq = listed.seq limit 1) paired,
    ${visibleTrade(sql`paired.seq`)} trade`
  return sql`select listed.* from asked, ${other ? sql`${RARER}, ${first(withBoth)}` : first(withOne)}`
}

/** The newest boost, then those proposed, then the next newest if places are left; then the other trades by age. */
const firstPage = (sides: Side[]): SQL => sql`
  with ${ASKED}, running as (
    select *, count(*) over ()::int as found, row_number() over (order by ${NEWEST_BOOST}) as age from (
      ${firstOpen(sides, IS_BOOSTED, NEWEST_BOOST, sql`${PINS} + 1`)} union
      select listed.* from asked, unnest(asked.pins) proposed, ${visibleTrade(sql`proposed`)} listed where ${IS_BOOSTED}
    ) listed
  ), pinned as (
    select address, running.seq, row_number() over (order by age > 1, array_position(asked.pins, running.seq), age) as place, found
    from asked, running order by place limit ${PINS}
  )
  select * from pinned union all
  select address, seq, null, 0 from (${firstOpen(sides, sql`true`, NEWEST, ROWS)}) rest where seq not in (select seq from pinned)
  order by place, seq desc limit ${ROWS}`

const laterPage = (sides: Side[]): SQL => sql`
  with ${ASKED} select address, seq, 0 as place, 0 as found
  from (${firstOpen(sides, sql`listed.seq < asked.seq and listed.seq <> all(asked.pins)`, NEWEST, ROWS)}) listed`

const IS_OLDER_BOOST = sql`${IS_BOOSTED} and (listed.boosted_until, listed.seq) < (asked.until, asked.seq)`

const boostedPage = (sides: Side[]): SQL => sql`
  with ${ASKED} select address, seq, row_number() over (order by ${NEWEST_BOOST}) as place, 0 as found
  from (${firstOpen(sides, IS_OLDER_BOOST, NEWEST_BOOST, ROWS)}) listed`

type ReadRows = (db: Db, asked: FeedArguments) => Promise<FeedRow[]>

/** One statement for each set of filters. */
const readerOf = (name: string, pageOf: (sides: Side[]) => SQL): ReadRows => {
  const statementOf = (...sides: Side[]) =>
    prepared((db) =>
      db
        .select({ ...tradeSummaryColumns, found: sql<number>`page.found` })
        .from(sql`(${pageOf(sides)}) page`)
        // Within one statement a row's address is as sure as its id, and needs no index.
        .innerJoin(trades, sql`${trades}.ctid = page.address`)
        .innerJoin(users, eq(users.id, trades.ownerId))
        .orderBy(sql`page.place, page.seq desc`)
        .prepare([name, ...sides].join('_'))
    )
  const [all, has, wants, both] = [statementOf(), statementOf('give'), statementOf('get'), statementOf('give', 'get')]
  return (db, asked) => (asked.give ? (asked.get ? both : has) : asked.get ? wants : all)(db).execute({ ...asked })
}

export const readFirstPage = readerOf('feed_first', firstPage)
export const readLaterPage = readerOf('feed_later', laterPage)
export const readBoostedPage = readerOf('feed_boosted', boostedPage)
