import type { CaseStatus, ReportStatus } from '@pet-trade/core'
import type { CasePage, LogPage, PlayerRecord, Suspend, SuspendedPage, WaitingCounts } from '@pet-trade/core/api/moderation'
import type { Decision, ReportQueue } from '@pet-trade/core/api/scams'
import { client } from '@/lib/api/client'
import { pagedQuery, serverQuery } from '@/lib/api/queries'

export const waitingCountsQuery = serverQuery<WaitingCounts>('moderation', '/moderation/waiting')

export const casesQuery = (status: CaseStatus) => pagedQuery<CasePage>('moderation', '/moderation/cases', { status })

export const reportQueueQuery = (status: ReportStatus) => pagedQuery<ReportQueue>('moderation', '/moderation/reports', { status })

export const moderationLogQuery = pagedQuery<LogPage>('moderation', '/moderation/log')

export const suspendedQuery = pagedQuery<SuspendedPage>('moderation', '/moderation/suspensions')

export const playerRecordQuery = (id: string) =>
  serverQuery<PlayerRecord>('moderation', `/moderation/players/${encodeURIComponent(id)}`)

export const decideReport = (id: string, decision: Decision): Promise<unknown> =>
  client.post(`/moderation/reports/${id}/decision`, decision)

export const suspendPlayer = (id: string, terms: Suspend): Promise<unknown> =>
  client.post(`/moderation/players/${id}/suspend`, terms)

export const liftSuspension = (id: string): Promise<unknown> => client.post(`/moderation/players/${id}/lift`)

export const PROFILE_RESETS = ['reset-name', 'reset-username', 'clear'] as const

export const resetProfile = (userId: string, reset: (typeof PROFILE_RESETS)[number]): Promise<unknown> =>
  client.post(`/users/${userId}/${reset}`)
