import { usePushResponses } from '@/hooks/usePushResponses'

const ignore = (): void => {}

/** Runs for as long as the app does. */
export default function TrackerService(): null {
  usePushResponses(ignore)
  return null
}
