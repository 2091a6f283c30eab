import type { ReactElement } from 'react'

// PENDING: boosts
/** Runs for as long as the app does. */
export default function BoostService(): ReactElement | null {
  return null
}
