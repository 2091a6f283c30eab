import { readConfig } from '../../apps/server/src/config'
import { jobs, startServer } from '../../apps/server/src/server'
import { createDice } from './dice'
import { openMarket, planEverydayTrades } from './market'
import { callerOf, MODERATOR_EMAIL, planCast, type Stage } from './stage'
import { STORIES } from './stories'
import { importSampleValues } from './values'

/** The demo's settings. None comes from the environment, so it can reach no real database, mail server or store. */
export const sampleSettings = (dataDir: string): Record<string, string> => ({
  DATA_DIR: dataDir,
  LOCAL_MODE: 'true',
  SAMPLE_DATA: 'true',
  MODERATOR_EMAILS: MODERATOR_EMAIL,
})

/** Fills an empty data folder by playing the last weeks through the real routes, on a server whose clock is set back. */
export const fillWithSamples = async (dataDir: string, now = Date.now()): Promise<void> => {
  let time = now
  const config = readConfig({ ...sampleSettings(dataDir), PORT: '0', LOG_LEVEL: 'error' })
  const { url, context, stop } = await startServer(config, { clock: { now: () => new Date(time) } })
  const steps: { agoMs: number; play: () => Promise<unknown> }[] = []
  const stage: Stage = {
    context,
    now,
    dice: createDice(),
    call: callerOf(url),
    at: (agoMs, play) => void (agoMs >= 0 && steps.push({ agoMs, play })),
  }

  try {
    await importSampleValues(stage)
    const cast = planCast(stage)
    const market = openMarket(stage, await context.catalogue.current())
    for (const plan of [planEverydayTrades, ...STORIES]) plan(stage, cast, market)

    for (const { agoMs, play } of steps.sort((one, other) => other.agoMs - one.agoMs)) {
      time = Math.round(now - agoMs)
      await play()
    }
    time = now
    for (const job of jobs) await job.run(context)
  } finally {
    await stop()
  }
}
