import { DELETED_PLAYER_ID, type TradeLine } from '@pet-trade/core'
import type { TradeDetail, TradeOffer } from '@pet-trade/core/api/trades'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { UserSummary } from '@pet-trade/core/api/users'
import type { Status } from '@/features/sides'

/** A trade as one viewer sees it. */
export interface Viewpoint {
  trade: TradeDetail
  viewerId: string | undefined
  isOwner: boolean
  /** The accepted offer of a pending or completed trade. */
  deal: TradeOffer | undefined
  /** Whom the viewer would talk to, if they still have an account: the owner or, for the owner, the other party. */
  contact: UserSummary | undefined
  /** The contact, when the viewer is in the deal. */
  partner: UserSummary | undefined
}

export const viewpointOf = (trade: TradeDetail, viewerId: string | undefined): Viewpoint => {
  const isOwner = trade.owner.id === viewerId
  const deal = trade.offers.find(({ status }) => status === 'accepted')
  const contact = isOwner ? deal?.from : trade.owner.id === DELETED_PLAYER_ID ? undefined : trade.owner
  const isInDeal = deal && (isOwner || deal.from.id === viewerId)
  return { trade, viewerId, isOwner, deal, contact, partner: isInDeal ? contact : undefined }
}

/** An offer with no answer yet is not called pending, since a pending trade is one that is agreed. */
export const offerStatusOf = ({ status, isCalledOff }: Pick<TradeOffer, 'status' | 'isCalledOff'>): Status =>
  isCalledOff ? 'calledOff' : status === 'pending' ? 'waiting' : status

/** The trade as it would stand today if these items were accepted. */
export const withOffer = (trade: TradeSummary, items: TradeLine[]): TradeSummary => ({
  ...trade,
  status: 'pending',
  agreed: items,
  completedTotals: null,
})
