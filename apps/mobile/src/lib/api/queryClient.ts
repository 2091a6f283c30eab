import { SECOND_MS } from '@pet-trade/core'
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query'
import { toast } from '@/lib/toasts'
import { ApiError, messageOf } from './errors'

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation is toasted, unless its screen shows the error itself. */
    mutationMeta: { showsOwnError?: boolean }
  }
}

export const STALE = { soon: 15 * SECOND_MS, minute: 60 * SECOND_MS } as const

// By default a button learns that it is busy on a timer, and taps that queued up on a slow phone would each send again.
notifyManager.setScheduler(queueMicrotask)

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.showsOwnError) toast.error(messageOf(error))
    },
  }),
  defaultOptions: {
    // Offline, a request fails at once and the screen says so, where the default would leave it waiting.
    queries: {
      networkMode: 'always',
      staleTime: STALE.soon,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
})
