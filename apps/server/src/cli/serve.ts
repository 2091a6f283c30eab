import type { Command } from 'commander'
import { readConfig } from '#server/config'

const serve = async ({ local }: { local?: boolean }): Promise<void> => {
  const config = readConfig({ ...(local && { LOCAL_MODE: 'true' }), ...process.env })
  const { startServer } = await import('#server/server')
  const { url, stop } = await startServer(config)
  console.log(`Pet Trade is running at ${url}${config.LOCAL_MODE ? ' (local mode)' : ''}`)

  let stopping: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop().then(() => process.exit())))
}

export const addServeCommand = (program: Command): void => {
  program
    .command('serve', { isDefault: true })
    .description('serve the app and the API')
    .option('--local', 'turn on local mode: free Pro and sign-in codes in the log')
    .action(serve)
}
