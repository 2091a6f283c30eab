import { MAX_PINNED } from '@pet-trade/core'
import { eq, sql, type SQL } from 'drizzle-orm'
import { tradeSummaryColumns, type TradeSummaryRow } from '#features/trades'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { users } from '#server/db/schema/accounts'
import { SLOTS, trades, wantedIn } from '#server/db/schema/trades'

export const PAGE_SIZE = 20

/** A page is read with one row more, which tells whether another follows. */
const ROWS = sql.raw(String(PAGE_SIZE + 1))
const PINS = sql.raw(String(MAX_PINNED))

export interface FeedArguments {
  now: string
  viewerId: string | null
  wants: string | null
  /** A place in the list: where a later page starts, or where the first page takes its turn of boosts. */
  until: string | null
  seq: number | null
  /** The trades that the first page pinned. */
  skipped: number[]
}

export interface FeedRow extends TradeSummaryRow {
  /** For a pinned trade, the number of boosts found, which exceeds the pins when there are more. Otherwise 0. */
  found: number
}

const argument = (name: keyof FeedArguments, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`

/** Behind this the planner cannot see the arguments, so it keeps one plan and never trades the ordered indexes for a sort. */
const ASKED = sql`asked as materialized (
  select ${argument('now', 'timestamptz')} as now, ${argument('wants', 'text')} as wants,
    ${argument('until', 'timestamptz')} as until, ${argument('seq', 'bigint')} as seq, ${argument('skipped', 'bigint[]')} as skipped,
    array(
      select blocked_id from account_blocks where blocker_id = ${argument('viewerId', 'uuid')}
      union all select blocker_id from account_blocks where blocked_id = ${argument('viewerId', 'uuid')}
    ) as blocked
)`

interface Order {
  key: SQL
  by: SQL
}

const NEWEST: Order = { key: sql`seq`, by: sql`seq desc` }
const NEWEST_BOOST: Order = { key: sql`boosted_until, seq`, by: sql`boosted_until desc, seq desc` }
const IS_BOOSTED = sql`boosted_until > asked.now`

/** The first open trades in an index's order that the viewer may see. A filter merges the indexes of the nine slots. */
const firstOpen = (isFiltered: boolean, condition: SQL, order: Order, limit: SQL): SQL => {
  const scan = (wanted: SQL): SQL => sql`(
    select ctid as address, seq, boosted_until from trades
    where status = 'open' and closes_at > asked.now and owner_id <> all(asked.blocked) and ${wanted} and ${condition}
    order by ${order.by} limit ${limit})`
  const scans = SLOTS.map((slot) => scan(sql`${wantedIn(slot)} = asked.wants`))
  const merged = sql`(
    select distinct on (${order.key}) *
    from (${sql.join(scans, sql` union all `)}) slots order by ${order.by} limit ${limit})`
  return sql`select listed.* from asked, lateral ${isFiltered ? merged : scan(sql`true`)} listed`
}

/** The newest boost, then those from the turn's place onwards, wrapping round to the newest; then the rest by age. */
const firstPage = (isFiltered: boolean): SQL => sql`
  with ${ASKED}, pins as (
    select address, running.seq, boosted_until, count(*) over ()::int as found from asked, (
      ${firstOpen(isFiltered, IS_BOOSTED, NEWEST_BOOST, sql`${PINS} + 1`)} union
      ${firstOpen(isFiltered, sql`${IS_BOOSTED} and (boosted_until, seq) <= (asked.until, asked.seq)`, NEWEST_BOOST, PINS)}
    ) running
    order by row_number() over (order by boosted_until desc, running.seq desc) > 1,
      (boosted_until, running.seq) > (asked.until, asked.seq), ${NEWEST_BOOST.by}
    limit ${PINS}
  )
  select address, seq, boosted_until as rank, found from pins union all
  select address, seq, null, 0 from (${firstOpen(isFiltered, sql`true`, NEWEST, ROWS)}) rest where seq not in (select seq from pins)
  order by rank desc nulls last, seq desc limit ${ROWS}`

const laterPage = (isFiltered: boolean): SQL => sql`
  with ${ASKED} select address, seq, null as rank, 0 as found
  from (${firstOpen(isFiltered, sql`seq < asked.seq and seq <> all(asked.skipped)`, NEWEST, ROWS)}) rest`

const boostedPage = (isFiltered: boolean): SQL => sql`
  with ${ASKED} select address, seq, boosted_until as rank, 0 as found
  from (${firstOpen(isFiltered, sql`${IS_BOOSTED} and (boosted_until, seq) < (asked.until, asked.seq)`, NEWEST_BOOST, ROWS)}) rest`

type ReadRows = (db: Db, asked: FeedArguments) => Promise<FeedRow[]>

const readerOf = (name: string, pageOf: (isFiltered: boolean) => SQL): ReadRows => {
  const statementOf = (isFiltered: boolean) =>
    prepared((db) =>
      db
        .select({ ...tradeSummaryColumns, found: sql<number>`page.found` })
        .from(sql`(${pageOf(isFiltered)}) page`)
        // Within one statement a row's address is as sure as its id, and needs no index.
        .innerJoin(trades, sql`${trades}.ctid = page.address`)
        .innerJoin(users, eq(users.id, trades.ownerId))
        .orderBy(sql`page.rank desc nulls last, page.seq desc`)
        .prepare(isFiltered ? `${name}_filtered` : name)
    )
  const [whole, filtered] = [statementOf(false), statementOf(true)]
  return (db, asked) => (asked.wants ? filtered : whole)(db).execute({ ...asked })
}

export const readFirstPage = readerOf('feed_first', firstPage)
export const readLaterPage = readerOf('feed_later', laterPage)
export const readBoostedPage = readerOf('feed_boosted', boostedPage)
