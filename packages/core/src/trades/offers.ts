import { lineKeyOf, stacksOf, type TradeLine } from './lines'

/** Withdrawn and declined offers count too, so that nobody can pester an owner. */
export const MAX_OFFERS_PER_VISITOR = 10
export const MAX_SHOWN_OFFERS = 100
export const MAX_STARS = 5

/** Equal for two lists of the same items, in any order and however they are split between slots. */
export const itemsKeyOf = (lines: TradeLine[]): string =>
  stacksOf(lines)
    .map((line) => `${lineKeyOf(line)}:${line.qty}`)
    .sort()
    .join()
