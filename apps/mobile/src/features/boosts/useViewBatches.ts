import { MAX_VIEWS_IN_BATCH, SECOND_MS } from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { ApiError } from '@/lib/api/errors'
import { isOffline } from '@/lib/connection'
import { currentMe, useToken } from '@/lib/session'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { createSavedStore } from '@/lib/storage/savedStore'
import { sendViews } from './api'
import { forgetViews, queueView, takeViews } from './tradeViews'

const SEND_EVERY_MS = 20 * SECOND_MS

/** A random id that lets a guest be counted once. It is never sent with a session, so it is tied to no account. */
const useGuest = createSavedStore<{ deviceId: string | null }>(`${PUBLIC_PREFIX}guest`, { deviceId: null })

const guestId = (): string => {
  if (!useGuest.getState().deviceId) useGuest.setState({ deviceId: randomUUID() })
  return useGuest.getState().deviceId!
}

const sendBatch = async (): Promise<void> => {
  const views = isOffline() ? [] : takeViews(MAX_VIEWS_IN_BATCH)
  if (views.length === 0) return
  const { token } = useToken.getState()
  try {
    await sendViews({ views, deviceId: currentMe() ? undefined : guestId() })
  } catch (error) {
    // The server counts a viewer once, so sending again is safe.
    if (error instanceof ApiError && error.isPassing && token === useToken.getState().token) views.forEach(queueView)
  }
}

/** Sends the trades that the player has seen: now and then, and when the app is left. */
export const useViewBatches = (): void => {
  const token = useToken((state) => state.token)
  useEffect(() => {
    const timer = setInterval(sendBatch, SEND_EVERY_MS)
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && void sendBatch())
    return () => {
      clearInterval(timer)
      leaving.remove()
      // One player's views must not go out under the next one's name.
      forgetViews()
    }
  }, [token])
}
