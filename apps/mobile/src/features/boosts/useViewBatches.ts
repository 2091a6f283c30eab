import { SECOND_MS } from '@pet-trade/core'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useToken } from '@/lib/session'
import { claimViews, forgetViews, sendBatch } from './tradeViews'

const SEND_EVERY_MS = 20 * SECOND_MS

/** Sends the trades that the player has seen: now and then, and when the app is left. */
export const useViewBatches = (): void => {
  const token = useToken((state) => state.token)
  useEffect(() => {
    if (token) void claimViews()
    const timer = setInterval(sendBatch, SEND_EVERY_MS)
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && void sendBatch())
    return () => {
      clearInterval(timer)
      leaving.remove()
      // One player's views must not go out under the next one's name.
      if (token) forgetViews()
    }
  }, [token])
}
