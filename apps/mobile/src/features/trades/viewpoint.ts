import type { Side, TradeSides } from '@pet-trade/core'
import type { TradeDetail, TradeOffer } from '@pet-trade/core/api/trades'
import type { UserSummary } from '@pet-trade/core/api/users'
import { sidesFor } from '@/features/sides'

/** A trade as one viewer sees it. */
export interface Viewpoint {
  trade: TradeDetail
  viewerId: string | undefined
  isOwner: boolean
  /** The accepted offer of a pending or completed trade. */
  deal: TradeOffer | undefined
  /** The other party, when the viewer is in the deal. */
  partner: UserSummary | undefined
  /** What was agreed once there is a deal, and until then what was posted. */
  sides: TradeSides
  /** The totals of `sides` when the trade was completed. */
  keptTotals: Record<Side, number> | undefined
}

export const sidesOfOffer = (trade: TradeDetail, offer: TradeOffer, viewerId: string | undefined): TradeSides =>
  sidesFor({ ...trade, get: offer.items }, viewerId)

export const viewpointOf = (trade: TradeDetail, viewerId: string | undefined): Viewpoint => {
  const isOwner = trade.owner.id === viewerId
  const isAgreed = trade.status === 'pending' || trade.status === 'completed'
  const deal = isAgreed ? trade.offers.find(({ status }) => status === 'accepted') : undefined
  const kept = (deal && trade.completedTotals) ?? undefined
  return {
    trade,
    viewerId,
    isOwner,
    deal,
    partner: isOwner ? deal?.from : deal && deal.from.id === viewerId ? trade.owner : undefined,
    sides: deal ? sidesOfOffer(trade, deal, viewerId) : sidesFor(trade, viewerId),
    keptTotals: kept && (isOwner ? kept : { give: kept.get, get: kept.give }),
  }
}
