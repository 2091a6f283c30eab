import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { POSTGRES_URL } from '#server/testing/testDatabase'

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  const server = serverForTests()

  test('no connection compiles its queries', async () => {
    const replies = await Promise.all(Array.from({ length: 6 }, () => server.db.execute(sql`show jit`)))
    expect(replies.map(({ rows }) => rows[0].jit)).toEqual(Array(6).fill('off'))
  })
})
