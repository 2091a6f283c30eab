import { readConfig } from '#server/config'
import type { Context } from '#server/context'
import { openContext } from '#server/openContext'

/** Opens the configured database for the length of one command. */
export const withContext = async <Result>(work: (context: Context) => Promise<Result>): Promise<Result> => {
  const { context, database } = await openContext(readConfig(process.env))
  try {
    return await work(context)
  } finally {
    await database.close()
  }
}
