import { DAY_MS } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { chattingPair, connectChat, openChat, threadOf } from '#server/testing/chatClient'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const codeOf = (answer) => answer.error?.code ?? 'sent'

test('a stranger gets three messages until the other replies, from however many devices', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const devices = await Promise.all(Array.from({ length: 8 }, () => connectChat(server, ann)))
  const answers = await Promise.all(devices.map((device) => device.send(id, { text: 'hi' })))
  expect(answers.map(codeOf).sort()).toEqual([...Array(5).fill('no_reply_yet'), ...Array(3).fill('sent')])
  expect((await openChat(server, ann, ben)).isWaitingForReply).toBe(true)
  expect((await openChat(server, ben, ann)).isWaitingForReply).toBe(false)

  const [stored] = await threadOf(server, ben, id)
  expect(await ann.send(id, { clientId: stored.clientId, text: 'hi' })).toEqual({ ok: true, message: stored })
  await ben.send(id, { text: 'hello' })
  expect(codeOf(await ann.send(id, { text: 'at last' }))).toBe('sent')
})

const greetStrangers = async (player, count) => {
  const chat = await connectChat(server, player)
  const codes = []
  while (codes.length < count) {
    const { id } = await openChat(server, player, await server.addPlayer())
    codes.push(codeOf(await chat.send(id, { text: 'hi' })))
  }
  return codes
}

test('a new account starts five chats a day, also across deleting it, and can still reply', async () => {
  const first = await server.addPlayer({ email: 'eager@example.com' })
  expect(await greetStrangers(first, 6)).toEqual([...Array(5).fill('sent'), 'daily_limit'])
  await server.call('DELETE /me', { as: first })
  const again = await server.addPlayer({ email: 'eager+again@example.com' })
  expect(await greetStrangers(again, 1)).toEqual(['daily_limit'])

  const caller = await server.addPlayer()
  const { id } = await openChat(server, caller, again)
  for (const player of [caller, again]) expect((await (await connectChat(server, player)).send(id, { text: 'hi' })).ok).toBe(true)

  server.clock.advance(3 * DAY_MS)
  expect(await greetStrangers(again, 6)).toEqual(Array(6).fill('sent'))
})
