import { restoreCatalogue } from '@/features/items'
import { migrateSavedCharts } from '@/features/values'
import { restoreSession } from '@/lib/session'
import { restoreSavedStores } from '@/lib/storage/savedStore'

/** Brings back what the device has stored, before the first screen is drawn. */
export const restoreDevice = async (): Promise<void> => {
  await restoreSavedStores().finally(restoreCatalogue)
  await restoreSession()
  await migrateSavedCharts()
}
