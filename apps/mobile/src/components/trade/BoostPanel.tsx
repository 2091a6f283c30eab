import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'

// PENDING: boosts
/** For the owner of a trade: the way to boost it, or how its boost is doing. */
export default function BoostPanel(_props: { trade: TradeSummary; isJustPosted?: boolean }): ReactElement | null {
  return null
}
