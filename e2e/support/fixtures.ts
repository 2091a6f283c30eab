import { test as base, expect } from '@playwright/test'
import { startTestServer } from '../../apps/server/src/testing/testServer'
import { WEB_BUILD_DIR } from '../../apps/server/src/paths'
import { signedInDevice } from '../../scripts/signedInDevice'
import { recordToasts } from './toasts'

/** Follows real time, and can be moved ahead of it. */
const runningClock = () => {
  let offset = 0
  return { now: () => new Date(Date.now() + offset), advance: (ms) => (offset += ms) }
}

export const test = base.extend({
  /** The real server with the web build, on a database of this test's own. It has the helpers of the server tests. */
  server: async ({}, use) => {
    const server = await startTestServer({ WEB_DIR: WEB_BUILD_DIR }, { clock: runningClock() })
    await use(server)
    await server.stop()
  },

  baseURL: ({ server }, use) => use(server.url),

  /** `await device(player, '/trades')` opens the app on a new device, signed in as that player or, with null, as a guest. */
  device: async ({ browser, server }, use) => {
    const contexts = []
    const crashes = []
    await use(async (player = null, path = '/', options = {}) => {
      const storageState = player ? await signedInDevice(server.url, player.token) : undefined
      const context = await browser.newContext({ storageState, ...options })
      contexts.push(context)
      await recordToasts(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => crashes.push(error.stack))
      await page.goto(path)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(crashes).toEqual([])
  },
})

export { expect }
