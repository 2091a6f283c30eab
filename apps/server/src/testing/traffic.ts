import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { FORMS, lineOf } from '@pet-trade/core'
import { expect } from 'vitest'
import { connectChat, openChat, threadOf } from './chatClient'
import { aPet, SIDES } from './ownedThings'
import { avoidMidnight, PATIENTLY, signUp } from './processes'

const PLAYERS = 8
const ROUNDS = 10
const RETRY_MS = 100

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const idsOf = (things) => things.map(({ id }) => id).toSorted()

/** Players in pairs, spread over the servers. Each has a trade, a pet and a socket that reconnects as the app's does. */
const gatherPlayers = async (servers) => {
  const players = await Promise.all(
    times(PLAYERS, async (index) => {
      const server = servers[index % servers.length]
      const as = await signUp(server, { pro: true })
      const trade = (await server.call('POST /trades', { as, body: SIDES })).body
      const pet = (await server.call('PUT /pets', { as, body: aPet() })).body
      const chat = await connectChat(server, as)
      chat.socket.on('connect_error', () => chat.socket.active || setTimeout(() => chat.socket.connect(), RETRY_MS))
      return {
        ...as,
        ...chat,
        server,
        trade,
        pet,
        acknowledged: { posts: [trade], offers: [], boosts: [], edits: [], messages: [] },
      }
    })
  )
  for (const [index, player] of players.entries()) {
    player.peer = players[index ^ 1]
    player.conversationId = (await openChat(player.server, player, player.peer)).id
    player.acknowledged.messages.push((await player.send(player.conversationId, { text: 'Hello' })).message)
  }
  return players
}

/** A player's writes of each kind. Sending one again uses the same key. Each gives its reply, or throws. */
const writesOf = (player, boostRound) => {
  const overHttp = (route, body) => {
    const request = { as: player, body, headers: { 'idempotency-key': randomUUID() } }
    return async () => {
      const { status, body: reply } = await player.server.call(route, request)
      if (status !== 200) throw Object.assign(new Error(`${route}: ${status}`), { refusal: reply.code })
      return reply
    }
  }
  const overSocket = (message) => async () => {
    const reply = await player.socket.timeout(10_000).emitWithAck('message:send', message)
    if (!reply.ok) throw Object.assign(new Error('message:send'), { refusal: reply.error.code })
    return reply.message
  }
  const oneTask = () => ({ edits: [{ id: randomUUID(), edit: { type: 'log', petId: player.pet.id, tasks: 1 } }] })
  return times(ROUNDS, (round) => ({
    posts: overHttp('POST /trades', SIDES),
    offers: overHttp(`POST /trades/${player.peer.trade.id}/offers`, { items: [lineOf('owl', FORMS[round])] }),
    edits: overHttp('POST /pets/edits', oneTask()),
    messages: overSocket({ conversationId: player.conversationId, clientId: randomUUID(), text: `Round ${round}` }),
    ...(round === boostRound && { boosts: overHttp(`POST /trades/${player.trade.id}/boost`) }),
  }))
}

const expectStoredOnce = async (player) => {
  const { server, peer, acknowledged } = player
  const read = async (path) => (await server.call(`GET ${path}`, { as: player })).body
  expect(idsOf((await read('/trades?mine=true')).trades)).toEqual(idsOf(acknowledged.posts))
  expect((await read('/me/posts-left')).left).toBe(20 - 1 - ROUNDS)
  expect(idsOf((await read(`/trades/${peer.trade.id}`)).offers)).toEqual(idsOf(acknowledged.offers))
  expect(idsOf((await read('/boosts')).boosts)).toEqual([acknowledged.boosts[0].id])
  expect((await read('/pets')).pets).toMatchObject([{ id: player.pet.id, tasks: ROUNDS }])
  const thread = await threadOf(server, player, player.conversationId)
  expect(thread.filter(({ senderId }) => senderId === player.id)).toEqual(acknowledged.messages)
  expect((await read('/conversations/unread')).total).toBe(1 + ROUNDS)
}

/** A server makes its sockets reconnect when its relay comes back, so this sends until a message arrives live. */
const expectDelivery = ({ socket, conversationId, peer }) =>
  expect
    .poll(
      () => {
        socket.volatile.emit('message:send', { conversationId, clientId: randomUUID(), text: 'Afterwards' })
        return peer.received('message:new').some(({ text, senderId }) => text === 'Afterwards' && senderId !== peer.id)
      },
      { ...PATIENTLY, interval: 1100 }
    )
    .toBe(true)

/**
 * Runs `fault` while writes are under way, and checks that each is stored exactly once and that sockets deliver again.
 * `fault` gets the list of failed tries so far: a refusal's code, or `no_reply`.
 */
export const expectTrafficToSurvive = async (servers, fault) => {
  await avoidMidnight()
  const players = await gatherPlayers(servers)
  const failures = []
  const untilAcknowledged = async (send, deadline = Date.now() + 2 * PATIENTLY.timeout) => {
    for (;;) {
      try {
        return await send()
      } catch (error) {
        if (Date.now() > deadline || (error.refusal && error.refusal !== 'unavailable')) throw error
        failures.push(error.refusal ?? 'no_reply')
        await sleep(RETRY_MS)
      }
    }
  }

  let faulting
  const play = async (player, rounds) => {
    for (const [round, writes] of rounds.entries()) {
      const sending = Object.entries(writes).map(async ([kind, send]) => {
        player.acknowledged[kind].push(await untilAcknowledged(send))
        if (round === 3) faulting ??= fault(failures)
      })
      await Promise.all(sending)
    }
    // Whether the fault swallowed a reply is chance, so the writes from before it are all sent once more.
    for (const writes of rounds.slice(0, 4))
      for (const [kind, send] of Object.entries(writes)) {
        const { id } = await untilAcknowledged(send)
        if (kind !== 'edits') expect(idsOf(player.acknowledged[kind])).toContain(id)
      }
  }
  await Promise.all(players.map((player, index) => play(player, writesOf(player, index))))
  await faulting

  expect(failures.length).toBeGreaterThan(0)
  for (const player of players) await expectStoredOnce(player)
  await Promise.all(players.map(expectDelivery))
}
