import { readConfig } from '#server/config'
import type { Context } from '#server/context'
import { NoDatabase, type OpenOptions } from '#server/db/database'
import { openContext } from '#server/openContext'

type Work<Result> = (context: Context) => Promise<Result>

/** Opens the configured database for the length of one command. Only a command that adds data may let it be created. */
export const withContext = async <Result>(
  work: Work<Result>,
  { mustExist = true }: OpenOptions = {},
  env = process.env
): Promise<Result> => {
  const { context, database } = await openContext(readConfig(env), { mustExist })
  try {
    return await work(context)
  } finally {
    await database.close()
  }
}

/** For a command that only reads the catalogue. Before there is a database, it sees what a first start would make. */
export const withCatalogue = <Result>(work: Work<Result>): Promise<Result> =>
  withContext(work).catch((error: unknown) => {
    if (!(error instanceof NoDatabase)) throw error
    console.error(`${error.message} Using the starter catalogue.`)
    return withContext(work, {}, { DATA_DIR: 'memory' })
  })
