import { MINUTE_MS } from '@pet-trade/core'
import type { FastifyRequest } from 'fastify'
import type { Context } from '#server/context'
import { tooFast } from './rateLimit'

export const COSTLY_READS_A_MINUTE = 1200

/**
 * An `onRequest` hook for a read that anyone may make and that can cost ten times the usual. It counts in memory, by network
 * address, because a count in the database would itself cost as much as most reads.
 */
export const limitReads = ({ config, clock }: Context): ((request: FastifyRequest) => Promise<void>) => {
  const counts = new Map<string, number>()
  let endsAt = 0
  return async ({ ip }) => {
    if (config.LOCAL_MODE) return
    const now = clock.now().getTime()
    if (now >= endsAt) {
      counts.clear()
      endsAt = now + MINUTE_MS
    }
    counts.set(ip, (counts.get(ip) ?? 0) + 1)
    if (counts.get(ip)! > COSTLY_READS_A_MINUTE) throw tooFast(endsAt - now)
  }
}
