import { DAY_MS, likenessOf, REMOVED_FOR_DAYS } from '@pet-trade/core'
import { and, eq } from 'drizzle-orm'
import { lockAccount, updateAccount } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import type { UserRow } from '#server/db/schema/accounts'
import { profileRemovals, type PersonId } from '#server/db/schema/people'
import { images } from '#server/db/schema/system'
import { invalid } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'

const TEXTS = ['displayName', 'gameUsername', 'bio'] as const
type Texts = Partial<Pick<UserRow, (typeof TEXTS)[number]>>

/** A text has one mark in every field, and another for each person. */
const markOf = (personId: PersonId, part: string | Buffer): string =>
  hashOf(`${personId}:${typeof part === 'string' ? likenessOf(part) : hashOf(part)}`)

/** Puts a moderator's replacements in a profile, and remembers what they replace. Call it in a transaction. */
export const removeFromProfile = async (
  { db: tx, clock }: Context,
  userId: string,
  replacements: Texts & { avatarId?: null }
): Promise<void> => {
  const account = await lockAccount(tx, userId)
  const { personId, avatarId } = account
  const [picture] =
    avatarId && 'avatarId' in replacements ? await tx.delete(images).where(eq(images.id, avatarId)).returning() : []
  const texts = TEXTS.filter((field) => field in replacements).map((field) => account[field])
  const keptUntil = new Date(clock.now().getTime() + REMOVED_FOR_DAYS * DAY_MS)
  for (const part of [...texts, picture?.data])
    if (part)
      await tx
        .insert(profileRemovals)
        .values({ personId, hash: markOf(personId, part), keptUntil })
        .onConflictDoUpdate({ target: [profileRemovals.personId, profileRemovals.hash], set: { keptUntil } })
  await updateAccount(tx, userId, replacements)
}

export const wasRemoved = async (db: Db, personId: PersonId, part: string | Buffer): Promise<boolean> =>
  (await db.$count(
    profileRemovals,
    and(eq(profileRemovals.personId, personId), eq(profileRemovals.hash, markOf(personId, part)))
  )) > 0

/** A field that stays as it is passes, since the moderator left it there. */
export const requireNoneRemoved = async (db: Db, account: UserRow, edit: Texts): Promise<void> => {
  for (const field of TEXTS) {
    const text = edit[field]
    if (text && text !== account[field] && (await wasRemoved(db, account.personId, text)))
      throw invalid(field, 'A moderator removed this. Use something else.')
  }
}
