import { HOUR_MS } from '@pet-trade/core'
import { receiptSchema, STORE_NAMES, storesSchema, type Receipt } from '@pet-trade/core/api/billing'
import { meSchema, type Me } from '@pet-trade/core/api/users'
import { lockAccount, meOf, type Viewer } from '#features/players'
import type { Context, Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { recheckAccount, recheckDueSubscriptions, storeIsOff, verifyReceipt } from './checks'
import { storesOf } from './stores'
import { buyLocally } from './subscriptions'

const STORE_CALLS: Rate = { name: 'billing', max: 60, windowMs: HOUR_MS }

const signedIn = { access: 'signedIn', whileSuspended: true } as const

const takeReceipt = (context: Context, buyer: Viewer, receipt: Receipt): Promise<void> => {
  if (receipt.store === 'app_store') return verifyReceipt(context, buyer.id, receipt.store, receipt.signedTransaction)
  if (receipt.store === 'google_play') return verifyReceipt(context, buyer.id, receipt.store, receipt.purchaseToken)
  if (!context.config.LOCAL_MODE) throw storeIsOff()
  return buyLocally(context, buyer, receipt.productId)
}

export const billingFeature: Feature = {
  jobs: [recheckDueSubscriptions],
  routes: async (api, context) => {
    const { db, config, clock } = context
    const remote = await storesOf(context)
    const stores = STORE_NAMES.filter((name) => (name === 'local' ? config.LOCAL_MODE : name in remote))

    const meAfter = async ({ id, personId, suspension }: Viewer, work: () => Promise<void>): Promise<Me> => {
      await limitRate(context, STORE_CALLS, personId)
      await work()
      return meOf(await lockAccount(db, id), config, clock.now(), suspension)
    }

    const listing = { summary: 'The stores whose purchases this server takes', response: { 200: storesSchema } }

    api.get('/billing/stores', { config: { access: 'anonymous' }, schema: listing }, () => ({ stores }))

    const verifying = {
      summary: 'Show a receipt, and get the account with its Pro',
      description: 'The store is asked how the subscription stands. It serves the first account to show it: another gets a 409.',
      body: receiptSchema,
      response: { 200: meSchema },
    }

    api.post('/billing/verify', { config: signedIn, schema: verifying }, (request) =>
      meAfter(viewerOf(request), () => takeReceipt(context, viewerOf(request), request.body))
    )

    const restoring = { summary: 'Ask the stores again about one’s subscriptions', response: { 200: meSchema } }

    api.post('/billing/restore', { config: signedIn, schema: restoring }, (request) =>
      meAfter(viewerOf(request), () => recheckAccount(context, viewerOf(request).id))
    )
  },
}
