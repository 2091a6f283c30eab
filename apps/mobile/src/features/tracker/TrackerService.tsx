import type { ReactElement } from 'react'

// PENDING: tracker
/** Runs for as long as the app does. */
export default function TrackerService(): ReactElement | null {
  return null
}
