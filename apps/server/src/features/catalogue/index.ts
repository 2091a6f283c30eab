import { itemIdSchema } from '@pet-trade/core/api/common'
import { historyQuerySchema, historySchema } from '@pet-trade/core/api/history'
import * as z from 'zod'
import type { Feature } from '#server/context'
import { sendCatalogue } from './catalogueReply'
import { historyOf } from './history'
import { seedCatalogue } from './seed'

export const catalogueFeature: Feature = {
  routes: async (api, context) => {
    await seedCatalogue(context)

    api.get(
      '/items',
      {
        config: { access: 'guest' },
        schema: { description: 'The whole catalogue in the form that `decodeCatalogue` reads. Answers 304 to If-None-Match.' },
      },
      async (request, reply) => sendCatalogue(request, reply, await context.catalogue.current())
    )

    api.get(
      '/items/:id/history',
      {
        config: { access: 'anonymous' },
        schema: { params: z.object({ id: itemIdSchema }), querystring: historyQuerySchema, response: { 200: historySchema } },
      },
      ({ params, query }) => historyOf(context, params.id, query.range)
    )
  },
}
