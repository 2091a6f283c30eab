import { lineOf } from '@pet-trade/core'
import { MAX_WATCHED, SUBJECT_CHANGED, WATCH } from '@pet-trade/core/api/live'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { thingsOf } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'
import { POSTGRES_URL } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const { offer, answer, offered } = tradingOn(server)

/** A guest with this trade's card on screen, and any other subjects. */
const watching = async (trade, others = [], at = server) => {
  const changes = []
  const socket = io(at.url, { transports: ['websocket'], auth: { isGuest: true }, forceNew: true })
  socket.on(SUBJECT_CHANGED, (change) => changes.push(change))
  onTestFinished(() => void socket.disconnect())
  const newsOf = (subject) => changes.flatMap((change) => (change.subject === subject ? [change.news] : []))
  const cards = () => newsOf(`card:${trade.id}`)
  socket.emit(WATCH, [`card:${trade.id}`, ...others])
  await vi.waitFor(() => expect(cards()).toHaveLength(1))
  return { socket, changes, newsOf, cards }
}

test('a card is sent as it stands and after each change, to its watchers alone, and an offer reaches only the page', async () => {
  const { owner, visitor, trade, offerId } = await offered()
  const [card, page] = [await watching(trade), await watching(trade, [`trade:${trade.id}`])]
  const elsewhere = await watching(await server.addTrade(owner))

  await offer(visitor, trade, { items: [lineOf('dog')] })
  await vi.waitFor(() => expect(page.newsOf(`trade:${trade.id}`)).toHaveLength(2))
  await answer(owner, offerId, 'accept')
  await vi.waitFor(() =>
    expect(card.cards()).toMatchObject([{ status: 'open' }, { status: 'pending', agreed: [lineOf('crow', 'FR')] }])
  )
  expect([card, elsewhere].map(({ changes }) => changes.length)).toEqual([2, 1])
})

test('whoever is looking at a player hears that their names changed', async () => {
  const owner = await server.addPlayer()
  const { newsOf } = await watching(await server.addTrade(owner), [`player:${owner.id}`])
  const heard = newsOf(`player:${owner.id}`).length
  await server.call('PUT /me', { as: owner, body: { displayName: 'Hoppy', gameUsername: 'hoppy_5' } })
  await vi.waitFor(() => expect(newsOf(`player:${owner.id}`)).toHaveLength(heard + 1))
})

test('news holds no words and nothing of a hidden trade, and a card that left the screen is followed no more', async () => {
  const owner = await server.addPlayer()
  const [shown, hidden] = [
    await server.addTrade(owner, { note: 'Not for children' }),
    await server.addTrade(owner, { status: 'hidden', note: 'Rude' }),
  ]
  const { socket, newsOf, cards } = await watching(shown)
  expect(cards()).toEqual([{ status: 'open', agreed: null, completedTotals: null, boostedUntil: null }])
  socket.emit(WATCH, [`card:${hidden.id}`])
  await vi.waitFor(() => expect(newsOf(`card:${hidden.id}`)).toEqual([null]))
  expect([...server.context.live.io.sockets.sockets.get(socket.id).rooms]).toEqual([socket.id, `card:${hidden.id}`])
})

test("a bad list changes nothing, so nobody joins a player's own room, and a guest can do nothing but watch", async () => {
  const { owner, trade } = await offered()
  const { socket, newsOf } = await watching(trade)
  const other = await server.addTrade(owner)
  const joined = vi.spyOn(server.context.live.io.sockets.sockets.get(socket.id), 'join')
  for (const list of [
    [owner.id],
    ['card:x'],
    null,
    'card',
    [{}],
    Array(MAX_WATCHED + 1).fill(`player:${owner.id}`),
    [`card:${other.id}`],
  ])
    socket.emit(WATCH, list)
  await vi.waitFor(() => expect(newsOf(`card:${other.id}`)).toHaveLength(1))
  expect(joined.mock.calls.flat(2)).toEqual([`card:${other.id}`])
  expect(joined.mock.contexts[0].eventNames()).toEqual(['error', WATCH])
})

test('those who have a player on screen hear of a confirmed scam report, and of the account going', async () => {
  const { owner, trade } = await offered()
  const [moderator, reporter] = [await server.addPlayer({ moderator: true }), await server.addPlayer()]
  const report = await thingsOf(server, reporter, owner).report(owner.gameUsername)
  const { newsOf } = await watching(trade, [`player:${owner.id}`])

  await server.call(`POST /moderation/reports/${report.id}/decision`, { as: moderator, body: { to: 'confirmed' } })
  await server.call('DELETE /me', { as: owner })
  await vi.waitFor(() => expect(newsOf(`player:${owner.id}`)).toEqual([undefined, null]))
  expect((await server.call('GET /notifications', { as: reporter })).body.notifications).toMatchObject([
    { kind: 'report_confirmed' },
  ])
})

test.runIf(POSTGRES_URL)('a change on one process reaches a watcher on another', async () => {
  const other = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL }, { clock: server.clock })
  onTestFinished(other.stop)
  const { owner, trade } = await offered()
  const { cards } = await watching(trade, [], other)
  await server.call(`POST /trades/${trade.id}/close`, { as: owner })
  await vi.waitFor(() => expect(cards().at(-1).status).toBe('closed'))
})
