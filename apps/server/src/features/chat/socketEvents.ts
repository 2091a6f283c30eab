import { outgoingMessageSchema, readMarkSchema, type Acknowledgement, type OutgoingMessage } from '@pet-trade/core/api/chat'
import { CONVERSATION_READ, MESSAGE_SEND } from '@pet-trade/core/api/chatEvents'
import { findViewer, requireUnsuspended, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { viewerOf } from '#server/http/access'
import { Refusal, replyFor } from '#server/http/errors'
import type { PlayerSocket } from '#server/plumbing/live'
import { markRead } from './inbox'
import { sendMessage } from './sending'

const MAX_WAITING_EVENTS = 100

type Handler = (viewer: Viewer, payload: unknown) => Promise<object | void>

const readOutgoing = (payload: unknown): OutgoingMessage => {
  const { data, error } = outgoingMessageSchema.safeParse(payload)
  if (data) return data
  const { path, code, message } = error.issues[0]!
  throw path[0] === 'text' && code === 'too_big' ? new Refusal(400, 'too_long', message) : error
}

/** Answers a socket's events one at a time, so that messages are stored in the order they were sent. */
export const answerChatEvents = (socket: PlayerSocket, context: Context): void => {
  let turn: Promise<unknown> = Promise.resolve()
  let waiting = 0

  const inTurn = async (handle: Handler, payload: unknown): Promise<object | void> => {
    if (waiting >= MAX_WAITING_EVENTS) throw new Refusal(429, 'too_fast', 'That is too many messages at once.')
    waiting++
    // The session may have ended since the socket connected.
    const result = turn.then(async () =>
      handle(viewerOf({ viewer: await findViewer(context, socket.handshake.auth.token) }), payload)
    )
    turn = result.catch(() => {}).then(() => waiting--)
    return result
  }

  const answer = (event: string, handle: Handler): void =>
    void socket.on(event, async (...parts: unknown[]) => {
      const acknowledge = typeof parts.at(-1) === 'function' ? (parts.pop() as (reply: Acknowledgement) => void) : undefined
      try {
        const result = await inTurn(handle, parts[0])
        acknowledge?.({ ok: true, ...result })
      } catch (error) {
        const { status, body } = replyFor(error)
        if (status >= 500) context.log.error({ err: error, event }, 'socket event failed')
        acknowledge?.({ ok: false, error: body })
        if (status === 401) socket.disconnect(true)
      }
    })

  answer(MESSAGE_SEND, async (viewer, payload) => {
    requireUnsuspended(viewer)
    return { message: await sendMessage(context, viewer, readOutgoing(payload)) }
  })
  answer(CONVERSATION_READ, (viewer, payload) => markRead(context, viewer.id, readMarkSchema.parse(payload)))
}
