import { join } from 'node:path'
import { WEB_BUILD_DIR } from '../../apps/server/src/paths'
import { copyTemplate, removeFolder, temporaryFolder } from '../../apps/server/src/testing/folders'
import { startedDataDir } from '../../apps/server/src/testing/templateDatabase'
import { startTestServer } from '../../apps/server/src/testing/testServer'
import { fillWithSamples, sampleSettings } from '../../scripts/sample/fill'
import { callerOf, FREE_EMAIL, PRO_EMAIL, signInAs } from '../../scripts/sample/stage'
import { trades } from '../../apps/server/src/db/schema/trades'
import { test as base } from './fixtures'

/** Tests whose server has the demo's data, where the Pro trader also moderates. */
export const test = base.extend({
  world: [
    async ({}, use, { project }) => {
      // Playwright empties its output folder before each run, so the data is made once a run and is never old.
      const dataDir = await copyTemplate(join(project.outputDir, 'samples'), temporaryFolder(), (folder) =>
        startedDataDir(folder).then(fillWithSamples)
      )
      const settings = { ...sampleSettings(dataDir), MODERATOR_EMAILS: PRO_EMAIL, WEB_DIR: WEB_BUILD_DIR }
      const server = await startTestServer(settings, { clock: { now: () => new Date() } })
      const signIn = async (email) => {
        const as = { token: await signInAs(callerOf(server.url), email) }
        return { ...(await server.call('GET /me', { as })).body, ...as }
      }
      const [pro, free] = [await signIn(PRO_EMAIL), await signIn(FREE_EMAIL)]
      const posted = (await server.db.select().from(trades)).sort((one, other) => other.createdAt - one.createdAt)
      const tradeOf = (owner, wanted) => posted.find(({ ownerId, status }) => ownerId === owner.id && status === wanted).id
      const { pets } = (await server.call('GET /pets', { as: pro })).body

      await use({ server, pro, free, tradeOf, petId: pets[0].id })
      await server.stop()
      removeFolder(dataDir)
    },
    { timeout: 240_000 },
  ],
  server: ({ world }, use) => use(world.server),
})
