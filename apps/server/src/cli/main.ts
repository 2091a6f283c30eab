import { Command } from 'commander'
import { OperatorError } from '#server/config'
import { addBackupCommands } from './backup'
import { addFitCommand } from './fit'
import { addServeCommand } from './serve'
import { addSheetCommands } from './sheets'

const program = new Command('pet-trade').description('The Pet Trade server and its tools. Settings come from the environment.')
addServeCommand(program)
addSheetCommands(program)
addFitCommand(program)
addBackupCommands(program)

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof OperatorError)) throw error
  console.error(error.message)
  process.exitCode = 1
})
