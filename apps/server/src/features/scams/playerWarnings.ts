import { isNewAccount } from '@pet-trade/core'
import type { PlayerWarnings } from '@pet-trade/core/api/scams'
import { eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { notFound } from '#server/http/errors'
import { scamListingOfUser } from './standing'

export const playerWarnings = async ({ db, clock }: Context, userId: string): Promise<PlayerWarnings> => {
  const [player] = await db.select({ createdAt: users.createdAt }).from(users).where(eq(users.id, userId))
  if (!player) throw notFound('player')
  return { listing: await scamListingOfUser(db, userId), isNewAccount: isNewAccount(player.createdAt, clock.now()) }
}
