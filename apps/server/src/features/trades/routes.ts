import { HOUR_MS } from '@pet-trade/core'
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
import { myOffersOf, savedTradesOf } from './lists'
import { answerOffer, makeOffer } from './offers'
import { postAllowanceOf, postTrade } from './posting'
import { rateTrade } from './ratings'
import { saveTrade, unsaveTrade } from './saving'
import { reopenStrandedTrades } from './stranded'

const trader = { access: 'trader' } as const
const DONE = { ok: true } as const

const readingRoutes = (api: Api, context: Context): void => {
  api.get('/trades/:id', { config: { access: 'guest' }, schema: { params, response: { 200: tradeDetailSchema } } }, (request) =>
    tradeDetailOf(context, request.viewer, request.params.id)
  )
  api.get('/me/posts-left', { config: trader, schema: { response: { 200: postAllowanceSchema } } }, (request) =>
    postAllowanceOf(context, viewerOf(request))
  )
  api.get('/me/offers', { config: trader, schema: { querystring, response: { 200: myOffersPageSchema } } }, (request) =>
    myOffersOf(context, viewerOf(request).id, request.query.cursor)
  )
  api.get(
    '/me/saved-trades',
    { config: { access: 'pro' }, schema: { querystring, response: { 200: savedTradesPageSchema } } },
    (request) => savedTradesOf(context, viewerOf(request).id, request.query.cursor)
  )
}

const creatingRoutes = (api: Api, context: Context): void => {
  const response = { 200: createdSchema }
  api.post('/trades', { config: trader, schema: { headers, body: newTradeSchema, response } }, (request) =>
    postTrade(context, viewerOf(request), request.body, request.headers['idempotency-key'])
  )
  api.post('/trades/:id/offers', { config: trader, schema: { params, headers, body: newOfferSchema, response } }, (request) =>
    makeOffer(context, viewerOf(request), request.params.id, request.body, request.headers['idempotency-key'])
  )
  api.post(
    '/trades/:id/rating',
    { config: trader, schema: { params, body: newRatingSchema, response: { 200: doneSchema } } },
    (request) => rateTrade(context, viewerOf(request), request.params.id, request.body.stars).then(() => DONE)
  )
}

type Action = (context: Context, viewer: Viewer, id: string) => Promise<void>

/** Calls without a body. Each may be repeated after a lost reply. */
const ACTIONS: [method: 'POST' | 'PUT' | 'DELETE', url: string, access: Access, action: Action][] = [
  ['POST', '/offers/:id/accept', 'trader', (...call) => answerOffer(...call, 'accepted')],
  ['POST', '/offers/:id/decline', 'trader', (...call) => answerOffer(...call, 'declined')],
  ['POST', '/offers/:id/withdraw', 'trader', (...call) => answerOffer(...call, 'withdrawn')],
  ['POST', '/trades/:id/complete', 'trader', completeTrade],
  ['POST', '/trades/:id/close', 'trader', closeTrade],
  ['PUT', '/trades/:id/saved', 'pro', saveTrade],
  ['DELETE', '/trades/:id/saved', 'pro', unsaveTrade],
]

export const tradesFeature: Feature = {
  // Deleting an account opens its trades at once. The job is for a server that stopped half-way through.
  jobs: [closeOldTrades, { name: 'reopen-stranded-trades', everyMs: HOUR_MS, run: reopenStrandedTrades }],
  routes: (api, context) => {
    readingRoutes(api, context)
    creatingRoutes(api, context)
    for (const [method, url, access, action] of ACTIONS)
      api.route({
        method,
        url,
        config: { access },
        schema: { params, response: { 200: doneSchema } },
        handler: (request) => action(context, viewerOf(request), request.params.id).then(() => DONE),
      })
  },
}
