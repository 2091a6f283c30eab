import { randomInt } from 'node:crypto'
import { DAY_MS, REMOVED_USERNAME } from '@pet-trade/core'
import type { Suspend } from '@pet-trade/core/api/moderation'
import { removeFromProfile } from '#features/accounts'
import { notify } from '#features/inbox'
import {
  accountsOf,
  isModerator,
  isSuspensionOf,
  lockPerson,
  logModeration,
  refreshModerators,
  requirePlayer,
} from '#features/players'
import type { Context } from '#server/context'
import type { UserRow } from '#server/db/schema/accounts'
import { suspensions, type PersonId } from '#server/db/schema/people'
import { Refusal } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { inTransaction } from '#server/plumbing/transaction'
import { requirePerson } from './records'

/** Returns the log's entry, or nothing if it changed nothing. The log outlives accounts, so its words name no player. */
type Sanction = (
  context: Context,
  personId: PersonId,
  accounts: UserRow[]
) => Promise<{ action: string; detail: string } | undefined>

/** Does something to a player, logs it, and tells their open apps and the moderators'. */
export const applySanction = (outer: Context, moderatorId: string, id: string, sanction: Sanction): Promise<void> =>
  inTransaction(outer, async (context) => {
    const { db: tx, clock, live } = context
    const personId = await requirePerson(tx, id)
    await lockPerson(tx, personId)
    const accounts = await accountsOf(tx, personId)
    const entry = await sanction(context, personId, accounts)
    if (!entry) return
    const userIds = accounts.map((account) => account.id)
    await logModeration(tx, { ...entry, moderatorId, playerId: userIds.includes(id) ? id : userIds[0], at: clock.now() })
    live.refresh(userIds, 'me')
    for (const userId of userIds) live.publish(`player:${userId}`)
    await refreshModerators(context)
  })

/** It takes the place of any suspension that is running. */
export const suspend =
  ({ reason, days }: Suspend): Sanction =>
  async (context, personId, accounts) => {
    if (accounts.some((account) => isModerator(account, context.config)))
      throw new Refusal(409, 'is_moderator', 'A moderator cannot be suspended. Ask whoever runs the server to remove them first.')
    const terms = { reason, endsAt: days ? new Date(context.clock.now().getTime() + days * DAY_MS) : null }
    await context.db
      .insert(suspensions)
      .values({ personId, ...terms })
      .onConflictDoUpdate({ target: suspensions.personId, set: terms })
    for (const { id } of accounts) await announce(context, 'playerSuspended', { userId: id })
    const length = days ? `${days} ${days === 1 ? 'day' : 'days'}` : 'good'
    return { action: 'player.suspend', detail: `Suspended a player for ${length}: ${reason}` }
  }

export const liftSuspension: Sanction = async ({ db, clock }, personId) => {
  const [lifted] = await db.delete(suspensions).where(isSuspensionOf(personId, clock.now())).returning()
  return lifted && { action: 'player.lift', detail: 'Lifted a player’s suspension' }
}

const removal =
  (action: string, detail: string, replacements: () => Parameters<typeof removeFromProfile>[2]) =>
  (userId: string): Sanction =>
  async (context) => {
    await requirePlayer(context.db, userId)
    await removeFromProfile(context, userId, replacements())
    await notify(context, [userId], { kind: 'profile_moderated' })
    return { action, detail }
  }

export const resetName = removal('profile.rename', 'Reset a player’s name', () => ({
  displayName: `Player ${randomInt(1000, 10_000)}`,
}))
export const removeUsername = removal('profile.username', 'Removed a player’s game username', () => ({
  gameUsername: REMOVED_USERNAME,
}))
export const clearPicture = removal('profile.clear', 'Removed a player’s picture and bio', () => ({ avatarId: null, bio: null }))
