import type { CaseAction, CaseStatus } from '@pet-trade/core'
import type { CasePage, Flag, FlagReceipt, LogPage, WaitingCounts } from '@pet-trade/core/api/moderation'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { client, dataOf } from './client'
import { usePages, type Pages } from './pages'
import { queryClient } from './queryClient'

export const sendFlag = (flag: Flag): Promise<FlagReceipt> => dataOf(client.post<FlagReceipt>('/flags', flag))

export const useWaitingCounts = (): UseQueryResult<WaitingCounts> =>
  useQuery({ queryKey: ['moderation', 'waiting'], queryFn: () => dataOf(client.get<WaitingCounts>('/moderation/waiting')) })

export const useCases = (status: CaseStatus): Pages<CasePage> => usePages('moderation', '/moderation/cases', { status })

export const useModerationLog = (): Pages<LogPage> => usePages('moderation', '/moderation/log')

export const settleCase = async (caseId: string, action: CaseAction): Promise<void> =>
  void (await client.post(`/moderation/cases/${caseId}/${action}`))

/** Fetches again all that a moderator's decision can change. */
export const refetchModerated = async (): Promise<void> => {
  await Promise.all(
    ['moderation', 'scams', 'trades', 'chat'].map((topic) => queryClient.invalidateQueries({ queryKey: [topic] }))
  )
}
