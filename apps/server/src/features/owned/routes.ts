import { MINUTE_MS } from '@pet-trade/core'
import { ownedEditsSchema, ownedReplySchema } from '@pet-trade/core/api/owned'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { editList, forgetOldReceipts, readList } from './list'

const EDITS: Rate = { name: 'edit-my-items', max: 300, windowMs: MINUTE_MS }
/** Room for a whole list of the longest ids. */
const MAX_EDIT_BYTES = 300_000

const config = { access: 'signedIn', whileSuspended: true } as const
const response = { 200: ownedReplySchema }

export const ownedFeature: Feature = {
  jobs: [forgetOldReceipts],
  routes: (api, context) => {
    api.get(
      '/my-items',
      { config, schema: { summary: 'The items that the player has listed as their own', response } },
      (request) => readList(context, viewerOf(request).id)
    )
    api.post(
      '/my-items/edits',
      {
        config,
        bodyLimit: MAX_EDIT_BYTES,
        schema: {
          summary: 'Change My items, and get the whole list',
          description:
            'An edit counts once, by its id. A change raises a quantity to `atLeast` and then adds `by`. A list holds 1,000 stacks.',
          body: ownedEditsSchema,
          response,
        },
      },
      async (request) => {
        const { id, personId } = viewerOf(request)
        await limitRate(context, EDITS, personId)
        return editList(context, id, request.body.edits)
      }
    )
  },
}
