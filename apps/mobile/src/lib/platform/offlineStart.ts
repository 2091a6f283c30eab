/** A phone has the app installed. A browser has to be asked to keep it: see the .web file. */
export const prepareOfflineStart = (): void => {}
