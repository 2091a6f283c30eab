import { DAY_MS } from '@pet-trade/core'
import { expect, onTestFinished, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { startTestServer } from '#server/testing/testServer'

const server = serverForTests()

const MONTH = { store: 'local', productId: 'pro_monthly' }
const buy = (as, body = MONTH) => server.call('POST /billing/verify', { as, body })
const restore = async (as) => (await server.call('POST /billing/restore', { as })).body

test.each([
  ['pro_monthly', 30],
  ['pro_yearly', 365],
])('%s gives Pro for %i days, to the millisecond', async (productId, days) => {
  const { body } = await buy(await server.addPlayer(), { store: 'local', productId })
  expect([body.isPro, Date.parse(body.proExpiresAt) - server.clock.now()]).toEqual([true, days * DAY_MS])
})

test('neither a repeated purchase nor a restore adds time', async () => {
  const player = await server.addPlayer()
  expect((await restore(player)).isPro).toBe(false)
  const [{ body }] = await Promise.all([buy(player), buy(player)])
  server.clock.advance(30 * DAY_MS - 1)
  await buy(player)
  expect(await restore(player)).toMatchObject({ isPro: true, proExpiresAt: body.proExpiresAt })
  server.clock.advance(1)
  expect((await restore(player)).isPro).toBe(false)
  expect((await buy(player)).body.isPro).toBe(true)
})

test.each([
  [{ store: 'local', productId: 'pro_forever' }, 'productId'],
  [{ store: 'shop' }, 'store'],
  [{ store: 'app_store' }, 'signedTransaction'],
  [{ store: 'google_play', purchaseToken: '../other' }, 'purchaseToken'],
])('%j is refused for its %s', async (receipt, field) => {
  const { status, body } = await buy(await server.addPlayer(), receipt)
  expect([status, body.message]).toEqual([400, expect.stringMatching(`^${field}: `)])
})

test('a deployed server takes no local purchase, and none from a store that is not set up', async () => {
  expect((await server.call('GET /billing/stores')).body).toEqual({ stores: ['local'] })
  const deployed = await startTestServer({ LOCAL_MODE: '' })
  onTestFinished(deployed.stop)
  const as = await deployed.addPlayer()
  for (const body of [MONTH, { store: 'google_play', purchaseToken: 'a' }, { store: 'app_store', signedTransaction: 'a' }]) {
    expect(await deployed.call('POST /billing/verify', { as, body })).toMatchObject({ status: 403, body: { code: 'store_off' } })
  }
  expect((await deployed.call('GET /billing/stores')).body).toEqual({ stores: [] })
  expect((await deployed.call('GET /me', { as })).body.isPro).toBe(false)
})

test('a store that is half set up stops the start, naming what is missing', async () => {
  await expect(startTestServer({ GOOGLE_PLAY_PACKAGE: 'app.pettrade' })).rejects.toThrow('Setting GOOGLE_PLAY_KEY_FILE')
})
