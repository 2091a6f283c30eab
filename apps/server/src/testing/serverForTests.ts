import { sql } from 'drizzle-orm'
import { afterAll, beforeAll } from 'vitest'
import { startTestServer } from './testServer'

/** One server for a whole test file: `const server = serverForTests()`. */
export const serverForTests = (settings = {}) => {
  const server = {}
  beforeAll(async () => void Object.assign(server, await startTestServer(settings)))
  afterAll(() => server.stop())
  return server
}

/** For tests that change the catalogue many times, since each change reads all of it again. */
export const serverWithFewItems = () => {
  const server = serverForTests()
  const kept = ['frost-dragon', 'owl', 'crow', 'turtle', 'shark']
  beforeAll(async () => {
    await server.db.execute(sql`delete from item_values where item_id not in ${kept}`)
    await server.db.execute(sql`delete from items where id not in ${kept}`)
    await server.db.execute(sql`update catalogue_state set revision = revision + 1`)
  })
  return server
}
