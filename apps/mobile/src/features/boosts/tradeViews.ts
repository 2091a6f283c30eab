import { HOUR_MS } from '@pet-trade/core'
import type { ViewBatch } from '@pet-trade/core/api/boosts'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { currentMe } from '@/lib/session'

export type TradeView = ViewBatch['views'][number]

/** Views not yet sent: whether each trade was opened. They are kept in memory only. */
const waiting = new Map<string, boolean>()
/** What has been noted in this hour, so that scrolling up and down sends nothing new. */
let noted = { hour: 0, keys: new Set<string>() }

export const queueView = ({ tradeId, isOpened }: TradeView): void => void waiting.set(tradeId, isOpened || !!waiting.get(tradeId))

/** Counts the player as someone who saw, or opened, another player's open trade. */
export const noteView = (trade: TradeSummary, isOpened: boolean): void => {
  if (trade.status !== 'open' || trade.owner.id === currentMe()?.id) return
  const hour = Math.floor(Date.now() / HOUR_MS)
  if (noted.hour !== hour) noted = { hour, keys: new Set() }
  // A boost counts its viewers afresh.
  const key = `${trade.id}:${trade.boostedUntil}:${isOpened}`
  if (noted.keys.has(key)) return
  noted.keys.add(key)
  queueView({ tradeId: trade.id, isOpened })
}

export const takeViews = (limit: number): TradeView[] => {
  const views = [...waiting].slice(0, limit).map(([tradeId, isOpened]) => ({ tradeId, isOpened }))
  for (const { tradeId } of views) waiting.delete(tradeId)
  return views
}

export const forgetViews = (): void => {
  waiting.clear()
  noted.keys.clear()
}
