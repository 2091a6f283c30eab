import { MAX_VIEW_AGE_MS, MAX_VIEWS_IN_BATCH, MINUTE_MS } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { randomUUID } from 'expo-crypto'
import { ApiError } from '@/lib/api/errors'
import { isOffline } from '@/lib/connection'
import { currentMe } from '@/lib/session'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { createSavedStore } from '@/lib/storage/savedStore'
import { sendViews } from './api'

/** Scrolling up and down within this time sends nothing new. */
const SAME_VIEW_MS = MINUTE_MS

/** The views that the server would still take, in memory only. */
const views = new Map<string, { tradeId: string; isOpened: boolean; at: number; isSent: boolean }>()

/** A random id that lets a guest be counted once, even if they then sign in. */
const useGuest = createSavedStore<{ deviceId: string | null }>(`${PUBLIC_PREFIX}guest`, { deviceId: null })

/** Counts the player as someone who saw, or opened, another player's open trade. */
export const noteView = (trade: TradeSummary, isOpened: boolean): void => {
  if (trade.status !== 'open' || trade.owner.id === currentMe()?.id) return
  // A boost counts its viewers afresh.
  const [key, at] = [`${trade.id}:${trade.boostedUntil}:${isOpened}`, Date.now()]
  if (at - (views.get(key)?.at ?? 0) > SAME_VIEW_MS) views.set(key, { tradeId: trade.id, isOpened, at, isSent: false })
}

export const sendBatch = async (): Promise<void> => {
  const now = Date.now()
  for (const [key, { at }] of views) if (at > now || now - at > MAX_VIEW_AGE_MS) views.delete(key)
  const batch = [...views.values()].filter(({ isSent }) => !isSent).slice(0, MAX_VIEWS_IN_BATCH)
  if (batch.length === 0 || isOffline()) return
  if (!useGuest.getState().deviceId) useGuest.setState({ deviceId: randomUUID() })

  for (const view of batch) view.isSent = true
  try {
    const dated = batch.map(({ tradeId, isOpened, at }) => ({ tradeId, isOpened, agoMs: now - at }))
    await sendViews({ deviceId: useGuest.getState().deviceId!, views: dated })
  } catch (error) {
    // The server counts a viewer once, so sending again is safe.
    if (error instanceof ApiError && error.isPassing) for (const view of batch) view.isSent = false
  }
}

/** Sends a guest's views again as the player that they have signed in as, which makes the two one person. */
export const claimViews = (): Promise<void> => {
  for (const view of views.values()) view.isSent = false
  return sendBatch()
}

export const forgetViews = (): void => views.clear()
