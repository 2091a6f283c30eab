import type { Decision } from '@pet-trade/core/api/scams'
import { eq } from 'drizzle-orm'
import { notify } from '#features/inbox'
import { logModeration, refreshModerators } from '#features/players'
import type { Context } from '#server/context'
import { scamReports } from '#server/db/schema/safety'
import { notFound, Refusal } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { inTransaction } from '#server/plumbing/transaction'
import { publishListing } from './publishListing'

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
  const { reporterId } = await inTransaction(context, async (inside) => {
    const tx = inside.db
    const [report] = await tx.select().from(scamReports).where(eq(scamReports.id, reportId)).for('no key update')
    if (!report) throw notFound('report')
    if (report.status === to) return report
    if (report.status !== from)
      throw new Refusal(409, 'already_decided', `That report is now ${report.status}. Look at it again.`)
    await tx.update(scamReports).set({ status: to }).where(eq(scamReports.id, reportId))
    await logModeration(tx, { moderatorId, at: now, ...logEntryFor(decision, report.gameUsername) })
    if (report.reporterId) await notify(inside, [report.reporterId], { kind: `report_${to}` })
    await publishListing(inside, report.usernameKey)
    await announce(inside, 'reportDecided', {
      reportId,
      reporterId: report.reporterId,
      usernameKey: report.usernameKey,
      status: to,
    })
    return report
  })
  if (reporterId) context.live.refresh([reporterId], 'scams')
  await refreshModerators(context)
}
