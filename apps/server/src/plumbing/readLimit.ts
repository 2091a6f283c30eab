import { MINUTE_MS } from '@pet-trade/core'
import type { FastifyRequest } from 'fastify'
import type { Context } from '#server/context'
import { networkOf } from '#server/http/network'
import { limitRate } from './rateLimit'

export const COSTLY_READS_A_MINUTE = 1200

/**
 * An `onRequest` hook that limits, by network address, a read that anyone may make and that can cost ten times the usual.
 * Cheap reads go without it, because counting one would cost as much as answering it.
 */
export const limitReads =
  (context: Context, name: string) =>
  ({ ip }: FastifyRequest): Promise<void> =>
    limitRate(context, { name, max: COSTLY_READS_A_MINUTE, windowMs: MINUTE_MS }, networkOf(ip))
