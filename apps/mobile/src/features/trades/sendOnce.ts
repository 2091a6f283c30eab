import { DAY_MS } from '@pet-trade/core'
import { serverNow } from '@/lib/serverClock'
import { createSavedStore } from '@/lib/storage/savedStore'

interface Attempt {
  content: string
  key: string
  at: number
}

/** Requests that were sent and not confirmed. Kept on the device, because the app may be closed before the retry. */
const useAttempts = createSavedStore<{ attempts: Attempt[] }>('trade-attempts', { attempts: [] })

const recentAttempts = (): Attempt[] => useAttempts.getState().attempts.filter(({ at }) => serverNow() - at < DAY_MS)

/** Sends with one idempotency key per content, until the server confirms it. A key need only differ from the player's others. */
export const sendOnce = async <Reply>(what: unknown, send: (key: string) => Promise<Reply>): Promise<Reply> => {
  const content = JSON.stringify(what)
  const others = (): Attempt[] => recentAttempts().filter((attempt) => attempt.content !== content)
  const at = serverNow()
  const key = recentAttempts().find((attempt) => attempt.content === content)?.key ?? `${at}-${Math.random()}`

  useAttempts.setState({ attempts: [...others(), { content, key, at }] })
  const reply = await send(key)
  useAttempts.setState({ attempts: others() })
  return reply
}
