import {
  cursorQuerySchema as querystring,
  doneSchema,
  idempotencyHeadersSchema as headers,
  idParamsSchema as params,
} from '@pet-trade/core/api/common'
import {
  createdSchema,
  myOffersPageSchema,
  newOfferSchema,
  newRatingSchema,
  newTradeSchema,
  postAllowanceSchema,
  savedTradesPageSchema,
  tradeDetailSchema,
} from '@pet-trade/core/api/trades'
import type { Viewer } from '#features/players'
import type { Api, Context, Feature } from '#server/context'
import { viewerOf, type Access } from '#server/http/access'
import { tradeDetailOf } from './detail'
import { closeOldTrades, closeTrade, completeTrade } from './endings'
import { handOverCompleted, leaveMarket, partPlayers } from './leaving'
import { myOffersOf, savedTradesOf } from './lists'
import { tradeNewsOf } from './news'
import { acceptOffer, callOffOffer, declineOffer, makeOffer, withdrawOffer } from './offers'
import { postAllowanceOf, postTrade } from './posting'
import { rateTrade } from './ratings'
import { saveTrade, unsaveTrade } from './saving'

const trader = { access: 'trader' } as const
const DONE = { ok: true } as const

const readingRoutes = (api: Api, context: Context): void => {
  api.get(
    '/trades/:id',
    { config: { access: 'guest' }, schema: { summary: 'A trade with its offers', params, response: { 200: tradeDetailSchema } } },
    (request) => tradeDetailOf(context, request.viewer, request.params.id)
  )
  api.get(
    '/me/posts-left',
    { config: trader, schema: { summary: 'The posts left today', response: { 200: postAllowanceSchema } } },
    (request) => postAllowanceOf(context, viewerOf(request))
  )
  api.get(
    '/me/offers',
    {
      config: trader,
      schema: { summary: 'The caller’s offers, newest first', querystring, response: { 200: myOffersPageSchema } },
    },
    (request) => myOffersOf(context, viewerOf(request).id, request.query.cursor)
  )
  api.get(
    '/me/saved-trades',
    {
      config: { access: 'pro' },
      schema: { summary: 'The caller’s saved trades', querystring, response: { 200: savedTradesPageSchema } },
    },
    (request) => savedTradesOf(context, viewerOf(request).id, request.query.cursor)
  )
}

const creatingRoutes = (api: Api, context: Context): void => {
  const response = { 200: createdSchema }
  const description =
    'With an `Idempotency-Key` it counts once, however often it is sent. The same key with other content gets 409.'
  api.post(
    '/trades',
    {
      config: trader,
      schema: {
        summary: 'Post a trade. With an empty `get` it is taking offers',
        description,
        headers,
        body: newTradeSchema,
        response,
      },
    },
    (request) => postTrade(context, viewerOf(request), request.body, request.headers['idempotency-key'])
  )
  api.post(
    '/trades/:id/offers',
    {
      config: trader,
      schema: { summary: 'Offer items for the owner’s side', description, params, headers, body: newOfferSchema, response },
    },
    (request) => makeOffer(context, viewerOf(request), request.params.id, request.body, request.headers['idempotency-key'])
  )
  api.post(
    '/trades/:id/rating',
    {
      config: trader,
      schema: {
        summary: 'Rate the other player in a completed trade',
        params,
        body: newRatingSchema,
        response: { 200: doneSchema },
      },
    },
    (request) => rateTrade(context, viewerOf(request), request.params.id, request.body.stars).then(() => DONE)
  )
}

type Action = (context: Context, viewer: Viewer, id: string) => Promise<void>

/** Calls without a body. Each may be repeated after a lost reply. */
const ACTIONS: [method: 'POST' | 'PUT' | 'DELETE', url: string, access: Access, action: Action, summary: string][] = [
  ['POST', '/offers/:id/accept', 'trader', acceptOffer, 'Accept an offer, which declines the others'],
  ['POST', '/offers/:id/decline', 'trader', declineOffer, 'Decline an offer. If it was accepted, that calls the deal off'],
  ['POST', '/offers/:id/withdraw', 'trader', withdrawOffer, 'Take back one’s own offer, unless it has been accepted'],
  ['POST', '/offers/:id/call-off', 'trader', callOffOffer, 'Back out of an accepted offer, as either player'],
  ['POST', '/trades/:id/complete', 'trader', completeTrade, 'Mark one’s pending trade completed'],
  ['POST', '/trades/:id/close', 'trader', closeTrade, 'Close one’s trade, which ends its offers and any deal'],
  ['PUT', '/trades/:id/saved', 'pro', saveTrade, 'Save a trade'],
  ['DELETE', '/trades/:id/saved', 'pro', unsaveTrade, 'Remove a trade from the saved ones'],
]

export const tradesFeature: Feature = {
  jobs: [closeOldTrades],
  newsOf: tradeNewsOf,
  on: {
    playerSuspended: (context, { userId }) => leaveMarket(context, userId),
    playerBlocked: (context, { blockerId, blockedId }) => partPlayers(context, blockerId, blockedId),
    accountDeleting: async (context, { userId }) => {
      await leaveMarket(context, userId)
      await handOverCompleted(context, userId)
      context.live.publish(`player:${userId}`, null)
    },
  },
  routes: (api, context) => {
    readingRoutes(api, context)
    creatingRoutes(api, context)
    for (const [method, url, access, action, summary] of ACTIONS)
      api.route({
        method,
        url,
        config: { access },
        schema: { summary, params, response: { 200: doneSchema } },
        handler: (request) => action(context, viewerOf(request), request.params.id).then(() => DONE),
      })
  },
}
