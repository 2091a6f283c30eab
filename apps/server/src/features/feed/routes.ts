import { feedPageSchema, feedQuerySchema } from '@pet-trade/core/api/feed'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { invalid } from '#server/http/errors'
import { unparsedReply } from '#server/http/unparsed'
import { boostedPage, openPage, ownPage } from './pages'
import { createRotation } from './rotation'

export const feedFeature: Feature = {
  routes: (api, { db, clock }) => {
    const rotation = createRotation(db)

    api.get(
      '/trades',
      {
        config: { access: 'guest' },
        schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } },
        ...unparsedReply,
      },
      (request) => {
        const { wants = null, cursor, mine, boosted } = request.query
        const asked = { db, now: clock.now(), viewerId: request.viewer?.id ?? null, wants, cursor }
        if (mine && boosted) throw invalid('boosted', 'Ask for either your own trades or the boosted ones.')
        if (mine) return ownPage(asked, viewerOf(request).id)
        return boosted ? boostedPage(asked) : openPage(asked, rotation)
      }
    )
  },
}
