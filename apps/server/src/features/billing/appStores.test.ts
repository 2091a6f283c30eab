import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { afterAll, describe, expect, onTestFinished, test } from 'vitest'
import { newSigner, startMockAppStore } from '#server/testing/mockAppStore'
import { startMockGooglePlay } from '#server/testing/mockGooglePlay'
import { serverForTests } from '#server/testing/serverForTests'
import { startTestServer } from '#server/testing/testServer'

const folder = mkdtempSync(join(tmpdir(), 'stores-'))
const [apple, google] = await Promise.all([startMockAppStore(folder), startMockGooglePlay(folder)])
afterAll(() => void [apple.stop(), google.stop(), rmSync(folder, { recursive: true })])

const SETTINGS = { LOCAL_MODE: 'false', LOG_LEVEL: 'silent', ...apple.settings, ...google.settings }
const server = serverForTests(SETTINGS)

const inDays = (days) => server.clock.now().getTime() + days * DAY_MS
const verify = (as, { receipt }) => server.call('POST /billing/verify', { as, body: receipt })
/** When the player's Pro ends, or null without Pro. */
const proUntil = async (as) => {
  const { body } = await server.call('GET /me', { as })
  return body.isPro ? Date.parse(body.proExpiresAt) : null
}
const wait = (ms) => {
  server.clock.advance(ms)
  return server.runJobs()
}
const subscribe = async (store) => {
  const [player, endsAt] = [await server.addPlayer(), inDays(30)]
  const purchase = await store.sell(endsAt)
  expect((await verify(player, purchase)).body.isPro).toBe(true)
  return { player, purchase, endsAt }
}

test('the app learns which stores are on', async () => {
  expect((await server.call('GET /billing/stores')).body.stores).toEqual(['app_store', 'google_play'])
})

describe.each([
  ['the App Store', apple],
  ['Google Play', google],
])('%s', (_, store) => {
  test('Pro lasts as long as was paid for, however often the receipt is shown', async () => {
    const { player, purchase, endsAt } = await subscribe(store)
    await wait(10 * DAY_MS)
    await verify(player, purchase)
    await server.call('POST /billing/restore', { as: player })
    expect(await proUntil(player)).toBe(endsAt)
    await wait(20 * DAY_MS)
    expect((await verify(player, purchase)).body.isPro).toBe(false)
  })

  test('a receipt serves one account, until that account is deleted', async () => {
    const purchase = await store.sell(inDays(30))
    const players = [await server.addPlayer(), await server.addPlayer()]
    const statuses = (await Promise.all(players.map((player) => verify(player, purchase)))).map(({ status }) => status)
    expect([...statuses].sort()).toEqual([200, 409])
    const [owner, other] = statuses[0] === 200 ? players : players.reverse()
    expect(await proUntil(other)).toBeNull()
    await server.call('DELETE /me', { as: owner })
    expect((await verify(other, purchase)).body.isPro).toBe(true)
  })

  test('a renewal arrives without the app', async () => {
    const { player, purchase } = await subscribe(store)
    await wait(30 * DAY_MS - MINUTE_MS)
    const renewedTo = inDays(30)
    purchase.renew(renewedTo)
    await wait(MINUTE_MS)
    expect(await proUntil(player)).toBe(renewedTo)
  })

  test('Pro has no gap when the store renews late, and ends on time when renewal was turned off', async () => {
    const [staying, leaving] = [await subscribe(store), await subscribe(store)]
    for (const { purchase } of [staying, leaving]) purchase.setRenewing(true)
    await wait(29 * DAY_MS)
    leaving.purchase.setRenewing(false)
    await wait(DAY_MS - 2 * MINUTE_MS)
    for (let minute = 0; minute < 10; minute += 2) {
      server.clock.advance(2 * MINUTE_MS)
      expect([await proUntil(staying.player), await proUntil(leaving.player)]).toEqual([expect.any(Number), null])
      await server.runJobs()
      if (minute === 2) staying.purchase.renew(inDays(30))
    }
    expect(await proUntil(staying.player)).toBeGreaterThan(inDays(29))
  })

  test('a refund ends Pro within six hours, and the old receipt does not bring it back', async () => {
    const { player, purchase } = await subscribe(store)
    purchase.refund()
    await wait(6 * HOUR_MS)
    expect(await proUntil(player)).toBeNull()
    expect((await verify(player, purchase)).body.isPro).toBe(false)
  })

  test('a failed payment keeps Pro through the grace period, and a late one brings it back', async () => {
    const { player, purchase } = await subscribe(store)
    const graceEnd = inDays(33)
    purchase.grantGrace(graceEnd)
    await wait(30 * DAY_MS)
    expect(await proUntil(player)).toBe(graceEnd)
    purchase.failPayment()
    await wait(10 * DAY_MS)
    expect(await proUntil(player)).toBeNull()
    purchase.renew(inDays(30))
    await wait(DAY_MS)
    expect(await proUntil(player)).toBe(inDays(29))
  })

  test('Restore asks the store at once', async () => {
    const { player, purchase } = await subscribe(store)
    purchase.renew(inDays(60))
    expect(Date.parse((await server.call('POST /billing/restore', { as: player })).body.proExpiresAt)).toBe(inDays(60))
  })

  test('a store that is down takes nobody’s Pro away, and buyers are told to try again', async () => {
    const { player, purchase, endsAt } = await subscribe(store)
    store.isDown = true
    onTestFinished(() => void (store.isDown = false))
    await wait(DAY_MS)
    expect(await verify(player, purchase)).toMatchObject({ status: 503, body: { code: 'store_unreachable' } })
    expect((await server.call('POST /billing/restore', { as: player })).status).toBe(503)
    expect(await proUntil(player)).toBe(endsAt)
  })

  test('another product gives no Pro', async () => {
    const purchase = await store.sell(inDays(30), { productId: 'stickers' })
    expect((await verify(await server.addPlayer(), purchase)).body.code).toBe('bad_receipt')
  })

  test('a test purchase counts only where the operator allows it', async () => {
    const purchase = await store.sellTest(inDays(30))
    expect((await verify(await server.addPlayer(), purchase)).body.code).toBe('bad_receipt')
    const sandbox = await startTestServer({ ...SETTINGS, STORE_TEST_PURCHASES: 'true' }, { clock: server.clock })
    onTestFinished(sandbox.stop)
    const { body } = await sandbox.call('POST /billing/verify', { as: await sandbox.addPlayer(), body: purchase.receipt })
    expect(body.isPro).toBe(true)
  })
})

test('a refund in one store leaves what was paid for in the other', async () => {
  const { player, endsAt } = await subscribe(google)
  const year = await apple.sell(inDays(365), { productId: 'pro_yearly' })
  await verify(player, year)
  expect(await proUntil(player)).toBe(inDays(365))
  year.refund()
  await wait(DAY_MS)
  expect(await proUntil(player)).toBe(endsAt)
})

test('a transaction that is forged, of another app, from Xcode or no transaction at all is refused', async () => {
  const { record } = await apple.sell(inDays(30))
  const receipts = [
    { store: 'app_store', signedTransaction: await newSigner().sign(record) },
    (await apple.sell(inDays(30), { bundleId: 'app.other' })).receipt,
    (await apple.sell(inDays(30), { environment: 'Xcode' })).receipt,
    { store: 'app_store', signedTransaction: 'hello' },
    { store: 'google_play', purchaseToken: 'hello' },
  ]
  const player = await server.addPlayer()
  for (const receipt of receipts) expect((await verify(player, { receipt })).body.code).toBe('bad_receipt')
})

describe('Google Play alone', () => {
  const isAcknowledged = ({ record }) => record.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'

  test('a purchase is acknowledged once it is paid, and again if that fails', async () => {
    expect(isAcknowledged((await subscribe(google)).purchase)).toBe(true)

    const [player, purchase] = [await server.addPlayer(), await google.sell(inDays(30))]
    purchase.become('PENDING')
    expect([(await verify(player, purchase)).body.isPro, isAcknowledged(purchase)]).toEqual([false, false])
    purchase.become('ACTIVE')
    google.dropsAcknowledgements = true
    expect([(await verify(player, purchase)).body.isPro, isAcknowledged(purchase)]).toEqual([true, false])
    google.dropsAcknowledgements = false
    await wait(5 * MINUTE_MS)
    expect(isAcknowledged(purchase)).toBe(true)
  })

  test('a cancelled subscription runs to its end', async () => {
    const { player, purchase, endsAt } = await subscribe(google)
    purchase.become('CANCELED')
    await wait(DAY_MS)
    expect(await proUntil(player)).toBe(endsAt)
  })

  test('a change of plan replaces the old token, on the same account only', async () => {
    const { player, purchase } = await subscribe(google)
    const changed = await google.sell(inDays(20), { linkedPurchaseToken: purchase.receipt.purchaseToken })
    expect((await verify(await server.addPlayer(), changed)).status).toBe(409)
    await verify(player, changed)
    expect(await proUntil(player)).toBe(inDays(20))
  })
})
