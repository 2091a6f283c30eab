import { feedNewsQuerySchema, feedNewsSchema, feedPageSchema, feedQuerySchema } from '@pet-trade/core/api/feed'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { invalid } from '#server/http/errors'
import { unparsedReply } from '#server/http/unparsed'
import { boostedPage, hasNewTrades, openPage, ownPage } from './pages'
import { createRotation } from './rotation'

const config = { access: 'guest' } as const

export const feedFeature: Feature = {
  on: { playerBlocked: async ({ live }, { blockerId }) => live.refresh([blockerId], 'feed') },
  routes: (api, { db, clock }) => {
    const rotation = createRotation(db)

    api.get(
      '/trades',
      {
        config,
        schema: {
          summary: 'A page of trades: pinned boosts, then the newest',
          querystring: feedQuerySchema,
          response: { 200: feedPageSchema },
        },
        ...unparsedReply,
      },
      (request) => {
        const { cursor, mine, boosted, ...filter } = request.query
        const asked = { db, now: clock.now(), viewerId: request.viewer?.id ?? null, filter, cursor }
        if (mine && boosted) throw invalid('boosted', 'Ask for either your own trades or the boosted ones.')
        if (mine) return ownPage(asked, viewerOf(request).id)
        return boosted ? boostedPage(asked) : openPage(asked, rotation)
      }
    )

    api.get(
      '/feed/news',
      {
        config,
        schema: {
          summary: 'Whether a trade has been posted or boosted since a time',
          description: 'Unlike reading the first page again, this takes no boost’s turn.',
          querystring: feedNewsQuerySchema,
          response: { 200: feedNewsSchema },
        },
      },
      async ({ viewer, query: { since, ...filter } }) => ({
        hasNew: await hasNewTrades({ db, now: clock.now(), viewerId: viewer?.id ?? null, filter }, since),
      })
    )
  },
}
