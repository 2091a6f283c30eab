import type { Command } from 'commander'
import { restoreBackup } from '#server/backup/restoreBackup'
import { writeBackup } from '#server/backup/writeBackup'
import { withContext } from './withContext'

export const addBackupCommands = (program: Command): void => {
  program
    .command('backup <file>')
    .description('write the whole database, pictures included, to a new file')
    .action(async (file: string) => console.log(`Wrote ${await withContext(({ db }) => writeBackup(db, file))} rows to ${file}.`))
  program
    .command('restore <file>')
    .description('load a backup into an empty database of either kind')
    .action(async (file: string) =>
      console.log(`Restored ${await withContext(({ db }) => restoreBackup(db, file), { mustExist: false })} rows.`)
    )
}
