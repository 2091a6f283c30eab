import { CHILDHOOD_OVER, DAY_MS, lineOf, TRADE_LIFETIME_MS, usernameKeyOf } from '@pet-trade/core'
import { readConfig } from '#server/config'
import { usernameHistory, users } from '#server/db/schema/accounts'
import { trades } from '#server/db/schema/trades'
import { createSession, personOf } from '#features/players'
import { runDueJobs } from '#server/plumbing/jobs'
import { jobs, startServer } from '#server/server'
import { callerAt } from './caller'
import { startedDatabase } from './templateDatabase'

const testClock = () => {
  let time = Date.parse('2027-03-10T12:00:00Z')
  return { now: () => new Date(time), set: (to) => (time = new Date(to).getTime()), advance: (ms) => (time += ms) }
}

let players = 0

/** The real server on a free loopback port, with a fresh database that holds the starter catalogue, and a clock that stands still. */
export const startTestServer = async (settings = {}, { clock: givenClock, log } = {}) => {
  const clock = givenClock ?? testClock()
  // While the clock stands still, a job that the server's own timer had run would not be due for `runJobs`.
  const timedJobs = givenClock ? jobs : []
  const database = settings.DATABASE_URL || settings.DATA_DIR ? {} : await startedDatabase()
  const config = readConfig({
    PORT: '0',
    LOCAL_MODE: 'true',
    LOG_LEVEL: 'error',
    WEB_DIR: 'none',
    ...database.settings,
    ...settings,
  })
  const { url, app, context, stop } = await startServer(config, { clock, log, timedJobs, open: database.open })
  const { db } = context

  const call = callerAt(url)

  /** A signed-in adult. `pro` lasts 30 days and `child` 1,000; any other field is a column of `users`. */
  const addPlayer = async ({ pro = false, child = false, moderator = false, ...columns } = {}) => {
    const name = `player${++players}`
    const proExpiresAt = pro ? new Date(clock.now().getTime() + 30 * DAY_MS) : null
    const row = {
      email: `${name}@example.com`,
      displayName: name,
      gameUsername: name,
      proExpiresAt,
      childUntil: child ? new Date(clock.now().getTime() + 1000 * DAY_MS) : CHILDHOOD_OVER,
      hasModeratorMark: moderator,
      createdAt: clock.now(),
      ...columns,
    }
    const [user] = await db
      .insert(users)
      .values({ ...row, personId: personOf(row.email) })
      .returning()
    await db
      .insert(usernameHistory)
      .values({ personId: user.personId, usernameKey: usernameKeyOf(user.gameUsername) })
      .onConflictDoNothing()
    if (moderator) config.MODERATOR_EMAILS.push(user.email)
    return { ...user, token: await createSession(context, user.id) }
  }

  /** An open trade, stored directly and so outside the daily limit. */
  const addTrade = async (owner, columns = {}) => {
    const times = { createdAt: clock.now(), closesAt: new Date(clock.now().getTime() + TRADE_LIFETIME_MS) }
    const row = { ownerId: owner.id, give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'FR')], ...times, ...columns }
    const agreed = ['pending', 'completed'].includes(row.status) ? row.get : null
    return (
      await db
        .insert(trades)
        .values({ agreed, ...row })
        .returning()
    )[0]
  }

  return { url, app, context, config, db, clock, stop, call, addPlayer, addTrade, runJobs: () => runDueJobs(context, jobs) }
}
