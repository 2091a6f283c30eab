import { createHash, randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { drizzle } from 'drizzle-orm/pglite'
import pg from 'pg'
import { readConfig } from '#server/config'
import { MIGRATIONS_DIR, STARTER_SHEET } from '#server/paths'
import { startServer } from '#server/server'
import { createPostgresDatabase, POSTGRES_URL } from './testDatabase'

const TEMPLATE = 'first_start'
const CACHE = join(MIGRATIONS_DIR, '../../../node_modules/.cache/databases')
const SOURCES = [MIGRATIONS_DIR, dirname(STARTER_SHEET), join(MIGRATIONS_DIR, '../src/features/catalogue')]

const firstStart = (settings) =>
  startServer(readConfig({ PORT: '0', LOCAL_MODE: 'true', LOG_LEVEL: 'error', WEB_DIR: 'none', ...settings }))

const postgresCopy = async () => {
  const admin = new pg.Client(POSTGRES_URL)
  await admin.connect()
  await admin.query('select pg_advisory_lock(1)')
  if ((await admin.query('select from pg_database where datname = $1', [TEMPLATE])).rowCount === 0) {
    await admin.query(`create database ${TEMPLATE}`)
    await (await firstStart({ DATABASE_URL: new URL(`/${TEMPLATE}`, POSTGRES_URL).href })).stop()
  }
  await admin.end()
  return { settings: { DATABASE_URL: await createPostgresDatabase(POSTGRES_URL, TEMPLATE) } }
}

/** Named after all that shapes it, so that it is made again when any of that changes. */
const embeddedTemplate = async () => {
  const hash = createHash('sha256').update(readFileSync(join(MIGRATIONS_DIR, '../../../package-lock.json')))
  for (const entry of SOURCES.flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true })))
    if (entry.isFile()) hash.update(readFileSync(join(entry.parentPath, entry.name)))
  const file = join(CACHE, `${hash.digest('hex')}.tar`)
  if (!existsSync(file)) {
    const server = await firstStart({ DATA_DIR: 'memory' })
    const dump = await server.context.db.$client.dumpDataDir('none')
    await server.stop()
    const unfinished = join(CACHE, randomUUID())
    mkdirSync(CACHE, { recursive: true })
    writeFileSync(unfinished, Buffer.from(await dump.arrayBuffer()))
    renameSync(unfinished, file)
    for (const name of readdirSync(CACHE))
      if (name.endsWith('.tar') && !file.endsWith(name)) rmSync(join(CACHE, name), { force: true })
  }
  return new Blob([readFileSync(file)])
}

let template

const embeddedCopy = async () => {
  const client = await PGlite.create({ loadDataDir: await (template ??= embeddedTemplate()) })
  return { db: drizzle({ client, casing: 'snake_case' }), close: () => client.close() }
}

/** A copy of a database as a server's first start leaves it, which is far quicker than that start. */
export const startedDatabase = async () =>
  POSTGRES_URL ? postgresCopy() : { settings: { DATA_DIR: 'memory' }, open: embeddedCopy }
