import { analyticsSchema, itemMarketSchema } from '@pet-trade/core/api/analytics'
import { itemParamsSchema } from '@pet-trade/core/api/catalogueAdmin'
import type { Feature } from '#server/context'
import { notFound } from '#server/http/errors'
import { itemActivityOf, overviewOf, recountActivity } from './activity'
import { dayAgoValuesOf, moversOf } from './valueMoves'

const config = { access: 'pro' } as const

export const analyticsFeature: Feature = {
  jobs: [recountActivity],
  routes: (api, context) => {
    api.get(
      '/analytics',
      {
        config,
        schema: {
          summary: 'The market: most offered and wanted items, verdicts, busy hours and movers',
          response: { 200: analyticsSchema },
        },
      },
      async () => {
        const [overview, catalogue] = await Promise.all([overviewOf(context), context.catalogue.current()])
        return { ...overview, ...moversOf(catalogue) }
      }
    )

    api.get(
      '/analytics/items/:id',
      {
        config,
        schema: {
          summary: 'One item’s offers and change of value in the last day',
          params: itemParamsSchema,
          response: { 200: itemMarketSchema },
        },
      },
      async ({ params: { id } }) => {
        if (!(await context.catalogue.current()).byId.has(id)) throw notFound('item')
        const [activity, dayAgoValues] = await Promise.all([itemActivityOf(context, id), dayAgoValuesOf(context, id)])
        return { ...activity, dayAgoValues }
      }
    )
  },
}
