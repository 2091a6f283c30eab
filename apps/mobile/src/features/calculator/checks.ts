import { encodeTrade, hasBothSides, type TradeSides } from '@pet-trade/core'
import { serverNow } from '@/lib/serverClock'
import { createSavedStore } from '@/lib/storage/savedStore'

export const MAX_CHECKS = 20

export interface Check {
  sides: TradeSides
  checkedAt: number
}

/** The trades that were last in the calculator, the latest first. They hold no values, so they are always priced anew. */
export const useChecks = createSavedStore<{ checks: Check[] }>('checks', { checks: [] })

export const rememberCheck = (sides: TradeSides): void => {
  if (!hasBothSides(sides)) return
  const code = encodeTrade(sides)
  const others = useChecks.getState().checks.filter((check) => encodeTrade(check.sides) !== code)
  useChecks.setState({ checks: [{ sides, checkedAt: serverNow() }, ...others].slice(0, MAX_CHECKS) })
}
