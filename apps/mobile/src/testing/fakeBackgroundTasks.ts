/** The tasks that the app has defined, for a test to run as the system would. */
export const tasks = new Map()
export const defineTask = (name, task) => tasks.set(name, task)

export const BackgroundTaskResult = { Success: 1, Failed: 2 }
export const registerTaskAsync = jest.fn(async () => {})
export const unregisterTaskAsync = jest.fn(async () => {})
