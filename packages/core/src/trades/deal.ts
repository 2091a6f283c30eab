import type { Catalogue } from '../catalogue/item'
import { verdictOf } from '../values/verdict'
import { appraise, type Appraisal } from './appraisal'
import type { TradeStatus } from './limits'
import { swapSides, type Side, type TradeLine, type TradeSides } from './lines'

/** Stands for the owner of a completed trade who has since deleted their account. */
export const DELETED_PLAYER_ID = '00000000-0000-0000-0000-000000000000'

interface Posted extends TradeSides {
  owner: { id: string }
  status: TradeStatus
  agreed: TradeLine[] | null
  completedTotals: Record<Side, number> | null
}

export const isUnderWay = (status: TradeStatus): boolean => status === 'open' || status === 'pending'

/** Such a post has no verdict. Its offers do. */
export const isTakingOffers = ({ get, agreed }: Posted): boolean => get.length === 0 && !agreed

/**
 * What a viewer gives and gets: the agreed items once there is a deal, and until then the posted ones. The first release lost
 * the agreed items with the partner's account, so a completed trade may have none.
 */
export const sidesFor = ({ owner, give, get, agreed, status }: Posted, viewerId: string | undefined): TradeSides => {
  const sides = { give, get: agreed ?? (status === 'completed' ? [] : get) }
  return owner.id === viewerId ? sides : swapSides(sides)
}

/** The owner's Win is the visitor's Lose. A completed trade keeps the totals and verdict of its day, or its lack of them. */
export const appraisalFor = (trade: Posted, viewerId: string | undefined, catalogue: Catalogue): Appraisal => {
  const sides = sidesFor(trade, viewerId)
  const kept = trade.completedTotals
  if (!kept && trade.status !== 'completed') return appraise(sides, catalogue)
  if (!kept) return { give: 0, get: 0, unlisted: [...sides.give, ...sides.get], verdict: null }
  const [give, get] = trade.owner.id === viewerId ? [kept.give, kept.get] : [kept.get, kept.give]
  return { give, get, unlisted: [], verdict: verdictOf(give, get) }
}
