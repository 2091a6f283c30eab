import {
  boostAllowanceSchema,
  boostListQuerySchema,
  boostListSchema,
  boostTimesSchema,
  busyHoursSchema,
  viewBatchSchema,
} from '@pet-trade/core/api/boosts'
import { doneSchema, idempotencyHeadersSchema, idParamsSchema } from '@pet-trade/core/api/common'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { busyHours, countActivity } from './activity'
import { endBoost, endBoostsOfUsername } from './endBoost'
import { allowanceOf, listBoosts, timesOf } from './ownBoosts'
import { startBoost } from './startBoost'
import { countViews, settleEndedBoosts } from './views'

/** A boost outlasts Pro, and so do its results. Free players also see the preview. */
const signedIn = { access: 'signedIn' } as const

export const boostsFeature: Feature = {
  jobs: [settleEndedBoosts, countActivity],
  on: {
    tradeStatusChanged: async ({ db }, { tradeId, status, at }) => {
      if (status !== 'open') await endBoost(db, tradeId, at)
    },
    reportDecided: async ({ db, clock, live }, { usernameKey, status }) => {
      if (status === 'confirmed') live.refresh(await endBoostsOfUsername(db, usernameKey, clock.now()), 'trades')
    },
  },
  routes: (api, context) => {
    api.post(
      '/trades/:id/boost',
      {
        config: { access: 'pro' },
        schema: { params: idParamsSchema, headers: idempotencyHeadersSchema, response: { 200: boostTimesSchema } },
      },
      async (request) => {
        const userId = viewerOf(request).id
        const tradeId = request.params.id.toLowerCase()
        const boost = await startBoost(context, { userId, tradeId, idempotencyKey: request.headers['idempotency-key'] })
        context.live.refresh([userId], 'trades')
        return timesOf(boost)
      }
    )

    api.get(
      '/boosts',
      { config: signedIn, schema: { querystring: boostListQuerySchema, response: { 200: boostListSchema } } },
      (request) => listBoosts(context, viewerOf(request).id, request.query)
    )

    api.get('/boosts/allowance', { config: signedIn, schema: { response: { 200: boostAllowanceSchema } } }, (request) =>
      allowanceOf(context, viewerOf(request).id)
    )

    api.get('/boosts/busy-hours', { config: signedIn, schema: { response: { 200: busyHoursSchema } } }, () => busyHours(context))

    api.post(
      '/boosts/views',
      { config: { access: 'guest', whileSuspended: true }, schema: { body: viewBatchSchema, response: { 200: doneSchema } } },
      async ({ viewer, ip, body }) => {
        await countViews(context, { userId: viewer?.id ?? null, address: ip }, body)
        return { ok: true } as const
      }
    )
  },
}
