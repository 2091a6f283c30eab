import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

/** The arguments that make Node run a checkout's `pet-trade` command from source. */
export const cliIn = (checkout: string): string[] => [
  '--import',
  import.meta.resolve('tsx'),
  join(checkout, 'apps/server/src/cli/main.ts'),
]

export const CLI = cliIn(fileURLToPath(new URL('..', import.meta.url)))

export interface ServerProcess {
  url: string
  pid: number
  /** Resolves to the exit code, or to null when the signal itself ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** Runs the real server in local mode, in a process of its own, on a free loopback port unless PORT is given. */
export const spawnServer = async (settings: Record<string, string> = {}, cli = CLI): Promise<ServerProcess> => {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: 'memory', LOG_LEVEL: 'error', ...settings }
  const child = spawn(process.execPath, [...cli, 'serve', '--local'], { env, stdio: ['ignore', 'pipe', 'inherit'] })
  const exited = once(child, 'exit')
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal)
    await exited
    return child.exitCode
  }
  for await (const line of createInterface(child.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1]
    if (url) return { url: url.replace('localhost', '127.0.0.1'), pid: child.pid!, stop }
  }
  throw new Error('The server did not start.')
}
