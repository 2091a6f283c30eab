import { PAIRS_TO_MOVE } from '@pet-trade/core/fit'
import type { Command } from 'commander'
import { fitOwnTrades, fittedSheetOf, fitTradesFile } from '#features/catalogue'
import { withContext } from './withContext'

const printFit = async (path?: string): Promise<void> => {
  const rows = await (path === undefined ? withContext(fitOwnTrades) : fitTradesFile(path))
  console.log(fittedSheetOf(rows).trimEnd())
  if (rows.length === 0) console.error(`No value has enough trades yet: each needs ${PAIRS_TO_MOVE} pairs of players who agree.`)
}

export const addFitCommand = (program: Command): void => {
  program
    .command('fit')
    .description("print a value sheet fitted to completed trades: the file's, or else this server's own")
    .argument('[trades]', 'a .jsonl or .jsonl.gz file with one trade to a line')
    .action(printFit)
}
