import { setTimeout as sleep } from 'node:timers/promises'
import { MAX_WATCHED, SUBJECT_CHANGED, SUBJECT_KINDS, WATCH, type Subject } from '@pet-trade/core/api/live'
import type { Socket } from 'socket.io'
import * as z from 'zod'
import type { Context, Feature } from '#server/context'

/** The least time between two reads for one socket. */
const PAUSE_MS = 200

const subjectsSchema = z.array(z.templateLiteral([z.enum(SUBJECT_KINDS), ':', z.guid()])).max(MAX_WATCHED)

/**
 * Keeps a socket in the room of each subject that its app has on screen. A subject may have changed since the app
 * fetched it, so the features say how it stands now. Anyone may watch anything: a subject's news is always public.
 */
export const followWatching = (socket: Socket, context: Context, features: Feature[]): void => {
  let watched = new Set<Subject>()
  const untold = new Set<Subject>()
  let isBusy = false

  const follow = (wanted: Set<Subject>): void => {
    for (const subject of watched) {
      if (wanted.has(subject)) continue
      void socket.leave(subject)
      untold.delete(subject)
    }
    const added = [...wanted].filter((subject) => !watched.has(subject))
    void socket.join(added)
    for (const subject of added) untold.add(subject)
    watched = wanted
  }

  const catchUp = async (): Promise<void> => {
    const added = [...untold]
    untold.clear()
    for (const { newsOf } of features)
      for (const [subject, news] of (await newsOf?.(context, added)) ?? []) socket.emit(SUBJECT_CHANGED, { subject, news })
    await sleep(PAUSE_MS, undefined, { ref: false })
  }

  socket.on(WATCH, async (subjects: unknown) => {
    follow(new Set(subjectsSchema.safeParse(subjects).data ?? watched))
    if (isBusy) return
    isBusy = true
    try {
      while (untold.size > 0 && socket.connected) await catchUp()
    } catch (error) {
      context.log.error({ err: error }, 'watching failed')
      // The app reconnects by itself, and sends its list again.
      socket.conn.close()
    }
    isBusy = false
  })
}
