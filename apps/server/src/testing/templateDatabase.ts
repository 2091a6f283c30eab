import { createHash, randomUUID } from 'node:crypto'
import { mkdirSync, readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { drizzle } from 'drizzle-orm/pglite'
import pg from 'pg'
import { readConfig } from '#server/config'
import { MIGRATIONS_DIR, STARTER_SHEET } from '#server/paths'
import { startServer } from '#server/server'
import { copyTemplate, removeFolder, temporaryFolder } from './folders'
import { createPostgresDatabase, POSTGRES_URL } from './testDatabase'

const TEMPLATE = 'first_start'
const CACHE = join(MIGRATIONS_DIR, '../../../node_modules/.cache/databases')
const SOURCES = [MIGRATIONS_DIR, dirname(STARTER_SHEET), join(MIGRATIONS_DIR, '../src/features/catalogue')]

const startOnce = async (settings) =>
  (await startServer(readConfig({ PORT: '0', LOCAL_MODE: 'true', LOG_LEVEL: 'error', WEB_DIR: 'none', ...settings }))).stop()

const postgresCopy = async () => {
  const admin = new pg.Client(POSTGRES_URL)
  await admin.connect()
  await admin.query('select pg_advisory_lock(1)')
  if ((await admin.query('select from pg_database where datname = $1', [TEMPLATE])).rowCount === 0) {
    await admin.query(`create database ${TEMPLATE}`)
    await startOnce({ DATABASE_URL: new URL(`/${TEMPLATE}`, POSTGRES_URL).href })
  }
  await admin.end()
  return { settings: { DATABASE_URL: await createPostgresDatabase(POSTGRES_URL, TEMPLATE) } }
}

/** Named after all that shapes the templates, so that they are made again when any of that changes. */
const findTemplates = () => {
  const hash = createHash('sha256').update(readFileSync(join(MIGRATIONS_DIR, '../../../package-lock.json')))
  for (const entry of SOURCES.flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true })))
    if (entry.isFile() && !entry.name.includes('.test.')) hash.update(readFileSync(join(entry.parentPath, entry.name)))
  const current = hash.digest('hex')
  mkdirSync(CACHE, { recursive: true })
  for (const name of readdirSync(CACHE)) if (name !== current) removeFolder(join(CACHE, name))
  return join(CACHE, current)
}

const TEMPLATES = findTemplates()

/** A data folder's database as it is, unmigrated. It never syncs, and its cache is small, which halves the time that it takes to open. */
export const openDataDir = (dataDir) =>
  PGlite.create(join(dataDir, 'database'), { startParams: [...PGlite.defaultStartParams, '-c', 'shared_buffers=16MB'] })

/** Puts a database with no tables in a folder, and returns the folder. Making a new one takes seconds. */
export const blankDataDir = (folder) =>
  copyTemplate(join(TEMPLATES, 'blank'), folder, async (dataDir) => {
    const client = await openDataDir(dataDir)
    // Two thirds of the files to copy would be those of PostgreSQL's own templates.
    await client.exec('update pg_database set datistemplate = false')
    for (const name of ['template0', 'template1']) await client.exec(`drop database ${name}`)
    await client.close()
  })

/** Fills a folder as a server's first start would, and returns the folder. */
export const startedDataDir = (folder) =>
  copyTemplate(join(TEMPLATES, TEMPLATE), folder, async (dataDir) => startOnce({ DATA_DIR: await blankDataDir(dataDir) }))

const embeddedCopy = async () => {
  const dataDir = await startedDataDir(temporaryFolder())
  const client = await openDataDir(dataDir)
  return { db: drizzle({ client, casing: 'snake_case' }), close: () => client.close().then(() => removeFolder(dataDir)) }
}

/** The settings for a database with no tables. The embedded one goes in a new folder inside `folder`. */
export const blankDatabaseSettings = async (folder) =>
  POSTGRES_URL ? { DATABASE_URL: await createPostgresDatabase() } : { DATA_DIR: await blankDataDir(join(folder, randomUUID())) }

/** A copy of a database as a server's first start leaves it, which is far quicker than that start. */
export const startedDatabase = async () =>
  POSTGRES_URL ? postgresCopy() : { settings: { DATA_DIR: 'memory' }, open: embeddedCopy }
