import { MINUTE_MS } from '@pet-trade/core'
import { useFocusEffect } from '@react-navigation/native'
import { useRef } from 'react'
import { refresh } from '@/lib/api/queries'
import { navigationRef } from '@/lib/navigation'

/** Fetches the lists again when the tab comes back into view. After a quick look at one trade they are left as they were. */
export const useRefreshOnReturn = (): void => {
  const freshUntil = useRef(Infinity)
  useFocusEffect(() => {
    if (Date.now() >= freshUntil.current) void refresh('trades')
    return () => {
      const isOnATrade = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'TradeDetail'
      freshUntil.current = isOnATrade ? Date.now() + MINUTE_MS : 0
    }
  })
}
