import type { HistoryRange } from '@pet-trade/core'
import type { ItemHistory } from '@pet-trade/core/api/history'
import { client, dataOf } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'

export const itemKeys = {
  all: ['catalogue'] as const,
  catalogue: (isPro: boolean) => keyOf('catalogue', '/items', { isPro }),
  history: (itemId: string, range: HistoryRange) => keyOf('catalogue', `/items/${itemId}/history`, { range }),
}

/** Resolves to null when the catalogue with this tag is still current. */
export const fetchCatalogue = async (
  etag: string | null,
  signal: AbortSignal
): Promise<{ wire: unknown; etag: string | null } | null> => {
  const { status, data, headers } = await client.get<unknown>('/items', {
    signal,
    headers: { 'If-None-Match': etag ?? undefined },
    validateStatus: (code) => code === 200 || code === 304,
  })
  return status === 304 ? null : { wire: data, etag: headers.etag ?? null }
}

export const fetchHistory = (itemId: string, range: HistoryRange): Promise<ItemHistory> =>
  dataOf(client.get<ItemHistory>(`/items/${encodeURIComponent(itemId)}/history`, { params: { range } }))
