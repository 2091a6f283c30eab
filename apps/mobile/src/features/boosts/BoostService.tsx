import { useBoostNotifications } from './useBoostNotifications'
import { useViewBatches } from './useViewBatches'

/** Runs for as long as the app does. */
export default function BoostService(): null {
  useViewBatches()
  useBoostNotifications()
  return null
}
