import type { PlayerRecord, SuspendedPage } from '@pet-trade/core/api/moderation'
import type { UserSummary } from '@pet-trade/core/api/users'
import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import { accountsOf, findSuspension, hasProfile, isSuspensionOf, suspensionOf, userSummaryOf } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { users, type UserRow } from '#server/db/schema/accounts'
import { suspensions, type PersonId } from '#server/db/schema/people'
import { cases } from '#server/db/schema/safety'
import { notFound } from '#server/http/errors'
import { pageOf, pagingBy } from '#server/plumbing/paging'
import { caseBriefOf } from './listCases'

const RECORD_CASES = 50

/** Moderators name a player by an account's id or by a `personId`, which still works once the account is deleted. */
export const requirePerson = async (db: Db, id: string): Promise<PersonId> => {
  const { rows } = await db.execute<{ person_id: PersonId }>(sql`
    select person_id from users where id = ${id} or person_id = ${id}
    union all select person_id from suspensions where person_id = ${id}
    union all select person_id from moderation_cases where person_id = ${id}
    union all select person_id from username_history where person_id = ${id}
    limit 1`)
  if (!rows[0]) throw notFound('player')
  return rows[0].person_id
}

const summariesOf = (accounts: UserRow[], now: Date): UserSummary[] =>
  accounts.filter(hasProfile).map((account) => userSummaryOf(account, now))

export const readRecord = async ({ db, clock }: Context, id: string): Promise<PlayerRecord> => {
  const personId = await requirePerson(db, id)
  const found = await db.select().from(cases).where(eq(cases.personId, personId)).orderBy(desc(cases.seq)).limit(RECORD_CASES)
  return {
    personId,
    accounts: summariesOf(await accountsOf(db, personId), clock.now()),
    suspension: await findSuspension({ db, clock }, personId),
    cases: found.map(caseBriefOf),
  }
}

export const listSuspended = async ({ db, clock }: Context, cursor?: number): Promise<SuspendedPage> => {
  const { after, order, limit } = pagingBy(suspensions.seq, 'newest', cursor)
  const isListed = and(isSuspensionOf(suspensions.personId, clock.now()), after)
  const { rows, nextCursor } = pageOf(await db.select().from(suspensions).where(isListed).orderBy(order).limit(limit))
  const personIds = rows.map(({ personId }) => personId)
  const accounts = await db.select().from(users).where(inArray(users.personId, personIds))
  const players = rows.map((row) => ({
    personId: row.personId,
    accounts: summariesOf(
      accounts.filter(({ personId }) => personId === row.personId),
      clock.now()
    ),
    suspension: suspensionOf(row),
  }))
  return { players, nextCursor }
}
