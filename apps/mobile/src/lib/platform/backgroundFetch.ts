import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'background-fetch'

/** In minutes, and the least that Android allows. The system chooses the real times, and iOS may wait for hours. */
const INTERVAL = 15

/** Call it as the script loads: the system can start the app for this alone, with nothing drawn. */
export const defineBackgroundFetch = (work: () => Promise<void>): void =>
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )

/** Where the phone refuses, the app catches up when it is next opened. */
export const setBackgroundFetch = (isOn: boolean): void =>
  void (isOn ? registerTaskAsync(TASK, { minimumInterval: INTERVAL }) : unregisterTaskAsync(TASK)).catch(() => {})
