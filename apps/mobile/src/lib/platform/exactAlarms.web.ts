/** Only Android has this setting. */
export const needsExactAlarms = (): boolean => false

export const openExactAlarmSettings = async (): Promise<void> => {}
