import { SECOND_MS } from '@pet-trade/core'
import { DATA_CHANGED, type Topic } from '@pet-trade/core/api/live'
import { useEffect } from 'react'
import { queryClient } from '@/lib/api/queryClient'
import { socket } from '@/lib/api/socket'
import { useHasWatched } from '@/lib/api/watch'
import { useToken } from '@/lib/session'

const RETRY_MS = 3 * SECOND_MS

const refetchTopic = (topic: Topic): void => void queryClient.invalidateQueries({ queryKey: [topic] })
const refetchAll = (): void => void queryClient.invalidateQueries()

/** Keeps the socket connected for a player, or a guest who has looked at trades, and refetches what the server says has changed. */
export const useLiveUpdates = (): void => {
  const token = useToken((state) => state.token)
  const isWanted = useHasWatched() || token !== null

  useEffect(() => {
    if (!isWanted) return
    let retry: ReturnType<typeof setTimeout>
    // Socket.IO gives up when the server turns it away. Either the session is over, which a request will show, or the fault will pass.
    const recover = (): void => {
      if (socket.active) return
      refetchTopic('me')
      retry = setTimeout(() => socket.once('connect', refetchAll).connect(), RETRY_MS)
    }
    socket.on(DATA_CHANGED, refetchTopic).on('connect_error', recover).on('disconnect', recover).connect()
    socket.io.on('reconnect', refetchAll)
    return () => {
      clearTimeout(retry)
      socket.io.off('reconnect', refetchAll)
      socket
        .off(DATA_CHANGED, refetchTopic)
        .off('connect_error', recover)
        .off('disconnect', recover)
        .off('connect', refetchAll)
        .disconnect()
    }
  }, [token, isWanted])
}
