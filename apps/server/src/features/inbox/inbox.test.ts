import { DAY_MS, lineOf } from '@pet-trade/core'
import { like } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import { users } from '#server/db/schema/accounts'
import { inTransaction } from '#server/plumbing/transaction'
import { connectChat } from '#server/testing/chatClient'
import { thingsOf } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'
import { notify } from './notify'

const server = serverForTests()
const { offer, offered } = tradingOn(server)
const inboxOf = async (as) => (await server.call('GET /notifications', { as })).body.notifications
const markRead = (as, body) => server.call('POST /notifications/read', { as, body })

test('repeats share a row, and reading it leaves other rows and later notices unread', async () => {
  const { owner, visitor, trade } = await offered()
  const other = await server.addTrade(owner)
  await offer(visitor, other)
  await offer(visitor, trade, { items: [lineOf('dog')] })
  const [row] = await inboxOf(owner)
  expect(row).toEqual({
    ...{ id: expect.any(Number), kind: 'offer_received', tradeId: trade.id, facts: { itemId: 'frost-dragon' } },
    ...{ count: 2, isRead: false, createdAt: server.clock.now().toISOString() },
  })

  await offer(visitor, trade, { items: [lineOf('cat')] })
  await markRead(visitor, { id: row.id, andAllBefore: true })
  await markRead(owner, { id: row.id })
  expect(await inboxOf(owner)).toMatchObject([
    { tradeId: trade.id, count: 1, isRead: false },
    { tradeId: trade.id, count: 2, isRead: true },
    { tradeId: other.id, count: 1, isRead: false },
  ])
  await markRead(owner, { id: row.id, andAllBefore: true })
  expect((await inboxOf(owner)).map(({ isRead }) => isRead)).toEqual([false, true, true])
})

test('a notice to the players of a query is stored and told with its transaction, or not at all', async () => {
  const fans = [await server.addPlayer({ displayName: 'Fan 1' }), await server.addPlayer({ displayName: 'Fan 2' })]
  const { received } = await connectChat(server, fans[0])
  const tell = (kind, then) =>
    inTransaction(server.context, (context) =>
      notify(context, context.db.select({ id: users.id }).from(users).where(like(users.displayName, 'Fan %')), { kind }).then(
        then
      )
    )
  await expect(tell('flag_dismissed', () => Promise.reject(new Error('Undone')))).rejects.toThrow('Undone')
  await tell('flag_upheld')

  for (const fan of fans) expect(await inboxOf(fan)).toMatchObject([{ kind: 'flag_upheld', count: 1 }])
  await vi.waitFor(() => expect(received('data:changed')).toEqual(['inbox']))
})

test('a decision on a reported trade or message leads back to it', async () => {
  const [player, moderator] = [await server.addPlayer(), await server.addPlayer({ moderator: true })]
  const my = thingsOf(server, player, await server.addPlayer())
  const [tradeId, { messageId, conversationId }] = [await my.peerTrade(), await my.messageReceived()]
  await my.call(moderator, `POST /moderation/cases/${await my.flag('trade', tradeId)}/dismiss`)
  await my.call(moderator, `POST /moderation/cases/${await my.flag('message', messageId)}/hide`)
  expect(await inboxOf(player)).toMatchObject([
    { kind: 'flag_upheld', facts: { conversationId } },
    { kind: 'flag_dismissed', tradeId },
  ])
})

test('a notice is kept for 30 days', async () => {
  const { owner } = await offered()
  for (const [days, left] of [
    [29, 1],
    [1, 0],
  ]) {
    server.clock.advance(days * DAY_MS)
    await server.runJobs()
    expect(await inboxOf(owner)).toHaveLength(left)
  }
})
