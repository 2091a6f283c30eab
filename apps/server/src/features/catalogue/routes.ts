import { itemParamsSchema } from '@pet-trade/core/api/catalogueAdmin'
import { historyQuerySchema, historySchema } from '@pet-trade/core/api/history'
import type { Feature } from '#server/context'
import { unparsedReply } from '#server/http/unparsed'
import { limitReads } from '#server/plumbing/readLimit'
import { sendCatalogue } from './catalogueReply'
import { announceImports } from './draftStore'
import { historyOf } from './history'
import { addModeratorRoutes } from './moderatorRoutes'
import { seedCatalogue } from './seed'
import { addSheetRoutes } from './sheetRoutes'

export const catalogueFeature: Feature = {
  jobs: [announceImports],
  routes: async (api, context) => {
    await seedCatalogue(context)
    addModeratorRoutes(api, context)
    addSheetRoutes(api, context)

    api.get(
      '/items',
      {
        config: { access: 'guest' },
        schema: {
          summary: 'Every item and its values',
          description: 'The whole catalogue in the form that `decodeCatalogue` reads. Answers 304 to If-None-Match.',
        },
      },
      async (request, reply) => sendCatalogue(request, reply, await context.catalogue.current())
    )

    api.get(
      '/items/:id/history',
      {
        config: { access: 'anonymous' },
        onRequest: limitReads(context, 'value-chart'),
        schema: {
          summary: 'The history of an item’s values',
          params: itemParamsSchema,
          querystring: historyQuerySchema,
          response: { 200: historySchema },
        },
        ...unparsedReply,
      },
      ({ params, query }) => historyOf(context, params.id, query.range)
    )
  },
}
