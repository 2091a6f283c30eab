import type { FastifyRequest } from 'fastify'
import { findViewer, requireUnsuspended, type Viewer } from '#features/players'
import type { Api, Context } from '#server/context'
import { Refusal, signInFirst } from './errors'

/**
 * Who may call a route. `signedIn` has a session, and a `trader` has also chosen names.
 * A `guest` route sees the viewer when there is one; an `anonymous` route never looks.
 */
export type Access = 'anonymous' | 'guest' | 'signedIn' | 'trader' | 'pro' | 'moderator'

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access
    /** A suspended player can only read, but for changes marked with this, which reach no other player. */
    whileSuspended?: boolean
  }
  interface FastifyRequest {
    viewer: Viewer | null
  }
}

export const requireAccess = (viewer: Viewer | null, access: Exclude<Access, 'anonymous' | 'guest'>): void => {
  if (!viewer) throw signInFirst()
  if (access === 'moderator' && !viewer.isModerator) throw new Refusal(403, 'not_moderator', 'Only moderators can do that.')
  if (access === 'pro' && !viewer.isPro) throw new Refusal(403, 'not_pro', 'That is a Pro feature.')
  if (access === 'trader' && !viewer.hasProfile) throw new Refusal(403, 'no_profile', 'Choose your names first.')
}

/** The viewer of a route that needs a session. */
export const viewerOf = (request: Pick<FastifyRequest, 'viewer'>): Viewer => {
  if (!request.viewer) throw signInFirst()
  return request.viewer
}

/** Every route states its access in `config.access`, which is checked before its body is read. */
export const enforceAccess = (api: Api, context: Context): void => {
  api.decorateRequest('viewer', null)

  api.addHook('onRoute', (route) => {
    const access = route.config?.access
    if (!access) throw new Error(`${route.method} ${route.url} does not state its access`)
    if (access !== 'anonymous' && access !== 'guest') route.schema = { ...route.schema, security: [{ session: [] }] }
  })

  api.addHook('onRequest', async (request) => {
    const { access = 'anonymous', whileSuspended = request.method === 'GET' } = request.routeOptions.config
    if (access === 'anonymous') return
    const header = request.headers.authorization
    if (header) request.viewer = await findViewer(context, header.replace(/^Bearer /i, ''))
    if (request.viewer && !whileSuspended) requireUnsuspended(request.viewer)
    if (header || access !== 'guest') requireAccess(request.viewer, access === 'guest' ? 'signedIn' : access)
  })
}
