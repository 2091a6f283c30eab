import { REPORTS_TO_SUSPECT, scamStatusOf, usernameKeyOf } from '@pet-trade/core'
import type { ScammerResults } from '@pet-trade/core/api/scams'
import { sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { scamReports } from '#server/db/schema/safety'
import { evidenceUrlOf } from './evidence'
import { standingColumns } from './standing'

const MAX_RESULTS = 20
const MAX_PICTURES = 12

const { usernameKey } = scamReports
const { pending, confirmed } = standingColumns

const newestEvidence = sql<string[]>`array(
  select picture.image_id::text from scam_reports report join scam_evidence picture on picture.report_id = report.id
  where report.username_key = scam_reports.username_key and report.status = 'confirmed'
  order by report.seq desc, picture.seq limit ${sql.raw(String(MAX_PICTURES))})`

/**
 * Walks the index in byte order from the prefix and stops at a full page, so a short prefix costs no more than a long one
 * and an exact match comes first. A range, unlike LIKE, gives no character a meaning.
 */
const listedFrom = prepared((db) => {
  const prefix = sql.placeholder('prefix')
  return db
    .select({ ...standingColumns, imageIds: newestEvidence })
    .from(scamReports)
    .where(sql`${usernameKey} ~>=~ ${prefix} and ${usernameKey} ~<~ (${prefix} || '~')`)
    .groupBy(usernameKey)
    .having(sql`${confirmed} > 0 or ${pending} >= ${REPORTS_TO_SUSPECT}`)
    .orderBy(sql`${usernameKey} using ~<~`)
    .limit(MAX_RESULTS + 1)
    .prepare('listed_from')
})

export const searchScammers = async (db: Db, username: string): Promise<ScammerResults> => {
  const prefix = usernameKeyOf(username)
  const names = prefix ? await listedFrom(db).execute({ prefix }) : []
  const results = names.slice(0, MAX_RESULTS).map((name) => ({
    gameUsername: name.gameUsername,
    status: scamStatusOf(name)!,
    reportCount: name.pending + name.confirmed,
    confirmedReports: name.confirmed,
    imageUrls: name.imageIds.map(evidenceUrlOf),
  }))
  return { results, hasMore: names.length > MAX_RESULTS }
}
