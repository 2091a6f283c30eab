import { randomUUID } from 'node:crypto'
import { io } from 'socket.io-client'
import { onTestFinished } from 'vitest'

/** A player's socket for the length of a test. `received(event)` lists the payloads so far. */
export const connectChat = async (server, player) => {
  const socket = io(server.url, { transports: ['websocket'], auth: { token: player.token }, forceNew: true })
  onTestFinished(() => void socket.disconnect())
  const events = []
  socket.onAny((name, payload) => events.push({ name, payload }))
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject))
  return {
    socket,
    received: (event) => events.filter(({ name }) => name === event).map(({ payload }) => payload),
    send: (conversationId, fields) => socket.emitWithAck('message:send', { conversationId, clientId: randomUUID(), ...fields }),
    read: (conversationId, seq) => socket.emitWithAck('conversation:read', { conversationId, seq }),
  }
}

export const openChat = async (server, player, peer, tradeId) =>
  (await server.call('POST /conversations', { as: player, body: { userId: peer.id, tradeId } })).body

/** Two new players with a conversation, each connected. The second may be on another server. */
export const chattingPair = async (server, otherServer = server) => {
  const [ann, ben] = [await server.addPlayer(), await server.addPlayer()]
  const { id } = await openChat(server, ann, ben)
  return { id, ann: { ...ann, ...(await connectChat(server, ann)) }, ben: { ...ben, ...(await connectChat(otherServer, ben)) } }
}

/** A thread's newest page, oldest first. */
export const threadOf = async (server, player, id) =>
  (await server.call(`GET /conversations/${id}/messages`, { as: player })).body.messages.toReversed()
