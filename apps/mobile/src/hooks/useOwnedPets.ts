import type { TradeLine } from '@pet-trade/core'

const NONE: TradeLine[] = []

// PENDING: tracker
/** The player's tracked pets, one line per item and form. */
export const useOwnedPets = (): TradeLine[] => NONE
