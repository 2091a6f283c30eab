import { CHILDHOOD_OVER, childUntilOf, HOUR_MS } from '@pet-trade/core'
import { and, gt, lte } from 'drizzle-orm'
import type { Job } from '#server/context'
import { users, type UserRow } from '#server/db/schema/accounts'
import { invalid } from '#server/http/errors'

/** Only a player's first answer counts. */
export const childUntilAfter = ({ childUntil }: UserRow, birthMonth: string | undefined, now: Date): Date | null => {
  if (childUntil || !birthMonth) return childUntil
  if (new Date(birthMonth) > now) throw invalid('birthMonth', 'That month has not come yet.')
  return childUntilOf(birthMonth, now)
}

/** A player stops being a child on time without this. It drops the date, from which their age could be told. */
export const forgetAges: Job = {
  name: 'forget-ages',
  everyMs: HOUR_MS,
  run: async ({ db, clock, live }) => {
    const grown = await db
      .update(users)
      .set({ childUntil: CHILDHOOD_OVER })
      .where(and(gt(users.childUntil, CHILDHOOD_OVER), lte(users.childUntil, clock.now())))
      .returning({ id: users.id })
    live.refresh(
      grown.map(({ id }) => id),
      'me'
    )
  },
}
