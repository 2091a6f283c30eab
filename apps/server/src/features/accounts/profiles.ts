import { usernameKeyOf } from '@pet-trade/core'
import type { ProfileEdit } from '@pet-trade/core/api/accounts'
import { eq } from 'drizzle-orm'
import { lockAccount, updateAccount } from '#features/players'
import type { Db } from '#server/db/database'
import { usernameHistory, type UserRow } from '#server/db/schema/accounts'
import { images } from '#server/db/schema/system'

export const saveProfile = (db: Db, userId: string, edit: ProfileEdit): Promise<UserRow> =>
  db.transaction(async (tx) => {
    const user = await updateAccount(tx, userId, { ...edit, bio: edit.bio === '' ? null : edit.bio })
    await tx
      .insert(usernameHistory)
      .values({ userId, usernameKey: usernameKeyOf(user.gameUsername) })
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
