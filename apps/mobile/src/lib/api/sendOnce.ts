import { DAY_MS } from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { serverNow } from '@/lib/serverClock'
import { createSavedStore } from '@/lib/storage/savedStore'
import { client, dataOf } from './client'

interface Attempt {
  content: string
  key: string
  at: number
}

/** Requests that were sent and not confirmed. Kept on the device, because the app may be closed before the retry. */
const useAttempts = createSavedStore<{ attempts: Attempt[] }>('trade-attempts', { attempts: [] })

const recentAttempts = (): Attempt[] => useAttempts.getState().attempts.filter(({ at }) => serverNow() - at < DAY_MS)

/** Posts with one idempotency key per path and body, until the server confirms it, so that a retry counts once. */
export const sendOnce = async <Reply>(path: string, body?: object): Promise<Reply> => {
  const content = JSON.stringify([path, body])
  const others = (): Attempt[] => recentAttempts().filter((attempt) => attempt.content !== content)
  const at = serverNow()
  const key = recentAttempts().find((attempt) => attempt.content === content)?.key ?? randomUUID()

  useAttempts.setState({ attempts: [...others(), { content, key, at }] })
  const reply = await dataOf(client.post<Reply>(path, body, { headers: { 'Idempotency-Key': key } }))
  useAttempts.setState({ attempts: others() })
  return reply
}
