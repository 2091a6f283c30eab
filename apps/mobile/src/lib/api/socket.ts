import { io, type Socket } from 'socket.io-client'
import { SERVER_URL } from '@/lib/serverUrl'
import { useToken } from '@/lib/session'

/** The one socket. It is connected for as long as a player is signed in. */
export const socket: Socket = io(SERVER_URL, {
  transports: ['websocket'],
  autoConnect: false,
  auth: (send) => send({ token: useToken.getState().token }),
})
