import type { CaseStatus } from '@pet-trade/core'
import type { CasePage, LogPage, WaitingCounts } from '@pet-trade/core/api/moderation'
import { pagedQuery, serverQuery } from '@/lib/api/queries'

export const waitingCountsQuery = serverQuery<WaitingCounts>('moderation', '/moderation/waiting')

export const casesQuery = (status: CaseStatus) => pagedQuery<CasePage>('moderation', '/moderation/cases', { status })

export const moderationLogQuery = pagedQuery<LogPage>('moderation', '/moderation/log')
