import type { Suspension } from '@pet-trade/core/api/users'
import { and, eq, gt, isNull, or, type Column, type Placeholder, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import { suspensions, type PersonId } from '#server/db/schema/people'
import { Refusal } from '#server/http/errors'
import { lockPerson } from './people'

/** The person's suspension, if it is running. One ends on time, whether or not the job that drops it has run. */
export const isSuspensionOf = (person: Column | PersonId, now: Date | Placeholder): SQL =>
  and(eq(suspensions.personId, person), or(isNull(suspensions.endsAt), gt(suspensions.endsAt, now)))!

export const suspensionOf = ({ reason, endsAt }: typeof suspensions.$inferSelect): Suspension => ({
  reason,
  endsAt: endsAt?.toISOString() ?? null,
})

export const requireUnsuspended = ({ suspension }: { suspension: Suspension | null }): void => {
  if (suspension) throw new Refusal(403, 'suspended', `Your account is suspended: ${suspension.reason}`)
}

export const findSuspension = async (
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  personId: PersonId
): Promise<Suspension | null> =>
  (await db.select().from(suspensions).where(isSuspensionOf(personId, clock.now()))).map(suspensionOf)[0] ?? null

/** Starts a transaction that a suspension or a block must either stop or see, however closely the two come. */
export const holdStanding = async (context: Pick<Context, 'db' | 'clock'>, personId: PersonId): Promise<void> => {
  await lockPerson(context.db, personId)
  requireUnsuspended({ suspension: await findSuspension(context, personId) })
}
