import type { ReactElement } from 'react'

// PENDING: accounts
/** The house banner above the tab bar. Gone for Pro. */
export default function AdSlot(): ReactElement | null {
  return null
}
