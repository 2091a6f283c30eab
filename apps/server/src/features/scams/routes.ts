import { HOUR_MS } from '@pet-trade/core'
import { cursorQuerySchema, doneSchema, idParamsSchema } from '@pet-trade/core/api/common'
import {
  decisionSchema,
  playerWarningsSchema,
  reportQueueQuerySchema,
  reportQueueSchema,
  reportReceiptSchema,
  scammerQuerySchema,
  scammerResultsSchema,
  scamReportPageSchema,
} from '@pet-trade/core/api/scams'
import { eq } from 'drizzle-orm'
import { requireSafeText } from '#features/safeguards'
import type { Api, Context, Feature } from '#server/context'
import { scamReports } from '#server/db/schema/safety'
import { viewerOf } from '#server/http/access'
import { IMAGE_TYPE } from '#server/plumbing/images'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { limitReads } from '#server/plumbing/readLimit'
import { decideReport } from './decideReport'
import { readEvidence } from './evidence'
import { fileReport } from './fileReport'
import { dropPendingReports, forgetNamesAndReporters } from './forgetting'
import { listReportQueue, listReports } from './listReports'
import { playerWarnings } from './playerWarnings'
import { readReportForm } from './readReportForm'
import { searchScammers } from './searchScammers'

const REPORT_RATE: Rate = { name: 'scam-report', max: 20, windowMs: HOUR_MS }

const lookupRoutes = (api: Api, context: Context): void => {
  api.get(
    '/scammers',
    {
      config: { access: 'anonymous' },
      onRequest: limitReads(context, 'scam-search'),
      schema: {
        summary: 'Search the scam database by the start of a username',
        querystring: scammerQuerySchema,
        response: { 200: scammerResultsSchema },
      },
    },
    ({ query }) => searchScammers(context.db, query.username)
  )

  // No cache may keep evidence: a reversal takes it back at once.
  api.get(
    '/evidence/:id',
    { config: { access: 'guest' }, schema: { summary: 'Fetch a picture from a scam report', params: idParamsSchema } },
    async (request, reply) => {
      const picture = await readEvidence(context.db, request.params.id, request.viewer)
      return reply.type(IMAGE_TYPE).send(picture)
    }
  )

  api.get(
    '/players/:id/warnings',
    {
      config: { access: 'pro' },
      schema: { summary: 'Read Pro’s warnings about a player', params: idParamsSchema, response: { 200: playerWarningsSchema } },
    },
    ({ params }) => playerWarnings(context, params.id)
  )
}

const reporterRoutes = (api: Api, context: Context): void => {
  const description = 'A multipart form with `gameUsername`, `description` and up to four files in `images`.'
  api.post(
    '/reports',
    {
      config: { access: 'trader' },
      schema: { summary: 'Report a scammer', description, response: { 200: reportReceiptSchema } },
    },
    async (request) => {
      const viewer = viewerOf(request)
      await limitRate(context, REPORT_RATE, viewer.personId)
      const report = await readReportForm(request)
      await requireSafeText(context, viewer, report.gameUsername, { field: 'gameUsername' })
      return fileReport(context, viewer, report)
    }
  )

  api.get(
    '/reports',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'List one’s own scam reports', querystring: cursorQuerySchema, response: { 200: scamReportPageSchema } },
    },
    (request) => listReports(context.db, eq(scamReports.reporterId, viewerOf(request).id), 'newest', request.query.cursor)
  )
}

const moderatorRoutes = (api: Api, context: Context): void => {
  const config = { access: 'moderator' } as const
  api.get(
    '/moderation/reports',
    {
      config,
      schema: {
        summary: 'List the scam reports with one status',
        querystring: reportQueueQuerySchema,
        response: { 200: reportQueueSchema },
      },
    },
    ({ query }) => listReportQueue(context, query.status, query.cursor)
  )

  api.post(
    '/moderation/reports/:id/decision',
    {
      config,
      schema: {
        summary: 'Confirm or reject a scam report, or reverse that',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      await decideReport(context, viewerOf(request).id, request.params.id, request.body)
      return { ok: true } as const
    }
  )
}

export const scamsFeature: Feature = {
  on: { accountDeleting: dropPendingReports, forgetting: forgetNamesAndReporters },
  routes: (api, context) => [lookupRoutes, reporterRoutes, moderatorRoutes].forEach((register) => register(api, context)),
}
