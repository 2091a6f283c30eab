import type { Context } from '#server/context'

/** Runs `work` with a context whose `db` is one transaction, and whose word to open apps waits until it has committed. */
export const inTransaction = async <Result>(context: Context, work: (context: Context) => Promise<Result>): Promise<Result> => {
  const waiting: (() => void)[] = []
  const held =
    <Args extends unknown[]>(send: (...args: Args) => void) =>
    (...args: Args): void =>
      void waiting.push(() => send(...args))

  const { io, emit, refresh, publish, disconnect } = context.live
  const live = { io, emit: held(emit), refresh: held(refresh), publish: held(publish), disconnect: held(disconnect) }
  const result = await context.db.transaction((db) => work({ ...context, db, live }))
  for (const send of waiting) send()
  return result
}
