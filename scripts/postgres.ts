import { execFileSync } from 'node:child_process'
import { chownSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort } from './freePort'

export interface ScratchPostgres {
  url: string
  /** Stops the server without a checkpoint, as a crash would. */
  crash: () => void
  /** Starts it again after `crash`. */
  recover: () => void
  stop: () => void
}

const outputOf = (command: string, ...args: string[]): string => execFileSync(command, args, { encoding: 'utf8' }).trim()

/** A throwaway PostgreSQL server on loopback, from the installation that `pg_config` names. */
export const startScratchPostgres = async (): Promise<ScratchPostgres> => {
  const binDir = outputOf('pg_config', '--bindir')
  const dataDir = mkdtempSync(join(tmpdir(), 'pet-trade-postgres-'))
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: Number(outputOf('id', '-u', 'nobody')), gid: Number(outputOf('id', '-g', 'nobody')) }
      : undefined
  if (user) chownSync(dataDir, user.uid, user.gid)
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(binDir, program), ['-D', dataDir, ...args], {
      ...user,
      cwd: dataDir,
      stdio: ['ignore', 'ignore', 'inherit'],
    })

  const port = await freePort()
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300 -c shared_buffers=512MB`
  const startArgs = ['-w', '-l', join(dataDir, 'log'), '-o', options]
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync')
  run('pg_ctl', 'start', ...startArgs)

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: () => run('pg_ctl', 'stop', '-m', 'immediate'),
    recover: () => run('pg_ctl', 'start', ...startArgs),
    stop: () => {
      run('pg_ctl', 'stop', '-m', 'immediate')
      rmSync(dataDir, { recursive: true })
    },
  }
}
