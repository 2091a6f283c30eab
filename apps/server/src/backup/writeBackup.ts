import { open, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { sql } from 'drizzle-orm'
import { OperatorError } from '#server/config'
import type { Db } from '#server/db/database'
import type { Header } from './format'
import { columnList, migrationCountOf, tablesOf } from './tables'

const ROWS_A_FETCH = 200

const headerOf = async (tx: Db): Promise<Header> => {
  const { rows } = await tx.execute<{ name: string; value: string }>(
    sql`select sequencename as name, last_value::text as value from pg_sequences where schemaname = 'public' and last_value is not null`
  )
  const sequences = Object.fromEntries(rows.map(({ name, value }) => [name, value]))
  return { petTradeBackup: 1, migrations: await migrationCountOf(tx), sequences }
}

async function* linesOf(tx: Db, countRows: (count: number) => void): AsyncGenerator<string> {
  await tx.execute(sql`set local timezone = 'UTC'`)
  const tables = await tablesOf(tx)
  yield `${JSON.stringify(await headerOf(tx))}\n`
  for (const { name, columns } of tables) {
    await tx.execute(sql`declare backup no scroll cursor for
      select to_json(saved)::text as row from (select ${columnList(columns)} from ${sql.identifier(name)}) saved`)
    for (;;) {
      const { rows } = await tx.execute<{ row: string }>(sql.raw(`fetch ${ROWS_A_FETCH} from backup`))
      if (rows.length === 0) break
      countRows(rows.length)
      yield rows.map(({ row }) => `${name}\t${row}\n`).join('')
    }
    await tx.execute(sql`close backup`)
  }
}

/** Writes the whole database, as it was at one moment, to a new file. Returns the number of rows. */
export const writeBackup = async (db: Db, path: string): Promise<number> => {
  const file = await open(path, 'wx', 0o600).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'EEXIST' ? `${path} exists already. Name a new file.` : `Cannot write ${path} (${code}).`)
  })
  let rowCount = 0
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          linesOf(tx, (count) => (rowCount += count)),
          createGzip(),
          file.createWriteStream({ flush: true })
        ),
      {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }
    )
  } catch (error) {
    await rm(path)
    throw error
  }
  return rowCount
}
