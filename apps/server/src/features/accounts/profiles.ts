import { childUntilOf, usernameKeyOf } from '@pet-trade/core'
import type { ProfileEdit } from '@pet-trade/core/api/accounts'
import { eq } from 'drizzle-orm'
import { lockAccount, updateAccount } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { usernameHistory, type UserRow } from '#server/db/schema/accounts'
import { images } from '#server/db/schema/system'
import { invalid } from '#server/http/errors'

export const saveProfile = ({ db, clock }: Context, userId: string, { birthMonth, ...edit }: ProfileEdit): Promise<UserRow> =>
  db.transaction(async (tx) => {
    if (birthMonth && new Date(birthMonth) > clock.now()) throw invalid('birthMonth', 'That month has not come yet.')
    const before = await lockAccount(tx, userId)
    const childUntil = before.childUntil ?? (birthMonth ? childUntilOf(birthMonth, clock.now()) : null)
    const user = await updateAccount(tx, userId, { ...edit, childUntil, bio: edit.bio === '' ? null : edit.bio })
    await tx
      .insert(usernameHistory)
      .values({ personId: user.personId, usernameKey: usernameKeyOf(user.gameUsername) })
      .onConflictDoNothing()
    return user
  })

/** Stores the picture, or with null none, and deletes the one before it. Call it in a transaction. */
export const replaceAvatar = async (tx: Db, userId: string, data: Buffer | null): Promise<UserRow> => {
  const { avatarId } = await lockAccount(tx, userId)
  if (avatarId) await tx.delete(images).where(eq(images.id, avatarId))
  const [image] = data
    ? await tx.insert(images).values({ ownerId: userId, audience: 'public', data }).returning({ id: images.id })
    : []
  return updateAccount(tx, userId, { avatarId: image?.id ?? null })
}
