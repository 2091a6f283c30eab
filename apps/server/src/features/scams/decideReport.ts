import type { Decision } from '@pet-trade/core/api/scams'
import { eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import { scamReports } from '#server/db/schema/safety'
import { notFound, Refusal } from '#server/http/errors'
import { logModeration } from '#server/shared/moderationLog'
import { refreshModerators } from '#server/shared/moderators'
import { endBoostsOfUsername } from '#server/shared/tradeStatus'

const VERBS = { confirmed: 'Confirmed', rejected: 'Rejected' }

const logEntryFor = ({ from, to }: Decision, gameUsername: string): { action: string; detail: string } =>
  from === 'pending'
    ? { action: `report.${to}`, detail: `${VERBS[to]} a scam report about ${gameUsername}` }
    : { action: 'report.reversed', detail: `Reversed a scam report about ${gameUsername}, from ${from} to ${to}` }

/** Confirms or rejects a report, or reverses that. Asking again for the status it already has changes nothing. */
export const decideReport = async (
  context: Context,
  moderatorId: string,
  reportId: string,
  decision: Decision
): Promise<void> => {
  const { from, to } = decision
  const now = context.clock.now()
  const { reporterId, unboostedIds } = await context.db.transaction(async (tx) => {
    const [report] = await tx.select().from(scamReports).where(eq(scamReports.id, reportId)).for('no key update')
    if (!report) throw notFound('report')
    if (report.status === to) return { ...report, unboostedIds: [] }
    if (report.status !== from)
      throw new Refusal(409, 'already_decided', `That report is now ${report.status}. Look at it again.`)
    await tx
      .update(scamReports)
      .set({ status: to, goesWithId: to === 'confirmed' ? null : report.reporterId })
      .where(eq(scamReports.id, reportId))
    await logModeration(tx, { moderatorId, at: now, ...logEntryFor(decision, report.gameUsername) })
    return { ...report, unboostedIds: to === 'confirmed' ? await endBoostsOfUsername(tx, report.usernameKey, now) : [] }
  })
  context.live.refresh(unboostedIds, 'trades')
  if (reporterId) context.live.refresh([reporterId], 'scams')
  await refreshModerators(context)
}
