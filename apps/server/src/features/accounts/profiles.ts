import { DAY_MS, findUnsafeName, findUnsafeText, isChildAt, usernameKeyOf } from '@pet-trade/core'
import type { ProfileEdit } from '@pet-trade/core/api/accounts'
import { and, eq, isNotNull } from 'drizzle-orm'
import { lockAccount, updateAccount, type Viewer } from '#features/players'
import { requireOldEnough, requireSafeText } from '#features/safeguards'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { usernameHistory, type UserRow } from '#server/db/schema/accounts'
import { images } from '#server/db/schema/system'
import { trades } from '#server/db/schema/trades'
import { Refusal } from '#server/http/errors'
import { withinRates, type Rate } from '#server/plumbing/rateLimit'
import { childUntilAfter } from './ages'
import { requireNoneRemoved, wasRemoved } from './removals'

/** A child reads other players' names, so a name that changed at will would be a way to write to them. */
const RENAMES: Rate = { name: 'renames', max: 5, windowMs: DAY_MS }
const NAMES = ['displayName', 'gameUsername'] as const

/** Stores the picture, or with null none, and deletes the one before it. Call it in a transaction. */
export const replaceAvatar = async (tx: Db, userId: string, data: Buffer | null): Promise<UserRow> => {
  const { avatarId, personId } = await lockAccount(tx, userId)
  if (data && (await wasRemoved(tx, personId, data)))
    throw new Refusal(400, 'removed', 'A moderator removed this picture. Choose another.')
  if (avatarId) await tx.delete(images).where(eq(images.id, avatarId))
  const [image] = data
    ? await tx.insert(images).values({ ownerId: userId, audience: 'public', data }).returning({ id: images.id })
    : []
  return updateAccount(tx, userId, { avatarId: image?.id ?? null })
}

const requireSafeProfile = async (context: Context, player: Viewer, edit: ProfileEdit): Promise<void> => {
  const find = player.isModerator ? findUnsafeText : findUnsafeName
  for (const field of NAMES) await requireSafeText(context, player, edit[field], { field, find })
  if (!edit.bio) return
  const childUntil = childUntilAfter(player, edit.birthMonth, context.clock.now())
  requireOldEnough({ childUntil }, 'bio', context.clock.now())
  await requireSafeText(context, player, edit.bio, { field: 'bio' })
}

const explainLimit = (error: unknown): never => {
  throw error instanceof Refusal && error.code === 'too_fast'
    ? new Refusal(429, 'daily_limit', `You can change your names ${RENAMES.max} times a day.`)
    : error
}

/** What was only hidden while the player's age was not known. */
const eraseForChild = async (tx: Db, userId: string): Promise<UserRow> => {
  await replaceAvatar(tx, userId, null)
  await tx
    .update(trades)
    .set({ note: null })
    .where(and(eq(trades.ownerId, userId), isNotNull(trades.note)))
  return updateAccount(tx, userId, { bio: null })
}

const storeProfile = async (tx: Db, userId: string, edit: ProfileEdit, now: Date): Promise<UserRow> => {
  const { birthMonth, bio, ...columns } = edit
  const account = await lockAccount(tx, userId)
  await requireNoneRemoved(tx, account, edit)
  const childUntil = childUntilAfter(account, birthMonth, now)
  const user = await updateAccount(tx, userId, { ...columns, childUntil, bio: bio === '' ? null : bio })
  await tx
    .insert(usernameHistory)
    .values({ personId: user.personId, usernameKey: usernameKeyOf(user.gameUsername) })
    .onConflictDoNothing()
  return childUntil && isChildAt(user, now) ? eraseForChild(tx, userId) : user
}

export const saveProfile = async (context: Context, player: Viewer, edit: ProfileEdit): Promise<UserRow> => {
  await requireSafeProfile(context, player, edit)
  const isRename = player.hasProfile && NAMES.some((name) => edit[name] !== player[name])
  return withinRates(context, isRename ? [[RENAMES, player.personId]] : [], () =>
    context.db.transaction((tx) => storeProfile(tx, player.id, edit, context.clock.now()))
  ).catch(explainLimit)
}
