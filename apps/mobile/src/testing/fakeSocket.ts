import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import { currentMe } from '@/lib/session'

const incoming = new EventEmitter()
let lastSeq = 1000

const echo = (event, { tradeId, text = null, ...ids }) => {
  if (event !== 'message:send') return { ok: true }
  const stored = { id: randomUUID(), seq: ++lastSeq, senderId: currentMe().id, isHidden: false, sentAt: new Date().toISOString() }
  return { ok: true, message: { ...ids, ...stored, text, trade: null } }
}

const setConnected = (connected) => {
  if (socket.connected !== connected) {
    socket.connected = connected
    incoming.emit(connected ? 'connect' : 'disconnect')
  }
  return socket
}

/** The server's end of the socket, for a test to drive. It is reset before each test. */
export const socketServer = {
  /** Every `{ event, payload }` that the app has sent. */
  received: [],
  /** Makes the acknowledgement of an event. To throw is to lose it. */
  answer: echo,
  echo,
  isUp: true,
  push: (event, payload) => void incoming.emit(event, payload),
  setUp: (isUp) => {
    socketServer.isUp = isUp
    setConnected(isUp && socket.active)
  },
}

export const resetSocketServer = () => void Object.assign(socketServer, { received: [], answer: echo, isUp: true })

/** Stands in for the app's socket, in the same process. It acknowledges each message with its echo. */
export const socket = {
  io: new EventEmitter(),
  active: false,
  connected: false,
  on: (event, listener) => (incoming.on(event, listener), socket),
  once: (event, listener) => (incoming.once(event, listener), socket),
  off: (event, listener) => (incoming.off(event, listener), socket),
  connect: () => {
    socket.active = true
    queueMicrotask(() => setConnected(socket.active && socketServer.isUp))
    return socket
  },
  disconnect: () => {
    socket.active = false
    return setConnected(false)
  },
  timeout: () => socket,
  emit: (event, payload) => (socketServer.received.push({ event, payload }), socket),
  emitWithAck: async (event, payload) => {
    socket.emit(event, payload)
    return socketServer.answer(event, payload)
  },
}
