import { afterAll, beforeAll } from 'vitest'
import { startTestServer } from './testServer'

/** One server for a whole test file: `const server = serverForTests()`. */
export const serverForTests = (settings = {}) => {
  const server = {}
  beforeAll(async () => void Object.assign(server, await startTestServer(settings)))
  afterAll(() => server.stop())
  return server
}
