import { DAY_MS, utcDayOf } from '@pet-trade/core'
import { eq, lt, lte, sql, type SQL } from 'drizzle-orm'
import { lockPerson, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { departedChildren, profileRemovals } from '#server/db/schema/people'
import { dailyCounters } from '#server/db/schema/trades'
import { announce } from '#server/plumbing/events'
import { inTransaction } from '#server/plumbing/transaction'

const CHILD_KEPT_MS = 30 * DAY_MS

const rememberChild = async ({ db, clock }: Context, { personId, childUntil }: Viewer): Promise<void> => {
  if (!childUntil || childUntil <= clock.now()) return
  const kept = { childUntil, keptUntil: new Date(clock.now().getTime() + CHILD_KEPT_MS) }
  await db
    .insert(departedChildren)
    .values({ personId, ...kept })
    .onConflictDoUpdate({ target: departedChildren.personId, set: kept })
}

/** The `childUntil` that a new account with this address starts with. */
export const rememberedChildUntil = (email: string): SQL =>
  sql`(select child_until from ${departedChildren} where person_id = (select person_of(${email})))`

/** What still applies to the person stays, under their `personId`. */
export const deleteAccount = (outer: Context, viewer: Viewer): Promise<void> =>
  inTransaction(outer, async (context) => {
    const { id, personId } = viewer
    await lockPerson(context.db, personId)
    await announce(context, 'accountDeleting', { userId: id })
    await context.db.delete(users).where(eq(users.id, id))
    await rememberChild(context, viewer)
    await announce(context, 'forgetting', { personId })
    context.live.disconnect(id)
  })

export const forgetPastDays = async ({ db, clock }: Context): Promise<void> => {
  await db.delete(dailyCounters).where(lt(dailyCounters.day, utcDayOf(clock.now())))
  for (const table of [departedChildren, profileRemovals]) await db.delete(table).where(lte(table.keptUntil, clock.now()))
}
