import { EventEmitter } from 'node:events'

// PENDING: chat
export const socket = Object.assign(new EventEmitter(), {
  io: new EventEmitter(),
  connect: () => socket,
  disconnect: () => socket,
})
