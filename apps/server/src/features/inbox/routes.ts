import { doneSchema } from '@pet-trade/core/api/common'
import { inboxMarkSchema, inboxSchema } from '@pet-trade/core/api/inbox'
import type { Feature } from '#server/context'
import { viewerOf } from '#server/http/access'
import { dropOldNotices, emptyInbox, inboxOf, markRead } from './rows'

const config = { access: 'signedIn', whileSuspended: true } as const

export const inboxFeature: Feature = {
  jobs: [dropOldNotices],
  on: { accountDeleting: (context, { userId }) => emptyInbox(context, userId) },
  routes: (api, context) => {
    api.get(
      '/notifications',
      { config, schema: { summary: 'The newest 100 rows of the inbox, with repeats grouped', response: { 200: inboxSchema } } },
      (request) => inboxOf(context, viewerOf(request).id)
    )
    api.post(
      '/notifications/read',
      {
        config,
        schema: { summary: 'Mark a row as read, or all up to it', body: inboxMarkSchema, response: { 200: doneSchema } },
      },
      async (request) => {
        await markRead(context, viewerOf(request).id, request.body)
        return { ok: true } as const
      }
    )
  },
}
