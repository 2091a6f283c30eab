import type { CaseAction } from '@pet-trade/core'
import type { BlockState, Flag, FlagReceipt } from '@pet-trade/core/api/moderation'
import { client, dataOf } from '@/lib/api/client'
import { refresh, serverQuery } from '@/lib/api/queries'

export const blockQuery = (userId: string) => serverQuery<BlockState>('chat', `/blocks/${userId}`)

export const setBlocked = (userId: string, isBlocked: boolean): Promise<unknown> =>
  client[isBlocked ? 'put' : 'delete'](`/blocks/${userId}`)

export const sendFlag = (flag: Flag): Promise<FlagReceipt> => dataOf(client.post<FlagReceipt>('/flags', flag))

export const settleCase = async (caseId: string, action: CaseAction): Promise<void> =>
  void (await client.post(`/moderation/cases/${caseId}/${action}`))

/** Fetches again all that a moderator's decision can change. */
export const refetchModerated = (): Promise<void> => refresh('moderation', 'scams', 'trades', 'chat')
