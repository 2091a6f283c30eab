import { MINUTE_MS } from '@pet-trade/core'
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { subscriptions } from '#server/db/schema/accounts'
import { Refusal } from '#server/http/errors'
import type { Standing, Store } from './store'
import { storesOf, type RemoteStoreName } from './stores'
import { checkAgainAt, recordStanding, RETRY_MS, type Subscription } from './subscriptions'

const CHECKS_A_TURN = 200
const CHECKS_AT_ONCE = 20

export const storeIsOff = (): Refusal => new Refusal(403, 'store_off', 'This server does not take purchases from that store.')

const askStore = <Answer>({ log }: Context, question: Promise<Answer>): Promise<Answer> =>
  question.catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    log.warn({ err: error }, 'an app store gave no answer')
    throw new Refusal(503, 'store_unreachable', 'We could not reach the store. Your purchase is safe: try Restore in a minute.')
  })

const retrySoon = ({ db, clock }: Context, subscription: Subscription): Promise<void> =>
  checkAgainAt(db, subscription, new Date(clock.now().getTime() + RETRY_MS))

/** The store hears of the delivery only once it is stored. Google refunds a purchase that it never hears of. */
const deliver = async (context: Context, subscription: Subscription, standing: Standing): Promise<void> => {
  await recordStanding(context, subscription, standing)
  if (standing.acknowledge) await askStore(context, standing.acknowledge()).catch(() => retrySoon(context, subscription))
}

export const verifyReceipt = async (context: Context, userId: string, name: RemoteStoreName, receipt: string): Promise<void> => {
  const store = (await storesOf(context))[name]
  if (!store) throw storeIsOff()
  const reference = await askStore(context, store.referenceOf(receipt))
  await deliver(context, { store: name, reference, userId }, await askStore(context, store.lookUp(reference)))
}

/** A subscription that its store no longer knows has ended. One whose store gives no answer stays as it is. */
const recheck = async (context: Context, store: Store, subscription: Subscription): Promise<void> => {
  await retrySoon(context, subscription)
  const lookUp = store.lookUp(subscription.reference).catch((error: unknown) => {
    if (error instanceof Refusal) return { paidUntil: null }
    throw error
  })
  await deliver(context, subscription, await askStore(context, lookUp))
}

/** Asks the stores about the chosen subscriptions, and returns the errors. */
const recheckWhere = async (context: Context, chosen: SQL): Promise<unknown[]> => {
  const stores = await storesOf(context)
  const { store, reference, userId, checkAt } = subscriptions
  const due = await context.db
    .select({ store, reference, userId })
    .from(subscriptions)
    .where(and(chosen, inArray(store, Object.keys(stores) as RemoteStoreName[])))
    .orderBy(checkAt)
    .limit(CHECKS_A_TURN)

  const errors: unknown[] = []
  while (due.length > 0 && errors.length < CHECKS_AT_ONCE) {
    const checks = due.splice(0, CHECKS_AT_ONCE).map((row) => recheck(context, stores[row.store as RemoteStoreName]!, row))
    await Promise.all(checks.map((check) => check.catch((error: unknown) => errors.push(error))))
  }
  return errors
}

export const recheckAccount = async (context: Context, userId: string): Promise<void> => {
  const [error] = await recheckWhere(context, eq(subscriptions.userId, userId))
  if (error) throw error
}

/** Renewals and refunds arrive this way, whether or not the player opens the app. */
export const recheckDueSubscriptions: Job = {
  name: 'recheck-subscriptions',
  everyMs: MINUTE_MS,
  run: async (context) => {
    const errors = await recheckWhere(context, lte(subscriptions.checkAt, context.clock.now()))
    const fault = errors.find((error) => !(error instanceof Refusal))
    if (fault) throw fault
  },
}
