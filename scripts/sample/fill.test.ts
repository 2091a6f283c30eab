import { TRADE_STATUSES } from '@pet-trade/core'
import { expect, onTestFinished, test } from 'vitest'
import { users } from '../../apps/server/src/db/schema/accounts'
import { trades } from '../../apps/server/src/db/schema/trades'
import { removeFolder, temporaryFolder } from '../../apps/server/src/testing/folders'
import { startedDataDir } from '../../apps/server/src/testing/templateDatabase'
import { startTestServer } from '../../apps/server/src/testing/testServer'
import { fillWithSamples, sampleSettings } from './fill'
import { CHILD_EMAIL, MODERATOR_EMAIL, PRO_EMAIL } from './stage'

test('the demo holds sample traders, trades in every state, boosts and history', { timeout: 240_000 }, async () => {
  const dataDir = await startedDataDir(temporaryFolder())
  onTestFinished(() => removeFolder(dataDir))
  await fillWithSamples(dataDir, Date.parse('2027-03-10T12:00:00Z'))
  const { db, call, stop } = await startTestServer(sampleSettings(dataDir))
  onTestFinished(stop)

  expect((await db.select().from(users)).filter(({ displayName }) => !displayName.startsWith('Sample '))).toEqual([])
  const players = await db.select().from(users)
  expect(players.filter(({ childUntil }) => childUntil > new Date(0))).toMatchObject([{ email: CHILD_EMAIL }])
  expect(players.filter(({ hasModeratorMark }) => hasModeratorMark)).toMatchObject([{ email: MODERATOR_EMAIL }])
  expect(new Set((await db.select().from(trades)).map(({ status }) => status))).toEqual(new Set(TRADE_STATUSES))
  expect((await call('GET /trades')).body.trades[0].boostedUntil).toEqual(expect.any(String))
  expect((await call('GET /items/frost-dragon/history?range=1y')).body.series.FR.length).toBeGreaterThan(5)

  const { localCode } = (await call('POST /auth/email', { body: { email: PRO_EMAIL } })).body
  const as = (await call('POST /auth/email', { body: { email: PRO_EMAIL, code: localCode } })).body
  expect((await call('GET /me', { as })).body).toMatchObject({ isPro: true, ratingCount: 2 })
  expect((await call('GET /boosts/allowance', { as })).body.left).toBe(1)
})
