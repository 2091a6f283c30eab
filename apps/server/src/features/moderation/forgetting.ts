import { and, isNotNull, lte, sql } from 'drizzle-orm'
import { hasLeft } from '#features/players'
import type { Context } from '#server/context'
import { refusedTexts, suspensions } from '#server/db/schema/people'
import { cases } from '#server/db/schema/safety'
import type { Events } from '#server/plumbing/events'
import { ATTEMPTS_WINDOW_MS } from './conductCases'

const isInTheClear = sql`not exists (select from ${suspensions} running where running.person_id = ${cases.personId})
  and not exists (select from ${cases} other where other.person_id = ${cases.personId} and other.status = 'open')`

/** The settled cases of someone who has left are kept only as the background to an open case or a suspension. */
export const forgetSettled = async ({ db, clock }: Context, { personId }: Events['forgetting']): Promise<void> => {
  const now = clock.now()
  await db.delete(suspensions).where(lte(suspensions.endsAt, now))
  await db.delete(refusedTexts).where(lte(refusedTexts.at, new Date(now.getTime() - ATTEMPTS_WINDOW_MS)))
  await db.delete(cases).where(and(isNotNull(cases.personId), hasLeft(cases.personId, personId), isInTheClear))
}
