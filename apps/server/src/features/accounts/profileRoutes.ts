import { HOUR_MS, MAX_IMAGE_BYTES } from '@pet-trade/core'
import { AVATAR_SIDE, profileEditSchema, profileSchema } from '@pet-trade/core/api/accounts'
import { doneSchema, idParamsSchema } from '@pet-trade/core/api/common'
import { meSchema, type Me } from '@pet-trade/core/api/users'
import { meOf, profileOf, requirePlayer } from '#features/players'
import { requireOldEnough } from '#features/safeguards'
import type { Api, Context } from '#server/context'
import type { UserRow } from '#server/db/schema/accounts'
import { requireAccess, viewerOf } from '#server/http/access'
import { reencodeImage } from '#server/plumbing/images'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { uploadOf } from '#server/plumbing/uploads'
import { deleteAccount } from './deletion'
import { replaceAvatar, saveProfile } from './profiles'

const EDITS: Rate = { name: 'profile-edits', max: 60, windowMs: HOUR_MS }

const signedIn = { access: 'signedIn' } as const
const repliesMe = { response: { 200: meSchema } }

export const profileRoutes = (api: Api, context: Context): void => {
  const { db, config, clock, live } = context

  /** Tells the player's other devices and whoever is looking at them, and makes the reply for this one. */
  const announce = (user: UserRow): Me => {
    live.refresh([user.id], 'me')
    live.publish(`player:${user.id}`)
    return meOf(user, config, clock.now())
  }

  api.get('/me', { config: signedIn, schema: { summary: 'One’s own account', ...repliesMe } }, (request) =>
    meOf(viewerOf(request), config, clock.now(), viewerOf(request).suspension)
  )

  const editing = {
    summary: 'Set one’s names, month of birth, bio and banner',
    description: 'Until `birthMonth` is given the account counts as a child’s: no typed messages, notes, bio or picture.',
    body: profileEditSchema,
    ...repliesMe,
  }

  api.put('/me', { config: signedIn, schema: editing }, async (request) => {
    const viewer = viewerOf(request)
    if (request.body.bio || request.body.bannerColor) requireAccess(viewer, 'pro')
    await limitRate(context, EDITS, viewer.personId)
    return announce(await saveProfile(context, viewer, request.body))
  })

  api.delete(
    '/me',
    { config: { ...signedIn, whileSuspended: true }, schema: { summary: 'Delete one’s account', response: { 200: doneSchema } } },
    async (request) => {
      await deleteAccount(context, viewerOf(request))
      return { ok: true } as const
    }
  )

  api.put(
    '/me/avatar',
    { config: { access: 'trader' }, schema: { summary: 'Set one’s picture', consumes: ['multipart/form-data'], ...repliesMe } },
    async (request) => {
      const { id, personId } = viewerOf(request)
      requireOldEnough(viewerOf(request), 'picture', clock.now())
      await limitRate(context, EDITS, personId)
      const picture = await reencodeImage(await uploadOf(request, 'image', MAX_IMAGE_BYTES), AVATAR_SIDE)
      return announce(await db.transaction((tx) => replaceAvatar(tx, id, picture)))
    }
  )

  api.delete('/me/avatar', { config: signedIn, schema: { summary: 'Remove one’s picture', ...repliesMe } }, async (request) =>
    announce(await db.transaction((tx) => replaceAvatar(tx, viewerOf(request).id, null)))
  )

  const ofPlayer = { summary: 'A player’s page', params: idParamsSchema, response: { 200: profileSchema } }

  api.get('/users/:id', { config: { access: 'guest' }, schema: ofPlayer }, async ({ params }) =>
    profileOf(await requirePlayer(db, params.id), clock.now())
  )
}
