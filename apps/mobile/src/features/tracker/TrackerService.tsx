import { usePushResponses } from '@/lib/platform/usePushResponses'
import { snoozePet } from './editPets'
import { useReminderSchedule } from './reminderSchedule'
import { usePetSync } from './usePetSync'

/** Runs for as long as the app does. */
export default function TrackerService(): null {
  usePetSync()
  useReminderSchedule()
  usePushResponses(snoozePet)
  return null
}
