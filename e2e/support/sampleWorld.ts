import { join } from 'node:path'
import { WEB_BUILD_DIR } from '../../apps/server/src/paths'
import { copyTemplate, removeFolder, temporaryFolder } from '../../apps/server/src/testing/folders'
import { startedDataDir } from '../../apps/server/src/testing/templateDatabase'
import { fillWithSamples } from '../../scripts/sample/fill'
import { test as base } from './fixtures'
import { openSampleWorld } from '../../scripts/testing/sampleWorld'

/** Tests whose server has the demo's data. */
export const test = base.extend({
  world: [
    async ({}, use, { project }) => {
      // Playwright empties its output folder before each run, so the data is made once a run and is never old.
      const dataDir = await copyTemplate(join(project.outputDir, 'samples'), temporaryFolder(), (folder) =>
        startedDataDir(folder).then(fillWithSamples)
      )
      const world = await openSampleWorld(dataDir, { WEB_DIR: WEB_BUILD_DIR })
      await use(world)
      await world.server.stop()
      removeFolder(dataDir)
    },
    { timeout: 240_000 },
  ],
  server: ({ world }, use) => use(world.server),
})
