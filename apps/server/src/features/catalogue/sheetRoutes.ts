import { HOUR_MS, MAX_SHEET_BYTES } from '@pet-trade/core'
import {
  exportQuerySchema,
  importQuerySchema,
  importSummarySchema,
  lastImportSchema,
  undoSchema,
} from '@pet-trade/core/api/sheets'
import type { Api, Context } from '#server/context'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { uploadOf } from '#server/plumbing/uploads'
import { announceChanges } from './draftStore'
import { exportSheet } from './exportSheet'
import { importSheet } from './importSheet'
import { lastImportOf, undoImport } from './undoImport'

const IMPORTS: Rate = { name: 'import-sheet', max: 120, windowMs: HOUR_MS }

const config = { access: 'moderator' } as const

export const addSheetRoutes = (api: Api, context: Context): void => {
  api.post(
    '/moderation/sheets',
    {
      config,
      schema: {
        summary: 'Import or preview a value sheet, sent as the file `sheet`',
        description: 'A dry run lists what the sheet leaves open. Answer with `answers=ID=CHOICE,ID=CHOICE`.',
        querystring: importQuerySchema,
        consumes: ['multipart/form-data'],
        response: { 200: importSummarySchema },
      },
    },
    async (request) => {
      const moderatorId = viewerOf(request).id
      await limitRate(context, IMPORTS, moderatorId)
      const summary = await importSheet(context, await uploadOf(request, 'sheet', MAX_SHEET_BYTES), request.query, moderatorId)
      await announceChanges(context)
      return summary
    }
  )

  api.get(
    '/moderation/sheets',
    { config, schema: { summary: 'Export the values as CSV', querystring: exportQuerySchema } },
    async ({ query }, reply) => {
      const sheet = await exportSheet(context, query)
      return reply.type('text/csv; charset=utf-8').header('cache-control', 'no-store').send(sheet)
    }
  )

  api.get(
    '/moderation/sheets/last',
    { config, schema: { summary: 'The import that can be undone', response: { 200: lastImportSchema } } },
    async () => ({
      lastImport: await lastImportOf(context.db),
    })
  )

  api.post(
    '/moderation/sheets/undo',
    { config, schema: { summary: 'Undo the last import', body: undoSchema, response: { 200: lastImportSchema } } },
    async (request) => {
      await undoImport(context, { moderatorId: viewerOf(request).id, number: request.body.number })
      await announceChanges(context)
      return { lastImport: null }
    }
  )
}
