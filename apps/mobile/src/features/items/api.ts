import { client } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'

export const itemKeys = {
  all: ['catalogue'] as const,
  catalogue: (isPro: boolean) => keyOf('catalogue', '/items', { isPro }),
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
