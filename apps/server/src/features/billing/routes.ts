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

    api.get('/billing/stores', { config: { access: 'anonymous' }, schema: { response: { 200: storesSchema } } }, () => ({
      stores,
    }))

    api.post(
      '/billing/verify',
      { config: { access: 'signedIn', whileSuspended: true }, schema: { body: receiptSchema, response: { 200: meSchema } } },
      (request) => meAfter(viewerOf(request), () => takeReceipt(context, viewerOf(request), request.body))
    )

    api.post(
      '/billing/restore',
      { config: { access: 'signedIn', whileSuspended: true }, schema: { response: { 200: meSchema } } },
      (request) => meAfter(viewerOf(request), () => recheckAccount(context, viewerOf(request).id))
    )
  },
}
