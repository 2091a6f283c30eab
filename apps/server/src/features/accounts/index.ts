import { meSchema } from '@pet-trade/core/api/users'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { meOf } from '#server/shared/me'

export const accountsFeature: Feature = {
  routes: (api, { config, clock }) => {
    api.get('/me', { config: { access: 'signedIn' }, schema: { response: { 200: meSchema } } }, (request) =>
      meOf(viewerOf(request), config, clock.now())
    )
  },
}
