let offsetMs = 0

export const noteServerTime = (time: number): void => {
  offsetMs = time - Date.now()
}

/** The server's time in epoch milliseconds, which is right even on a device whose clock is not. */
export const serverNow = (): number => Date.now() + offsetMs
