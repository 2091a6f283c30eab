import { HOUR_MS } from '@pet-trade/core'
import { inArray, lte, ne, sql } from 'drizzle-orm'
import { forgetPeople } from '#features/players'
import { readSettings } from '#server/config'
import type { Context, Feature, Job } from '#server/context'
import { sessions, signInCodes, users } from '#server/db/schema/accounts'
import { forgetAges } from './ages'
import { forgetPastDays } from './deletion'
import { legalRoutes } from './legalPages'
import { profileRoutes } from './profileRoutes'
import { accountSettingsSchema } from './settings'
import { signInRoutes } from './signInRoutes'

const dropExpiredSecrets: Job = {
  name: 'drop-expired-codes-and-sessions',
  everyMs: HOUR_MS,
  run: async ({ db, clock, live }) => {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()))
    const ended = await db.delete(sessions).where(lte(sessions.expiresAt, clock.now())).returning()
    for (const { tokenHash } of ended) live.disconnect(tokenHash)
  },
}

const markModerators = async ({ db, config }: Context): Promise<void> => {
  const isListed = sql`(${inArray(users.email, config.MODERATOR_EMAILS)})`
  await db.update(users).set({ hasModeratorMark: isListed }).where(ne(users.hasModeratorMark, isListed))
}

export const accountsFeature: Feature = {
  jobs: [dropExpiredSecrets, forgetAges, forgetPeople],
  on: { forgetting: forgetPastDays },
  routes: async (api, context) => {
    const settings = readSettings(accountSettingsSchema, context.config.env)
    await markModerators(context)
    await signInRoutes(api, context, settings)
    profileRoutes(api, context)
    legalRoutes(api, settings)
  },
}
