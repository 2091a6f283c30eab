import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import { sql } from 'drizzle-orm'
import split from 'split2'
import { OperatorError } from '#server/config'
import type { Db } from '#server/db/database'
import { headerSchema, type Header } from './format'
import { rewindSchema } from './rewindSchema'
import { columnList, migrationCountOf, tablesOf, type Table } from './tables'

const BATCH_LENGTH = 2_000_000

async function* linesIn(path: string): AsyncGenerator<string> {
  try {
    yield* pipeline(createReadStream(path), createGunzip(), split('\n'), () => {})
  } catch (error) {
    throw new OperatorError(`Cannot read ${path} as a whole backup (${(error as Error).message}). Nothing was restored.`)
  }
}

/** Groups the lines into runs of one table's rows. */
async function* batchesOf(lines: AsyncIterable<string>): AsyncGenerator<{ table: string; rows: string[] }> {
  let batch = { table: '', rows: [] as string[], length: 0 }
  for await (const line of lines) {
    const table = line.slice(0, line.indexOf('\t'))
    if (table !== batch.table || batch.length > BATCH_LENGTH) {
      if (batch.rows.length > 0) yield batch
      batch = { table, rows: [], length: 0 }
    }
    batch.rows.push(line.slice(table.length + 1))
    batch.length += line.length
  }
  if (batch.rows.length > 0) yield batch
}

const readHeader = async (tx: Db, line: string): Promise<Header> => {
  const header = line.startsWith('{"petTradeBackup"') ? headerSchema.safeParse(JSON.parse(line)) : undefined
  if (!header) throw new OperatorError('That file is not a Pet Trade backup.')
  if (!header.success || header.data.migrations > (await migrationCountOf(tx))) {
    throw new OperatorError('That backup is from a newer release. Upgrade first.')
  }
  return header.data
}

const requireEmpty = async (tx: Db, tables: Table[]): Promise<void> => {
  for (const { name } of tables) {
    const { rows } = await tx.execute(sql`select from ${sql.identifier(name)} limit 1`)
    if (rows.length > 0) throw new OperatorError('The database is not empty. Restore into a new DATA_DIR or a new database.')
  }
}

/** Loads a backup into an empty database, all of it or none. An older one is migrated as its database would be. Returns the number of rows. */
export const restoreBackup = (db: Db, path: string): Promise<number> =>
  db.transaction(async (tx) => {
    await requireEmpty(tx, await tablesOf(tx))
    const lines = linesIn(path)
    const { migrations, sequences } = await readHeader(tx, (await lines.next()).value ?? '')
    const catchUp = await rewindSchema(tx, migrations)

    let rowCount = 0
    for await (const { table, rows } of batchesOf(lines)) {
      const target = sql.identifier(table)
      const columns = columnList(Object.keys(JSON.parse(rows[0]!)))
      await tx.execute(sql`insert into ${target} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${target}, ${`[${rows.join(',')}]`}::text::json)`)
      rowCount += rows.length
    }
    for (const [name, value] of Object.entries(sequences))
      await tx.execute(sql`select setval(quote_ident(${name}), ${value}::bigint)`)
    await catchUp()
    await tx.execute(sql`analyze`)
    return rowCount
  })
