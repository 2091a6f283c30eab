import { HOUR_MS } from '@pet-trade/core'
import { cursorQuerySchema, doneSchema } from '@pet-trade/core/api/common'
import {
  caseActionParamsSchema,
  casePageSchema,
  caseQuerySchema,
  flagReceiptSchema,
  flagSchema,
  logPageSchema,
  waitingCountsSchema,
} from '@pet-trade/core/api/moderation'
import { refreshModerators } from '#features/players'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { flagContent } from './flagContent'
import { listCases } from './listCases'
import { countWaiting, readLog } from './overview'
import { settleCase } from './settleCase'

const FLAG_RATE: Rate = { name: 'flag', max: 30, windowMs: HOUR_MS }

const config = { access: 'moderator' } as const

export const moderationFeature: Feature = {
  routes: (api, context) => {
    api.post(
      '/flags',
      { config: { access: 'trader' }, schema: { body: flagSchema, response: { 200: flagReceiptSchema } } },
      async (request) => {
        const { id, isModerator } = viewerOf(request)
        if (!isModerator) await limitRate(context, FLAG_RATE, id)
        const receipt = await flagContent(context, id, request.body)
        await refreshModerators(context)
        return receipt
      }
    )

    api.get('/moderation/waiting', { config, schema: { response: { 200: waitingCountsSchema } } }, () => countWaiting(context.db))

    api.get(
      '/moderation/cases',
      { config, schema: { querystring: caseQuerySchema, response: { 200: casePageSchema } } },
      ({ query }) => listCases(context, query.status, query.cursor)
    )

    api.post(
      '/moderation/cases/:id/:action',
      { config, schema: { params: caseActionParamsSchema, response: { 200: doneSchema } } },
      async (request) => {
        await settleCase(context, viewerOf(request).id, request.params.id, request.params.action)
        return { ok: true } as const
      }
    )

    api.get(
      '/moderation/log',
      { config, schema: { querystring: cursorQuerySchema, response: { 200: logPageSchema } } },
      ({ query }) => readLog(context.db, query.cursor)
    )
  },
}
