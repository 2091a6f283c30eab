import { MINUTE_MS } from '@pet-trade/core'
import type { Message } from '@pet-trade/core/api/chat'
import { dayText } from '@/lib/dates'
import type { Unsent } from './outbox'

export type ThreadRow =
  | { kind: 'message'; key: string; message: Message; isMine: boolean; newDay: string | null; endsRun: boolean }
  | { kind: 'unsent'; key: string; unsent: Unsent }

/** A thread from its oldest message on: the fetched ones, which come newest first, and those that have arrived since. */
export const mergeMessages = (fetched: Message[], arrivals: Message[]): Message[] => {
  const newestFetched = fetched[0]?.seq ?? 0
  return [...fetched, ...arrivals.filter(({ seq }) => seq > newestFetched)].sort((a, b) => a.seq - b.seq)
}

/** What one player sends within one minute is a run, and shows its time once. */
const runOf = (message: Message | undefined): string | undefined =>
  message && `${message.senderId} ${Math.floor(Date.parse(message.sentAt) / MINUTE_MS)}`

export const threadRowsOf = (messages: Message[], unsent: Unsent[], myId: string | undefined): ThreadRow[] => {
  const rows: ThreadRow[] = []
  let lastDay = ''
  for (const [index, message] of messages.entries()) {
    const day = dayText(message.sentAt)
    rows.push({
      kind: 'message',
      key: message.id,
      message,
      isMine: message.senderId === myId,
      newDay: day === lastDay ? null : day,
      endsRun: runOf(message) !== runOf(messages[index + 1]),
    })
    lastDay = day
  }
  // A message can be stored while its acknowledgement is lost.
  const stored = new Set(messages.filter(({ senderId }) => senderId === myId).map(({ clientId }) => clientId))
  for (const entry of unsent) if (!stored.has(entry.clientId)) rows.push({ kind: 'unsent', key: entry.clientId, unsent: entry })
  return rows
}
