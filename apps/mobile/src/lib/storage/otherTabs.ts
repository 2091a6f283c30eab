/** A phone runs one copy of the app. A browser can run several: see the .web file. */
export const watchOtherTabs = (_onWrite: (key: string, value: string | null) => void): void => {}
