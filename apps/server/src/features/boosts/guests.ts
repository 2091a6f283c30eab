import { DAY_MS, HOUR_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import { admittedGuests } from '#server/db/schema/boosts'
import { hashOf } from '#server/plumbing/hash'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'

/** Room for a class at once, and a few in a day. */
const NEW_GUESTS: Rate[] = [
  { name: 'new-guests-hourly', max: 30, windowMs: HOUR_MS },
  { name: 'new-guests-daily', max: 100, windowMs: DAY_MS },
]

/** Anyone can make up device ids, so one network address brings in only so many. One that is in stays in for a day. */
export const admitGuest = async (context: Context, address: string, device: string): Promise<void> => {
  const { db, clock } = context
  const keyHash = hashOf(`${address} ${device}`)
  if (await db.$count(admittedGuests, eq(admittedGuests.keyHash, keyHash))) return
  for (const rate of NEW_GUESTS) await limitRate(context, rate, address)
  await db
    .insert(admittedGuests)
    .values({ keyHash, expiresAt: new Date(clock.now().getTime() + DAY_MS) })
    .onConflictDoNothing()
}
