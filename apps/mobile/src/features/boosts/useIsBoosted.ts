import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useIsBefore } from '@/lib/hooks/useIsBefore'

/** When a trade's running boost ends, which is early if the trade closes itself first. */
export const boostEndTimeOf = ({ boostedUntil, closesAt }: TradeSummary): string | null =>
  boostedUntil && (boostedUntil < closesAt ? boostedUntil : closesAt)

/** Turns false on time, with no request and whatever the device's clock says. */
export const useIsBoosted = (trade: TradeSummary): boolean => useIsBefore(boostEndTimeOf(trade))
