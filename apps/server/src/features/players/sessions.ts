import { randomBytes } from 'node:crypto'
import { DAY_MS, isChildAt } from '@pet-trade/core'
import type { Suspension } from '@pet-trade/core/api/users'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { sessions, users, type UserRow } from '#server/db/schema/accounts'
import { suspensions } from '#server/db/schema/people'
import { hashOf } from '#server/plumbing/hash'
import { isSuspensionOf, suspensionOf } from './suspensions'
import { hasProfile, isModerator, isProAt } from './users'

const SESSION_LIFETIME_MS = 180 * DAY_MS

export interface Viewer extends UserRow {
  tokenHash: string
  isPro: boolean
  isChild: boolean
  isModerator: boolean
  hasProfile: boolean
  suspension: Suspension | null
}

/** Returns the token. Only its hash is stored. */
export const createSession = async ({ db, clock }: Pick<Context, 'db' | 'clock'>, userId: string): Promise<string> => {
  const token = randomBytes(32).toString('base64url')
  const createdAt = clock.now()
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_MS)
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt, expiresAt })
  return token
}

const userOfSession = prepared((db) =>
  db
    .select({ user: users, suspension: suspensions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(suspensions, isSuspensionOf(users.personId, sql.placeholder('now')))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('user_of_session')
)

export const findViewer = async (
  { db, clock, config }: Pick<Context, 'db' | 'clock' | 'config'>,
  token: string
): Promise<Viewer | null> => {
  const now = clock.now()
  const tokenHash = hashOf(token)
  const [{ user, suspension } = {}] = await userOfSession(db).execute({ tokenHash, now: now.toISOString() })
  if (!user) return null
  return {
    ...user,
    tokenHash,
    isPro: isProAt(user, now),
    isChild: isChildAt(user, now),
    isModerator: isModerator(user, config),
    hasProfile: hasProfile(user),
    suspension: suspension ? suspensionOf(suspension) : null,
  }
}
