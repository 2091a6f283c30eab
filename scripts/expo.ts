import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

export const MOBILE_DIR = fileURLToPath(new URL('../apps/mobile', import.meta.url))

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')
/** With these, a command starts without Expo's servers. */
const NO_LOOKUPS = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' }

export const spawnExpo = (args: string[], env: Record<string, string> = {}): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: MOBILE_DIR,
    stdio: 'inherit',
    env: { ...NO_LOOKUPS, ...process.env, ...env },
  })

/** For builds. `expo start` must not be offline: Expo Go on an iPhone opens a project only if its CLI is signed in. */
export const runExpo = async (args: string[], env?: Record<string, string>): Promise<void> => {
  const [code] = await once(spawnExpo(args, { EXPO_OFFLINE: '1', ...env }), 'exit')
  if (code !== 0) throw new Error(`expo ${args[0]} failed`)
}
