import { HOUR_MS } from '@pet-trade/core'
import { eq, sql, type Column, type SQL } from 'drizzle-orm'
import type { Job } from '#server/context'
import type { Db } from '#server/db/database'
import { users, type UserRow } from '#server/db/schema/accounts'
import type { PersonId } from '#server/db/schema/people'
import { announce } from '#server/plumbing/events'

export const personOf = (email: string): SQL<PersonId> => sql`person_of(${email})`

/** Oldest first. */
export const accountsOf = (db: Db, personId: PersonId): Promise<UserRow[]> =>
  db.select().from(users).where(eq(users.personId, personId)).orderBy(users.createdAt, users.id)

/** Makes what is done by or to one person take turns, until the transaction ends. Take it before any row's lock. */
export const lockPerson = async (tx: Db, personId: PersonId): Promise<void> =>
  void (await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${personId}, 0))`))

/** Whether a column holds a person who has no account: any such person, or the given one alone. */
export const hasLeft = (column: Column, personId?: PersonId): SQL =>
  sql`(${personId ? eq(column, personId) : sql`true`} and not exists (select from ${users} account where account.person_id = ${column}))`

export const forgetPeople: Job = {
  name: 'forget-people',
  everyMs: HOUR_MS,
  run: (context) => announce(context, 'forgetting', {}),
}
