import { SECOND_MS } from '@pet-trade/core'
import NetInfo from '@react-native-community/netinfo'
import { focusManager, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { queryClient } from '@/lib/api/queryClient'
import { healthQuery } from '@/lib/api/system'
import { isOffline, useConnection } from '@/lib/connection'
import { urlOf } from '@/lib/serverUrl'

const RETRY_MS = 3 * SECOND_MS

// Left alone, NetInfo probes a third party. Our own requests tell whether the server answers.
NetInfo.configure({ reachabilityUrl: urlOf('/api/health'), reachabilityShouldRun: () => false })

/** Tracks whether the app is offline, and refreshes what is on screen when it returns to the network or the foreground. */
export const useConnectionWatch = (): void => {
  const isDown = useConnection(isOffline)
  useQuery({ ...healthQuery, refetchInterval: isDown && RETRY_MS })

  useEffect(() => {
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      useConnection.setState({ isDeviceOffline: isConnected === false })
    )
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
    let timer: ReturnType<typeof setTimeout> | undefined
    let refreshedAt = 0
    const refreshAll = (): void => {
      refreshedAt = Date.now()
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false })
    }
    const stopWatching = useConnection.subscribe((now, before) => {
      const isBack = (before.isDeviceOffline && !now.isDeviceOffline) || (before.isServerUnreachable && !now.isServerUnreachable)
      if (!isBack) return
      // Where one route gets no answer and the others do, each refresh sets off the next.
      clearTimeout(timer)
      if (Date.now() - refreshedAt < RETRY_MS) timer = setTimeout(refreshAll, RETRY_MS)
      else refreshAll()
    })
    return () => {
      stopNetInfo()
      appState.remove()
      stopWatching()
      clearTimeout(timer)
    }
  }, [])
}
