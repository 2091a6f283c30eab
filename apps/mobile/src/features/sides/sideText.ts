import type { Catalogue, TradeLine } from '@pet-trade/core'
import { linesText } from '@/features/items'
import { i18n } from '@/lib/i18n'

/** A side's items by name. It is empty on a post that is taking offers, and on a completed trade whose items were lost. */
export const sideText = (lines: TradeLine[], catalogue: Catalogue, status?: string): string =>
  linesText(lines, catalogue) || i18n.t(status === 'completed' ? 'trade.notKept' : 'trade.anyOffer')
