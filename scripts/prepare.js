// npm runs `prepare` for `npm pack` and for an install from git, which both need the build, and after an install
// inside this checkout, which does not. Plain JavaScript: the tools may not be installed yet.
import { execSync } from 'node:child_process'
import { relative } from 'node:path'

const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env
const isOwnInstall = !['pack', 'publish'].includes(command) && !relative('.', startedIn).startsWith('..')

if (!isOwnInstall) {
  // The log goes to stderr, since `npm pack` prints the file's name on stdout. A global install's settings must not reach these commands.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_config_(global|prefix|location|omit|dry_run)$/i.test(name))
  )
  execSync('node scripts/install.js && npm run build', { stdio: ['ignore', 2, 2], env })
}
