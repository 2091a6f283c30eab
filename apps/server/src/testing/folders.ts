import { closeSync, cpSync, existsSync, mkdirSync, mkdtempSync, openSync, renameSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { waitForLock } from 'fs-native-extensions'

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'pet-trade-test-'))

export const removeFolder = (folder) => rmSync(folder, { recursive: true, force: true })

/** Copies `template` to `folder`. If there is none yet, one worker has `fill` make it while the others wait. */
export const copyTemplate = async (template, folder, fill) => {
  mkdirSync(dirname(template), { recursive: true })
  const lock = openSync(`${template}.lock`, 'a+')
  try {
    await waitForLock(lock)
    if (!existsSync(template)) {
      const unfinished = `${template}.new`
      removeFolder(unfinished)
      mkdirSync(unfinished)
      await fill(unfinished)
      renameSync(unfinished, template)
    }
  } finally {
    closeSync(lock)
  }
  cpSync(template, folder, { recursive: true })
  return folder
}
