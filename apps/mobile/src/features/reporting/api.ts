import type { CaseAction } from '@pet-trade/core'
import type { Flag, FlagReceipt } from '@pet-trade/core/api/moderation'
import { client, dataOf } from '@/lib/api/client'
import { refresh } from '@/lib/api/queries'

export const sendFlag = (flag: Flag): Promise<FlagReceipt> => dataOf(client.post<FlagReceipt>('/flags', flag))

export const settleCase = async (caseId: string, action: CaseAction): Promise<void> =>
  void (await client.post(`/moderation/cases/${caseId}/${action}`))

/** Fetches again all that a moderator's decision can change. */
export const refetchModerated = (): Promise<void> => refresh('moderation', 'scams', 'trades', 'chat')
