import { SECOND_MS } from '@pet-trade/core'
import { lte } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { jobRuns } from '#server/db/schema/system'
import { repeat } from './repeat'

const TICK_MS = 15 * SECOND_MS

/** Moving a job's due time is the lock: of all the processes that try, one succeeds. */
const claim = async ({ db, clock }: Context, { name, everyMs }: Job): Promise<boolean> => {
  const now = clock.now()
  const dueAt = new Date(now.getTime() + everyMs)
  const claimed = await db
    .insert(jobRuns)
    .values({ name, dueAt })
    .onConflictDoUpdate({ target: jobRuns.name, set: { dueAt }, setWhere: lte(jobRuns.dueAt, now) })
    .returning()
  return claimed.length > 0
}

export const runDueJobs = async (context: Context, jobs: Job[]): Promise<void> => {
  for (const job of jobs) {
    try {
      if (await claim(context, job)) await job.run(context)
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'job failed')
    }
  }
}

export const scheduleJobs = (context: Context, jobs: Job[]): (() => Promise<void>) =>
  repeat(TICK_MS, () => runDueJobs(context, jobs))
