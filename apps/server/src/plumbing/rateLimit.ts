import { HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { and, eq, lte, sql } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { prepared } from '#server/db/prepared'
import { rateWindows } from '#server/db/schema/system'
import { Refusal } from '#server/http/errors'
import { hashOf } from './hash'

export interface Rate {
  name: string
  max: number
  windowMs: number
}

const keyHashOf = (rate: Rate, who: string): string => hashOf(`${rate.name}:${who}`)

const countCall = prepared((db) => {
  const isOver = lte(rateWindows.endsAt, sql.placeholder('now'))
  return db
    .insert(rateWindows)
    .values({ keyHash: sql.placeholder('keyHash'), count: 1, endsAt: sql.placeholder('endsAt') })
    .onConflictDoUpdate({
      target: rateWindows.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateWindows.count} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning()
    .prepare('count_call')
})

const tooFast = (waitMs: number): Refusal => {
  const minutes = Math.ceil(waitMs / MINUTE_MS)
  return new Refusal(429, 'too_fast', `That is too many tries. Wait ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`)
}

type RateWindow = typeof rateWindows.$inferSelect

/** Counts a call by `who` in the database, so that every process sees it, and refuses past the rate. Call it outside a transaction. */
export const limitRate = async (
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  rate: Rate,
  who: string,
  onCounted?: (window: RateWindow) => void
): Promise<void> => {
  const now = clock.now()
  const endsAt = new Date(now.getTime() + rate.windowMs)
  const [window] = await countCall(db).execute({ keyHash: keyHashOf(rate, who), endsAt, now: now.toISOString() })
  onCounted?.(window!)
  if (window!.count > rate.max) throw tooFast(window!.endsAt.getTime() - now.getTime())
}

/** Does `work` within several rates. A call that one of them refuses, or whose work fails, counts against none. */
export const withinRates = async <Result>(
  context: Pick<Context, 'db' | 'clock'>,
  rates: [rate: Rate, who: string][],
  work: () => Promise<Result>
): Promise<Result> => {
  const counted: RateWindow[] = []
  try {
    for (const [rate, who] of rates) await limitRate(context, rate, who, (window) => counted.push(window))
    return await work()
  } catch (error) {
    for (const { keyHash, endsAt } of counted)
      await context.db
        .update(rateWindows)
        .set({ count: sql`${rateWindows.count} - 1` })
        .where(and(eq(rateWindows.keyHash, keyHash), eq(rateWindows.endsAt, endsAt)))
    throw error
  }
}

export const resetRate = async ({ db }: Pick<Context, 'db'>, rate: Rate, who: string): Promise<void> =>
  void (await db.delete(rateWindows).where(eq(rateWindows.keyHash, keyHashOf(rate, who))))

export const dropOldRateWindows: Job = {
  name: 'drop-old-rate-windows',
  everyMs: HOUR_MS,
  run: async ({ db, clock }) => {
    await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()))
  },
}
