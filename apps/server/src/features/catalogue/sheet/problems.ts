import { ValueError } from '@pet-trade/core'
import { inTurns } from '#server/features/catalogue/inTurns'
import { Refusal } from '#server/http/errors'

const MAX_PROBLEMS = 10

export const badSheet = (message: string): Refusal => new Refusal(400, 'bad_sheet', message)

/** A fault in one row. The message gives the cause, and `checkRows` adds the row's number. */
export class RowProblem extends Error {
  constructor(
    message: string,
    /** Set when the fault is in another row than the one being checked. */
    readonly number?: number
  ) {
    super(message)
  }
}

export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text)

/** Runs `work` on every row, then refuses the sheet with its first problems, so that they can be mended in one go. */
export const checkRows = async <Row extends { number: number }>(rows: Row[], work: (row: Row) => void): Promise<void> => {
  const problems: string[] = []
  await inTurns(rows, (row) => {
    try {
      work(row)
    } catch (error) {
      if (!(error instanceof RowProblem || error instanceof ValueError)) throw error
      if (problems.length === MAX_PROBLEMS) throw badSheet([...problems, 'More rows have problems.'].join('\n'))
      problems.push(`Row ${(error as RowProblem).number ?? row.number}: ${error.message}`)
    }
  })
  if (problems.length > 0) throw badSheet(problems.join('\n'))
}
