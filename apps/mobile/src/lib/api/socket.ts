import { io, type Socket } from 'socket.io-client'
import { SERVER_URL } from '@/lib/serverUrl'
import { useToken } from '@/lib/session'

/** The one socket. A guest's can only watch. */
export const socket: Socket = io(SERVER_URL, {
  transports: ['websocket'],
  autoConnect: false,
  auth: (send) => {
    const { token } = useToken.getState()
    send({ token, isGuest: !token })
  },
})
