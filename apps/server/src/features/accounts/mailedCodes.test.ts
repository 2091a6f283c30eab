import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { limitRate } from '#server/plumbing/rateLimit'
import { recordedLog } from '#server/testing/mockServices'
import { startTestServer } from '#server/testing/testServer'
import { CODES_PER_NETWORK } from './signInRoutes'

const inbox = []
let isFull = false
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) => (password === 'p@ss' ? done(null, { user: username }) : done(new Error('No'))),
  onRcptTo: ({ address }, _, done) => done(address.startsWith('nobody') ? new Error('No such user') : null),
  onData: async (stream, { envelope }, done) => {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), letter: await text(stream) })
    done(isFull ? new Error('Full') : null)
  },
})

const logged = recordedLog()
let server
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const SMTP_URL = `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`
  server = await startTestServer({ LOCAL_MODE: 'false', SMTP_URL, MAIL_FROM: 'codes@example.com' }, logged)
})
afterAll(() => server.stop().then(() => smtp.close()))

const post = (body, from) => server.call('POST /auth/email', { body, headers: from && { 'x-forwarded-for': from } })
const askOften = async (email, from) =>
  (await Promise.all(Array.from({ length: 8 }, () => post({ email }, from)))).filter(({ status }) => status === 200).length
const lastCode = () => /code is (\d{6})/.exec(inbox.at(-1).letter)[1]
const leaveCodes = async (left, network) => {
  for (let used = left; used < CODES_PER_NETWORK.max; used++) await limitRate(server.context, CODES_PER_NETWORK, network)
}

test('the code goes by mail alone', async () => {
  expect((await server.call('GET /auth/methods')).body).toEqual({ email: 'mail', google: {} })
  expect((await post({ email: 'kit@example.com' })).body).toEqual({})
  expect(inbox).toEqual([{ to: ['kit@example.com'], letter: expect.stringContaining('From: Pet Trade <codes@example.com>') }])
  expect((await post({ email: 'kit@example.com', code: lastCode() })).body).toHaveProperty('token')
  expect(logged.text()).not.toContain(lastCode())
})

test('a mail that fails is told, voids no code and counts against nobody', async () => {
  const [email, home] = ['unlucky@example.com', '192.0.2.1']
  await leaveCodes(6, home)
  await post({ email }, home)
  const code = lastCode()
  expect(await post({ email: 'nobody@example.com' }, home)).toMatchObject({ status: 400, body: { code: 'mail_refused' } })
  isFull = true
  expect(await post({ email }, home)).toMatchObject({ status: 503, body: { code: 'mail_failed' } })
  expect(await askOften('patient@example.com', home)).toBe(0)
  isFull = false
  expect((await post({ email, code })).body).toHaveProperty('token')
  expect(await askOften('patient@example.com', home)).toBe(5)
})

test('a school is one IPv6 /64, and a pupil’s refused requests leave it its codes', async () => {
  await leaveCodes(6, '2001:db8:0:1::')
  expect(await askOften('eager@example.com', '2001:db8:0:1::a')).toBe(5)
  expect((await post({ email: 'second@example.com' }, '2001:db8:0:1::b')).status).toBe(200)
  expect(await askOften('late@example.com', '2001:db8:0:1::c')).toBe(0)
  expect((await post({ email: 'late@example.com' }, '2001:db8:0:2::c')).status).toBe(200)
})

test('the log names each proxy that is not trusted, once, and no player', async () => {
  for (const [remoteAddress, chain] of [
    ['127.0.0.1', '192.0.2.9'],
    ['198.51.100.1', '192.0.2.9'],
    ['198.51.100.1', '192.0.2.10'],
    ['127.0.0.1', '192.0.2.9, 198.51.100.2'],
  ])
    await server.app.inject({ url: '/api/health', remoteAddress, headers: { 'x-forwarded-for': chain } })
  expect(logged.text().match(/(?<=proxy at )\S+(?=.*TRUST_PROXY)/g)).toEqual(['198.51.100.1', '198.51.100.2'])
})
