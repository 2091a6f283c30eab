import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import type { ProductId, StoreName } from '@pet-trade/core/api/billing'
import { eq, max, sql, type SQL } from 'drizzle-orm'
import { isProAt, lockAccount, updateAccount } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { subscriptions } from '#server/db/schema/accounts'
import { Refusal } from '#server/http/errors'
import type { Standing } from './store'

const LOCAL_DAYS: Record<ProductId, number> = { pro_monthly: 30, pro_yearly: 365 }

export const RETRY_MS = 5 * MINUTE_MS
const REFUND_CHECK_MS = 6 * HOUR_MS
/** A store may renew at the last moment, and we hear of it only when we ask. Pro that is set to renew waits this long for that. */
const RENEWAL_WAIT_MS = HOUR_MS
/** Longer than a store goes on trying a failed payment, or lets a subscription be paused. */
const RECOVERY_MS = 100 * DAY_MS

export interface Subscription {
  store: StoreName
  reference: string
  userId: string
}

const rowOf = ({ store, reference }: Subscription): SQL =>
  sql`${subscriptions.store} = ${store} and ${subscriptions.reference} = ${reference}`

/** While it runs: for a refund, and often near its end for the renewal. After that: ever less often, for a late payment. */
const nextCheck = (endsAt: Date, now: Date): Date | null => {
  const leftMs = endsAt.getTime() - now.getTime()
  if (-leftMs > RECOVERY_MS) return null
  const untilRenewalMs = Math.max(leftMs - RENEWAL_WAIT_MS, RETRY_MS)
  const waitMs = leftMs > 0 ? Math.min(leftMs, untilRenewalMs, REFUND_CHECK_MS) : Math.min(Math.max(-leftMs, RETRY_MS), DAY_MS)
  return new Date(now.getTime() + waitMs)
}

/** Ties the subscription to its account, or refuses if another has it. With no `proUntil` it ends now, unless it already has. */
const claim = async (tx: Db, subscription: Subscription, proUntil: Date | null, now: Date): Promise<Date> => {
  const [row] = await tx
    .insert(subscriptions)
    .values({ ...subscription, endsAt: proUntil ?? now })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.reference],
      set: { endsAt: proUntil ?? sql`least(${subscriptions.endsAt}, excluded.ends_at)`, checkAt: null },
      setWhere: eq(subscriptions.userId, subscription.userId),
    })
    .returning()
  if (!row) throw new Refusal(409, 'receipt_taken', 'That purchase belongs to another Pet Trade account. Sign in to that one.')
  return row.endsAt
}

export const checkAgainAt = async (db: Db, subscription: Subscription, checkAt: Date | null): Promise<void> =>
  void (await db.update(subscriptions).set({ checkAt }).where(rowOf(subscription)))

/** Stores how a subscription stands, and from all of the account's subscriptions, when its Pro ends. */
export const recordStanding = async (
  { db, clock, live }: Context,
  subscription: Subscription,
  standing: Standing
): Promise<void> => {
  const { userId, store } = subscription
  const now = clock.now()
  const { paidUntil, renews } = standing
  const proUntil = paidUntil && renews ? new Date(paidUntil.getTime() + RENEWAL_WAIT_MS) : paidUntil
  const hasChanged = await db.transaction(async (tx) => {
    const before = await lockAccount(tx, userId)
    if (standing.replaces) await claim(tx, { ...subscription, reference: standing.replaces }, null, now)
    const endsAt = await claim(tx, subscription, proUntil, now)
    if (store !== 'local') await checkAgainAt(tx, subscription, nextCheck(endsAt, now))

    const [latest] = await tx
      .select({ proExpiresAt: max(subscriptions.endsAt) })
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
    const after = await updateAccount(tx, userId, latest!)
    return before.proExpiresAt?.getTime() !== after.proExpiresAt?.getTime()
  })
  if (hasChanged) live.refresh([userId], 'me')
}

/** As in a real store, buying what one already has changes nothing. */
export const buyLocally = async (
  context: Context,
  buyer: { id: string; proExpiresAt: Date | null },
  productId: ProductId
): Promise<void> => {
  const now = context.clock.now()
  if (isProAt(buyer, now)) return
  const paidUntil = new Date(now.getTime() + LOCAL_DAYS[productId] * DAY_MS)
  await recordStanding(context, { store: 'local', reference: buyer.id, userId: buyer.id }, { paidUntil })
}
