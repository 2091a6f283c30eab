import { randomUUID } from 'node:crypto'
import pg from 'pg'

/** Set by `npm run test:postgres`. Without it the tests run on the embedded database. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL

/** Makes a database, empty by default, on a PostgreSQL server and returns its address. */
export const createPostgresDatabase = async (serverUrl = POSTGRES_URL, template = 'template1') => {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = new pg.Client(serverUrl)
  await admin.connect()
  await admin.query(`create database ${name} template ${template}`)
  await admin.end()
  return new URL(`/${name}`, serverUrl).href
}
