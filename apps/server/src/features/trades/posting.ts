import { isDeepStrictEqual } from 'node:util'
import { dailyPostLimit, nextUtcMidnight, SIDES, TRADE_LIFETIME_MS } from '@pet-trade/core'
import type { Created, NewTrade, PostAllowance } from '@pet-trade/core/api/trades'
import { and, eq } from 'drizzle-orm'
import { holdStanding, spendToday, usedToday, type Viewer } from '#features/players'
import { requireOldEnough, requireSafeText } from '#features/safeguards'
import type { Context } from '#server/context'
import { trades } from '#server/db/schema/trades'
import { Refusal } from '#server/http/errors'
import { keyReused, requireRealItems } from './checks'

export const postAllowanceOf = async ({ db, clock }: Context, viewer: Viewer): Promise<PostAllowance> => {
  const now = clock.now()
  const limit = dailyPostLimit(viewer.isPro)
  const used = await usedToday(db, viewer.id, 'tradesPosted', now)
  return { limit, left: Math.max(limit - used, 0), resetsAt: nextUtcMidnight(now).toISOString() }
}

export const postTrade = async (
  context: Context,
  viewer: Viewer,
  posted: NewTrade,
  idempotencyKey?: string
): Promise<Created> => {
  const catalogue = await context.catalogue.current()
  for (const side of SIDES) requireRealItems(side, posted[side], catalogue)
  if (posted.note) {
    requireOldEnough(viewer, 'note', context.clock.now())
    await requireSafeText(context, viewer, posted.note, { field: 'note' })
  }
  const content = { give: posted.give, get: posted.get, note: posted.note || null }

  const created = await context.db.transaction(async (tx) => {
    await holdStanding({ ...context, db: tx }, viewer.personId)
    const now = context.clock.now()
    const closesAt = new Date(now.getTime() + TRADE_LIFETIME_MS)
    // The insert comes first: a racing retry waits on the key here, and so never spends a post.
    const [inserted] = await tx
      .insert(trades)
      .values({ ...content, ownerId: viewer.id, idempotencyKey, createdAt: now, closesAt })
      .onConflictDoNothing({ target: [trades.ownerId, trades.idempotencyKey] })
      .returning({ id: trades.id })
    if (inserted) {
      if (await spendToday(tx, viewer.id, 'tradesPosted', dailyPostLimit(viewer.isPro), now)) return inserted
      throw new Refusal(429, 'daily_limit', 'Daily limit reached')
    }

    const [first] = await tx
      .select({ id: trades.id, content: { give: trades.give, get: trades.get, note: trades.note } })
      .from(trades)
      .where(and(eq(trades.ownerId, viewer.id), eq(trades.idempotencyKey, idempotencyKey!)))
    if (!first || !isDeepStrictEqual(first.content, content)) throw keyReused()
    return { id: first.id }
  })
  for (const topic of ['trades', 'feed'] as const) context.live.refresh([viewer.id], topic)
  return created
}
