import { applicationId } from 'expo-application'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const ANDROID_12 = 31

/** Without this permission Android may ring up to an hour late. No Expo module can read whether it is granted. */
export const needsExactAlarms = (): boolean => Platform.OS === 'android' && Platform.Version >= ANDROID_12

/** Resolves when the player comes back from the system's page. */
export const openExactAlarmSettings = async (): Promise<void> =>
  void (await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` }))
