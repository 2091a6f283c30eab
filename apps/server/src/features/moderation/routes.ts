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
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { blockRoutes } from './blocking'
import { noteRefusedText } from './conductCases'
import { flagContent } from './flagContent'
import { forgetSettled } from './forgetting'
import { listCases } from './listCases'
import { countWaiting, readLog } from './overview'
import { playerRoutes } from './playerRoutes'
import { closeHiddenTrades, settleCase } from './settleCase'

const FLAG_RATE: Rate = { name: 'flag', max: 30, windowMs: HOUR_MS }

const config = { access: 'moderator' } as const

export const moderationFeature: Feature = {
  on: { textRefused: noteRefusedText, playerSuspended: closeHiddenTrades, forgetting: forgetSettled },
  routes: (api, context) => {
    blockRoutes(api, context)
    playerRoutes(api, context)

    api.post(
      '/flags',
      {
        config: { access: 'trader' },
        schema: { summary: 'Report a trade, a message or a player', body: flagSchema, response: { 200: flagReceiptSchema } },
      },
      async (request) => {
        const viewer = viewerOf(request)
        if (!viewer.isModerator) await limitRate(context, FLAG_RATE, viewer.personId)
        return flagContent(context, viewer, request.body)
      }
    )

    api.get(
      '/moderation/waiting',
      { config, schema: { summary: 'Count what waits for a moderator', response: { 200: waitingCountsSchema } } },
      () => countWaiting(context.db)
    )

    api.get(
      '/moderation/cases',
      {
        config,
        schema: { summary: 'List the cases with one status', querystring: caseQuerySchema, response: { 200: casePageSchema } },
      },
      ({ query }) => listCases(context, query.status, query.cursor)
    )

    api.post(
      '/moderation/cases/:id/:action',
      { config, schema: { summary: 'Settle a case', params: caseActionParamsSchema, response: { 200: doneSchema } } },
      async (request) => {
        await settleCase(context, viewerOf(request).id, request.params.id, request.params.action)
        return { ok: true } as const
      }
    )

    api.get(
      '/moderation/log',
      {
        config,
        schema: { summary: 'Read what moderators have done', querystring: cursorQuerySchema, response: { 200: logPageSchema } },
      },
      ({ query }) => readLog(context.db, query.cursor)
    )
  },
}
