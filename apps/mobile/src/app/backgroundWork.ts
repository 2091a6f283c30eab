import { checkInbox } from '@/features/inbox'
import { defineBackgroundFetch } from '@/lib/platform/backgroundFetch'
import { currentMe } from '@/lib/session'
import { restoreDevice } from './restoreDevice'

defineBackgroundFetch(async () => {
  if (!currentMe()) await restoreDevice()
  if (currentMe()) await checkInbox()
})
