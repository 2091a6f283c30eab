import { SECOND_MS } from '@pet-trade/core'
import type { Message, SendAcknowledgement } from '@pet-trade/core/api/chat'
import { MESSAGE_SEND } from '@pet-trade/core/api/chatEvents'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { randomUUID } from 'expo-crypto'
import { socket } from '@/lib/api/socket'
import { rowPerEntry } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'

const ACKNOWLEDGE_MS = 10 * SECOND_MS
const RETRY_MS = 3 * SECOND_MS

/** Refusals that say nothing against the message itself. It keeps its place in the queue. */
const PASSING_CODES = ['server_error', 'signed_out', 'too_fast']

/** Refusals of the words themselves, which another try would not change. */
const UNSAFE_CODES = ['contact_details', 'unsafe_text']

export type Content = { text: string; trade?: undefined } | { text?: undefined; trade: TradeSummary }

export interface Unsent {
  clientId: string
  conversationId: string
  /** Names the conversation while the server cannot. */
  peerName: string
  content: Content
  isRefused: boolean
  isUnsafe?: boolean
  /** What the server last said against it. */
  reason?: string
}

export const useOutbox = createSavedStore<{ unsent: Unsent[] }>(
  'chat-outbox',
  { unsent: [] },
  { rows: rowPerEntry('unsent', ({ clientId }) => clientId) }
)

const change = (edit: (unsent: Unsent[]) => Unsent[]): void => useOutbox.setState(({ unsent }) => ({ unsent: edit(unsent) }))

const amend = (clientId: string, fields: Partial<Unsent>): void =>
  change((unsent) => unsent.map((entry) => (entry.clientId === clientId ? { ...entry, ...fields } : entry)))

export const queueMessage = (message: Pick<Unsent, 'conversationId' | 'peerName' | 'content'>): void =>
  change((unsent) => [...unsent, { ...message, clientId: randomUUID(), isRefused: false }])

export const retryMessage = (clientId: string): void => amend(clientId, { isRefused: false, reason: undefined })

export const dropMessage = (clientId: string): void => change((unsent) => unsent.filter((entry) => entry.clientId !== clientId))

/** Null when no answer came. The message may be stored even so, which its client id makes safe to repeat. */
const deliver = ({ conversationId, clientId, content }: Unsent): Promise<SendAcknowledgement | null> =>
  socket
    .timeout(ACKNOWLEDGE_MS)
    .emitWithAck(MESSAGE_SEND, { conversationId, clientId, text: content.text, tradeId: content.trade?.id })
    .catch(() => null)

interface Outcomes {
  onSent: (message: Message) => void
  onRefused: (message: Unsent) => void
}

/** Sends the queue in order, one message at a time, whenever the socket is connected. Returns a function that stops it. */
export const runOutbox = ({ onSent, onRefused }: Outcomes): (() => void) => {
  let isStopped = false
  let isSending = false
  let retry: ReturnType<typeof setTimeout> | undefined

  /** Says whether the queue can move on. */
  const settle = (message: Unsent, answer: SendAcknowledgement | null): boolean => {
    if (!answer) return false
    if (answer.ok) {
      onSent(answer.message)
      dropMessage(message.clientId)
      return true
    }
    const isRefused = !PASSING_CODES.includes(answer.error.code)
    const isUnsafe = UNSAFE_CODES.includes(answer.error.code)
    if (isRefused || answer.error.code === 'too_fast')
      amend(message.clientId, { isRefused, isUnsafe, reason: answer.error.message })
    if (isRefused) onRefused(message)
    return isRefused
  }

  const flush = async (): Promise<void> => {
    if (isSending) return
    clearTimeout(retry)
    isSending = true
    // A full disk, which the store reports, does not hold the queue back.
    await useOutbox.written().catch(() => {})
    const message = socket.connected && !isStopped && useOutbox.getState().unsent.find(({ isRefused }) => !isRefused)
    if (message) {
      const answer = await deliver(message)
      if (!isStopped) retry = setTimeout(flush, settle(message, answer) ? 0 : RETRY_MS)
    }
    isSending = false
  }

  const stopWatching = useOutbox.subscribe(flush)
  socket.on('connect', flush)
  void flush()
  return () => {
    isStopped = true
    clearTimeout(retry)
    stopWatching()
    socket.off('connect', flush)
  }
}
