/** Browsers offer service workers on HTTPS and localhost only, and Metro's development server has none to send. */
export const prepareOfflineStart = (): void => {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
}
