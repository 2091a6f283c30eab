import { once } from 'node:events'
import { DAY_MS, MINUTE_MS } from '@pet-trade/core'
import { io } from 'socket.io-client'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { sessions, signInCodes } from '#server/db/schema/accounts'
import { recordedLog } from '#server/testing/mockServices'
import { startTestServer } from '#server/testing/testServer'

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const otherThan = (code, step = 0) => String((Number(code) + step + 1) % 1e6).padStart(6, '0')

describe('in local mode', () => {
  const logged = recordedLog()
  let server
  beforeAll(async () => void (server = await startTestServer({}, logged)))
  afterAll(() => server.stop())

  const post = (body, headers) => server.call('POST /auth/email', { body, headers })
  const codeFor = async (email) => (await post({ email })).body.localCode
  const signIn = async (email) => (await post({ email, code: await codeFor(email) })).body

  test('a code signs in to one account, however the address and code are typed', async () => {
    const first = await server.call('GET /me', { as: await signIn('kit@example.com') })
    expect(first.body).toMatchObject({ email: 'kit@example.com', isPro: false, hasProfile: false })
    const code = await codeFor(' Kit@Example.com ')
    const again = await post({ email: 'KIT@example.com', code: ` ${code.slice(0, 3)} ${code.slice(3)}` })
    expect((await server.call('GET /me', { as: again.body })).body.id).toBe(first.body.id)
  })

  test('a code works once, even when sent several times at once', async () => {
    const body = { email: 'once@example.com', code: await codeFor('once@example.com') }
    const replies = await times(4, () => post(body))
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400])
  })

  test('a code is for its own address, and ends after ten minutes', async () => {
    const code = await codeFor('slow@example.com')
    expect((await post({ email: 'other@example.com', code })).status).toBe(400)
    server.clock.advance(10 * MINUTE_MS)
    expect((await post({ email: 'slow@example.com', code })).body.code).toBe('code_over')
  })

  test('of 40 guesses at once five are compared, and then even the right code fails', async () => {
    const email = 'guess@example.com'
    const code = await codeFor(email)
    const replies = await times(40, (index) => post({ email, code: otherThan(code, index) }))
    expect(replies.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5)
    expect((await post({ email, code })).body.code).toBe('code_over')
    expect(await signIn(email)).toHaveProperty('token')
  })

  test('unused codes are limited by the quarter hour and by the day', async () => {
    const granted = async () =>
      (await times(6, () => post({ email: 'eager@example.com' }))).filter((r) => r.status === 200).length
    const rounds = []
    for (let round = 0; round < 5; round++, server.clock.advance(15 * MINUTE_MS)) rounds.push(await granted())
    expect(rounds).toEqual([5, 5, 5, 5, 0])
  })

  test('a player who uses each code is never slowed down', async () => {
    for (let turn = 0; turn < 8; turn++) expect(await signIn('often@example.com')).toHaveProperty('token')
  })

  test('neither code nor token is stored, and the log has the code without the address', async () => {
    const { token } = await signIn('secret@example.com')
    const code = await codeFor('secret@example.com')
    const stored = JSON.stringify([await server.db.select().from(signInCodes), await server.db.select().from(sessions)])
    for (const secret of [token, code, 'secret@']) expect(stored).not.toContain(secret)
    expect(logged.text()).toContain(`Sign-in code: ${code}`)
    expect(logged.text()).not.toContain('@')
  })

  test.each(['x-forwarded-for', 'forwarded', 'x-real-ip', 'via'])('a request with %s gets no code back', async (header) => {
    const { status, body } = await post({ email: `${header}@example.com` }, { [header]: 'proxy' })
    expect([status, body]).toEqual([200, {}])
  })

  test('no code comes back under another host name, or from a server that listens on the network', async () => {
    const ask = async (host) =>
      (
        await server.app.inject({ method: 'POST', url: '/api/auth/email', headers: { host }, body: { email: 'a@example.com' } })
      ).json()
    expect(await ask('[::1]:4000')).toHaveProperty('localCode')
    expect(await ask('tunnel.example.com')).toEqual({})
    server.config.HOST = '0.0.0.0'
    onTestFinished(() => void (server.config.HOST = '127.0.0.1'))
    expect(await ask('localhost:4000')).toEqual({})
  })

  test.each([
    [{}, 'email'],
    [{ email: 'nobody' }, 'email'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
    [{ email: 'a@example.com', code: '12' }, 'code'],
  ])('%j is refused for its %s', async (body, field) => {
    expect(await post(body)).toMatchObject({ status: 400, body: { message: expect.stringMatching(`^${field}: `) } })
  })

  test('signing out ends that session and its socket, and no other', async () => {
    const [phone, tablet] = [await signIn('two@example.com'), await signIn('two@example.com')]
    const sockets = [phone, tablet].map(({ token }) =>
      io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true })
    )
    onTestFinished(() => sockets.forEach((socket) => socket.close()))
    await Promise.all(sockets.map((socket) => once(socket, 'connect')))
    await Promise.all([once(sockets[0], 'disconnect'), server.call('POST /auth/sign-out', { as: phone })])
    expect((await server.call('GET /me', { as: phone })).status).toBe(401)
    expect([(await server.call('GET /me', { as: tablet })).status, sockets[1].connected]).toEqual([200, true])
  })

  test('sessions end after 180 days, and what has ended is dropped', async () => {
    const player = await signIn('away@example.com')
    server.clock.advance(180 * DAY_MS)
    expect((await server.call('GET /me', { as: player })).status).toBe(401)
    await server.runJobs()
    expect([await server.db.$count(sessions), await server.db.$count(signInCodes)]).toEqual([0, 0])
  })
})

describe('deployed', () => {
  const deploy = async (settings) => {
    const logged = recordedLog()
    const server = await startTestServer({ LOCAL_MODE: 'false', ...settings }, logged)
    onTestFinished(server.stop)
    return { ...server, logged, post: (body) => server.call('POST /auth/email', { body }) }
  }

  test('with no way to sign in, the log, the app and the caller are all told', async () => {
    const { post, call, logged } = await deploy()
    expect(logged.text()).toContain('Nobody can sign in. Set SMTP_URL')
    expect((await call('GET /auth/methods')).body).toEqual({ email: 'off', google: {} })
    expect((await post({ email: 'kit@example.com' })).body.message).toBe('E-mail sign-in is not set up on this server.')
    expect((await call('POST /auth/google', { body: { idToken: 'x' } })).body.code).toBe('sign_in_off')
  })

  test('mail without a sender stops the start, naming the setting', async () => {
    await expect(deploy({ SMTP_URL: 'smtp://127.0.0.1' })).rejects.toThrow('Setting MAIL_FROM')
  })
})
