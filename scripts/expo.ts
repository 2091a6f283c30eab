import { execFile, spawn, type ChildProcess, type ProcessEnvOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

export const MOBILE_DIR = fileURLToPath(new URL('../apps/mobile', import.meta.url))

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')
/** With these, a command starts without Expo's servers. */
const NO_LOOKUPS = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' }

const optionsWith = (env: Record<string, string>): ProcessEnvOptions => ({
  cwd: MOBILE_DIR,
  env: { ...NO_LOOKUPS, ...process.env, ...env },
})

export const spawnExpo = (args: string[], env: Record<string, string>): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI, ...args], { ...optionsWith(env), stdio: 'inherit' })

/**
 * For builds. It prints nothing, and its error holds Expo's own.
 * `expo start` must not be offline: Expo Go on an iPhone opens a project only if its CLI is signed in.
 */
export const runExpo = async (args: string[], env?: Record<string, string>): Promise<void> => {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], optionsWith({ EXPO_OFFLINE: '1', ...env }))
}
