import { profileSchema } from '@pet-trade/core/api/accounts'
import { cursorQuerySchema, doneSchema, idParamsSchema as params } from '@pet-trade/core/api/common'
import { playerRecordSchema, suspendedPageSchema, suspendSchema } from '@pet-trade/core/api/moderation'
import { profileOf, requirePlayer } from '#features/players'
import type { Api, Context } from '#server/context'
import { viewerOf } from '#server/http/access'
import { listSuspended, readRecord } from './records'
import { applySanction, clearPicture, liftSuspension, removeUsername, resetName, suspend } from './sanctions'

const config = { access: 'moderator' } as const
const description = '`id` is an account’s id, or the `personId` of a case, a scam report or a suspension.'
const response = { 200: doneSchema }

export const playerRoutes = (api: Api, context: Context): void => {
  api.get(
    '/moderation/suspensions',
    {
      config,
      schema: { summary: 'List the suspended players', querystring: cursorQuerySchema, response: { 200: suspendedPageSchema } },
    },
    ({ query }) => listSuspended(context, query.cursor)
  )

  api.get(
    '/moderation/players/:id',
    {
      config,
      schema: {
        summary: 'Read a player’s accounts, suspension and cases',
        description,
        params,
        response: { 200: playerRecordSchema },
      },
    },
    (request) => readRecord(context, request.params.id)
  )

  api.post(
    '/moderation/players/:id/suspend',
    {
      config,
      schema: { summary: 'Suspend a player for some days, or for good', description, params, body: suspendSchema, response },
    },
    async (request) => {
      await applySanction(context, viewerOf(request).id, request.params.id, suspend(request.body))
      return { ok: true } as const
    }
  )

  api.post(
    '/moderation/players/:id/lift',
    { config, schema: { summary: 'Lift a player’s suspension', description, params, response } },
    async (request) => {
      await applySanction(context, viewerOf(request).id, request.params.id, liftSuspension)
      return { ok: true } as const
    }
  )

  const RESETS = [
    ['clear', clearPicture, 'Remove a player’s picture and bio'],
    ['reset-name', resetName, 'Replace a player’s display name with a plain one'],
    ['reset-username', removeUsername, 'Remove a player’s game username'],
  ] as const
  for (const [verb, reset, summary] of RESETS)
    api.post(`/users/:id/${verb}`, { config, schema: { summary, params, response: { 200: profileSchema } } }, async (request) => {
      const { id } = request.params
      await applySanction(context, viewerOf(request).id, id, reset(id))
      return profileOf(await requirePlayer(context.db, id), context.clock.now())
    })
}
