import type { Api } from '#server/context'

/** The fields, in any reply, that hold what a player wrote or uploaded freely. */
const FREELY_MADE = new Set(['note', 'bio', 'avatarUrl'])

/** A copy of a reply without other players' notes, bios and pictures. */
export const forChild = <Reply>(reply: Reply): Reply => {
  if (Array.isArray(reply)) return reply.map(forChild) as Reply
  if (reply?.constructor !== Object) return reply
  const copy: Record<string, unknown> = { ...reply }
  for (const field in copy) copy[field] = FREELY_MADE.has(field) ? null : forChild(copy[field])
  return copy as Reply
}

/** Applies `forChild` to every route that serves players, so that a new one is safe too. A guest's age is not known either. */
export const guardReplies = (api: Api): void =>
  void api.addHook('preSerialization', ({ viewer, routeOptions }, _reply, payload, done) => {
    const { access } = routeOptions.config
    const isWhole = access === 'anonymous' || access === 'moderator' || viewer?.isChild === false
    done(null, isWhole ? payload : forChild(payload))
  })
