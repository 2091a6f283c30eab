import { MINUTE_MS } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { COSTLY_READS_A_MINUTE } from './readLimit'

const server = serverForTests({ LOCAL_MODE: 'false' })
const read = (path, remoteAddress = '127.0.0.1') => server.app.inject({ url: `/api${path}`, remoteAddress })

test.each(['/scammers?username=', '/items/owl/history'])('%s is limited by address, for a minute', async (path) => {
  const statuses = new Set()
  for (let count = 0; count < COSTLY_READS_A_MINUTE; count++) statuses.add((await read(path)).statusCode)
  expect(statuses).toEqual(new Set([200]))
  const refused = await read(path)
  expect([refused.statusCode, refused.json().message]).toEqual([429, 'That is too many tries. Wait a minute.'])

  expect((await read(path, '127.0.0.2')).statusCode).toBe(200)
  for (const cheap of ['/health', '/items', '/trades']) expect((await read(cheap)).statusCode).toBe(200)
  server.clock.advance(MINUTE_MS)
  expect((await read(path)).statusCode).toBe(200)
})
