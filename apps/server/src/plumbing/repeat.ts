/** Runs `work` on a timer, never twice at once. Returns a function that stops the timer and waits for the turn under way. */
export const repeat = (everyMs: number, work: () => Promise<void>): (() => Promise<void>) => {
  let turn: Promise<void> | undefined
  const timer = setInterval(() => (turn ??= work().finally(() => (turn = undefined))), everyMs).unref()
  return async () => {
    clearInterval(timer)
    await turn
  }
}
