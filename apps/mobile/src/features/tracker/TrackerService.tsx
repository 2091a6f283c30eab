import { usePushResponses } from '@/lib/platform/usePushResponses'
import { snoozeRing } from './editPets'
import { useReminderSchedule } from './reminderSchedule'
import { usePetSync } from './usePetSync'

/** Runs for as long as the app does. */
export default function TrackerService(): null {
  usePetSync()
  useReminderSchedule()
  usePushResponses(snoozeRing)
  return null
}
