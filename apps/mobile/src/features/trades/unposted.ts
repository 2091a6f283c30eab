import type { NewTrade } from '@pet-trade/core/api/trades'
import { createSavedStore } from '@/lib/storage/savedStore'

const MAX_KEPT = 20

export interface Unposted {
  /** Tells one from another. For a trade from the calculator, it is that trade's code. */
  origin: string
  values: NewTrade
}

/** The trades that the player has begun and not posted, the latest first. Version 1 kept one. */
export const useUnposted = createSavedStore<{ kept: Unposted[] }>(
  'unposted-trade',
  { kept: [] },
  { version: 2, migrate: (saved) => ({ kept: [(saved as { unposted: Unposted | null }).unposted ?? []].flat() }) }
)

export const forgetUnposted = (origin: string): void =>
  useUnposted.setState(({ kept }) => ({ kept: kept.filter((other) => other.origin !== origin) }))

export const keepUnposted = ({ origin, values }: Unposted): void => {
  const isEmpty = values.give.length + values.get.length === 0 && !values.note
  const others = useUnposted.getState().kept.filter((other) => other.origin !== origin)
  useUnposted.setState({ kept: isEmpty ? others : [{ origin, values }, ...others].slice(0, MAX_KEPT) })
}
