import { restoreCatalogue } from '@/features/values/savedCatalogue'
import { restoreSavedStores } from '@/lib/storage/savedStore'
import { restoreSession } from '@/store/session'

/** Brings back what the device has stored, before the first screen is drawn. */
export const restoreDevice = async (): Promise<void> => {
  await restoreSavedStores().finally(restoreCatalogue)
  await restoreSession()
}
