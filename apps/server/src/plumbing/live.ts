import { DATA_CHANGED, SUBJECT_CHANGED, type Subject, type Topic } from '@pet-trade/core/api/live'
import { Server, type DefaultEventsMap, type Socket } from 'socket.io'
import { findViewer, type Viewer } from '#features/players'
import type { Config } from '#server/config'
import type { Context, Feature } from '#server/context'
import { replyFor, signInFirst } from '#server/http/errors'
import { followWatching } from './watching'

const MAX_EVENT_BYTES = 20_000

interface SocketData {
  /** The account as it was when the socket connected. */
  viewer: Viewer
}
export type PlayerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>

/** Reaches open apps, whichever process they are connected to. Call it after the transaction has committed. */
export interface Live {
  io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>
  emit: (userIds: string[], event: string, payload: unknown) => void
  /** Tells apps to fetch a topic again. */
  refresh: (userIds: string[] | 'everyone', topic: Topic) => void
  /** Tells the apps that have a subject on screen that it has changed. Guests hear this too. */
  publish: (subject: Subject, news?: unknown) => void
  /** Ends the sockets of a user id or of a session's token hash. */
  disconnect: (userIdOrTokenHash: string) => void
}

export const createLive = ({ CORS_ORIGINS }: Config): Live => {
  // WebSocket alone needs no sticky sessions in front of several processes.
  const io: Live['io'] = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    cors: { origin: CORS_ORIGINS },
  })
  const emit: Live['emit'] = (userIds, event, payload) => {
    // An empty list of rooms would reach everyone.
    if (userIds.length > 0) io.to(userIds).emit(event, payload)
  }
  return {
    io,
    emit,
    refresh: (userIds, topic) =>
      userIds === 'everyone' ? void io.emit(DATA_CHANGED, topic) : emit(userIds, DATA_CHANGED, topic),
    publish: (subject, news) => emit([subject], SUBJECT_CHANGED, { subject, news }),
    disconnect: (room) => io.in(room).disconnectSockets(true),
  }
}

export const acceptSockets = (context: Context, features: Feature[]): void => {
  const { io } = context.live
  io.use(async (socket, next) => {
    try {
      const { token, isGuest } = socket.handshake.auth
      if (isGuest === true) return next()
      const viewer = typeof token === 'string' && (await findViewer(context, token))
      if (!viewer) throw signInFirst()
      socket.data.viewer = viewer
      next()
    } catch (error) {
      next(new Error(replyFor(error).body.code))
    }
  })
  io.on('connection', (socket) => {
    followWatching(socket, context, features)
    // A guest can only watch.
    if (!socket.data.viewer) return
    void socket.join([socket.data.viewer.id, socket.data.viewer.tokenHash])
    for (const feature of features) feature.onSocket?.(socket, context)
  })
}
