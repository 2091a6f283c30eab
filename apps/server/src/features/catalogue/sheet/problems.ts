import { ValueError } from '@pet-trade/core'
import { Refusal } from '#server/http/errors'

const PROBLEMS_SHOWN = 10
/** Past both of these the fault is more likely the sheet's than its rows'. */
const [FEW_ROWS, FEW_PERCENT] = [5, 10]

export const badSheet = (message: string): Refusal => new Refusal(400, 'bad_sheet', message)

/** A fault in one row. The message gives the cause. */
export class RowProblem extends Error {}

export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text)

export interface Place {
  /** As a spreadsheet shows it. */
  number: number
  /** Set where a workbook has several. */
  tab?: string
}

/** What an import leaves out, and why. */
export class SetAside {
  private readonly notes: (Place & { cause: string })[] = []
  private badRows = 0

  get lines(): string[] {
    return this.notes
      .toSorted((a, b) => a.number - b.number)
      .map(({ number, tab, cause }) => `Row ${number}${tab ? ` of ${quoted(tab)}` : ''}: ${cause}`)
  }

  /** Something left out that is no sign of a bad sheet. */
  note({ number, tab }: Place, cause: string): void {
    this.notes.push({ number, tab, cause })
  }

  badRow(place: Place, cause: string): void {
    this.note(place, cause)
    this.badRows++
  }

  /** Runs `work`, and sets the row aside if that finds a fault in it. Returns whether the row is good. */
  check(place: Place, work: () => void, name?: string): boolean {
    try {
      work()
      return true
    } catch (error) {
      if (!(error instanceof RowProblem || error instanceof ValueError)) throw error
      this.badRow(place, name ? `${error.message} (${name})` : error.message)
      return false
    }
  }

  refuseIfMany(rows: number): void {
    const isFew = this.badRows <= FEW_ROWS || this.badRows * 100 <= rows * FEW_PERCENT
    if (this.badRows === 0 || (isFew && this.badRows < rows)) return
    const more = this.notes.length > PROBLEMS_SHOWN ? ['More rows have problems.'] : []
    throw badSheet([...this.lines.slice(0, PROBLEMS_SHOWN), ...more].join('\n'))
  }
}
