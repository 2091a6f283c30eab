import { wishChangeSchema, wishListSchema } from '@pet-trade/core/api/wishes'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { syncWishes } from './wishLists'

export const wishesFeature: Feature = {
  routes: (api, context) => {
    api.post(
      '/wishes',
      {
        config: { access: 'signedIn', whileSuspended: true },
        schema: {
          summary: 'Change the caller’s wish list, or with an empty change just read it',
          description: 'Unknown items are left out. The caller counts as recently active for the next 7 days.',
          body: wishChangeSchema,
          response: { 200: wishListSchema },
        },
      },
      (request) => syncWishes(context, viewerOf(request), request.body)
    )
  },
}
