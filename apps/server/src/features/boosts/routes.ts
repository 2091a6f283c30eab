import {
  boostAllowanceSchema,
  boostListQuerySchema,
  boostListSchema,
  boostTimesSchema,
  busyHoursSchema,
  viewBatchSchema,
  wishersSchema,
} from '@pet-trade/core/api/boosts'
import { doneSchema, idempotencyHeadersSchema, idParamsSchema as params } from '@pet-trade/core/api/common'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { networkOf } from '#server/http/network'
import { busyHours, countActivity } from './activity'
import { cancelBoosts, holdersOf, resumeBoosts, settleEndedBoosts, stopBoosts } from './endBoost'
import { allowanceOf, listBoosts, timesOf } from './ownBoosts'
import { startBoost } from './startBoost'
import { countViews } from './views'
import { countWishers } from './wishers'

/** A boost outlasts Pro, and so do its results. Free players also see the preview. */
const config = { access: 'signedIn' } as const

export const boostsFeature: Feature = {
  jobs: [settleEndedBoosts, countActivity],
  on: {
    tradeStatusChanged: (context, { changed, status }) => (status === 'open' ? resumeBoosts : stopBoosts)(context, changed),
    playerSuspended: (context, { userId }) => cancelBoosts(context, [userId]),
    reportDecided: async (context, { usernameKey, status }) => {
      if (status === 'confirmed') await cancelBoosts(context, holdersOf(context, usernameKey))
    },
  },
  routes: (api, context) => {
    api.post(
      '/trades/:id/boost',
      {
        config: { access: 'pro' },
        schema: {
          summary: 'Boost one of the caller’s open trades, and tell those who wish for its items',
          description:
            'A refusal spends nothing: `not_pro`, `not_yours` or `confirmed_scammer` (403), `not_open` or `already_boosted` (409), `boost_used` (429).',
          params,
          headers: idempotencyHeadersSchema,
          response: { 200: boostTimesSchema },
        },
      },
      async (request) =>
        timesOf(await startBoost(context, viewerOf(request), request.params.id, request.headers['idempotency-key']))
    )

    api.get(
      '/trades/:id/wishers',
      {
        config,
        schema: {
          summary: 'How many recently active players wish for something that the caller’s trade gives',
          params,
          response: { 200: wishersSchema },
        },
      },
      async (request) => ({ count: await countWishers(context, viewerOf(request), request.params.id) })
    )

    api.get(
      '/boosts',
      {
        config,
        schema: {
          summary: 'The caller’s boosts with their results',
          querystring: boostListQuerySchema,
          response: { 200: boostListSchema },
        },
      },
      (request) => listBoosts(context, viewerOf(request).id, request.query)
    )

    api.get(
      '/boosts/allowance',
      { config, schema: { summary: 'The boosts left today', response: { 200: boostAllowanceSchema } } },
      (request) => allowanceOf(context, viewerOf(request).id)
    )

    api.get(
      '/boosts/busy-hours',
      { config, schema: { summary: 'The next three busiest hours', response: { 200: busyHoursSchema } } },
      () => busyHours(context)
    )

    api.post(
      '/boosts/views',
      {
        config: { access: 'guest', whileSuspended: true },
        schema: { summary: 'Count the caller as a viewer of these trades', body: viewBatchSchema, response: { 200: doneSchema } },
      },
      async ({ viewer, ip, body }) => {
        await countViews(context, viewer, networkOf(ip), body)
        return { ok: true } as const
      }
    )
  },
}
