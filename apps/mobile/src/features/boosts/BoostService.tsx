import { useReadyNotification } from './useReadyNotification'
import { useViewBatches } from './useViewBatches'

/** Runs for as long as the app does. */
export default function BoostService(): null {
  useViewBatches()
  useReadyNotification()
  return null
}
