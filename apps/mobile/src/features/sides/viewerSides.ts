import { swapSides, type TradeSides } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'

/** What the viewer would give and get. The owner's Win is the visitor's Lose. */
export const sidesFor = ({ owner, give, get }: TradeSummary, viewerId: string | undefined): TradeSides =>
  owner.id === viewerId ? { give, get } : swapSides({ give, get })
