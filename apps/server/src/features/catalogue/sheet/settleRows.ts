import { formatValue, formOfMarks, FORMS, HOUR_MS, utcDayOf, type Form, type FormValues } from '@pet-trade/core'
import { addTo } from './placeRows'
import { quoted, RowProblem, type SetAside } from './problems'
import type { SheetRow } from './readSheet'

/** How far the earliest time zone is ahead of UTC: its "today" is no mistake. */
const ZONE_LEAD_MS = 14 * HOUR_MS

export const hasValues = ({ values, loose }: SheetRow): boolean => loose !== undefined || Object.keys(values).length > 0

export const hasPetForms = ({ values, loose = [], marks = '' }: SheetRow): boolean =>
  [...Object.keys(values), ...loose.map(([{ form }]) => form), formOfMarks(marks)].some((form) => form !== 'NP')

/** The row's values by form, from what its columns and the row itself say of that. */
const valuesOf = (row: SheetRow, isPet: boolean): FormValues => {
  const { name, marks = '', loose = [] } = row
  const values: FormValues = {}
  const put = (columnForm: Form | null, value: number): void => {
    if (!columnForm) return
    const form = marks ? formOfMarks(marks + columnForm.replace('NP', '')) : columnForm
    if (!isPet && form !== 'NP') {
      // Some lists fill the forms that an item lacks with 0.
      if (value === 0) return
      throw new RowProblem(`${quoted(name)} has a value for ${form}, which only a pet can have.`)
    }
    if ((values[form] ??= value) !== value) throw new RowProblem(`${quoted(name)} has two values for ${form}.`)
  }

  for (const [form, value] of Object.entries(row.values)) put(form as Form, value)
  for (const [{ form, isSpare, petForm }, value] of loose) {
    if (isSpare && Object.values(values).includes(value)) continue
    const isSettled = isPet ? /[FRP]/.test(marks) && !isSpare : !isSpare || values.NP === undefined
    put(isSettled ? form! : petForm(), value)
  }
  return values
}

/** Nothing says which of two rows is right, so both are set aside. */
const withoutDisputes = (rows: SheetRow[], setAside: SetAside): SheetRow[] => {
  const byDate = new Map<number | undefined, SheetRow[]>()
  for (const row of rows) addTo(byDate, row.at, row)
  const causes = new Map<SheetRow, string>()
  for (const twins of byDate.values()) {
    for (const form of twins.length > 1 ? FORMS : []) {
      const stating = twins.filter(({ values }) => values[form] !== undefined)
      const rivals = [stating[0], stating.find(({ values }) => values[form] !== stating[0]!.values[form])]
      for (const row of rivals[1] ? stating : []) {
        const rival = rivals.find((other) => other!.values[form] !== row.values[form])!
        const [own, other] = [row, rival].map(({ values }) => formatValue(values[form]!))
        causes.set(row, `${quoted(row.name)} has the ${form} value ${own}, but row ${rival.number} says ${other}.`)
      }
    }
  }
  for (const [row, cause] of causes) setAside.badRow(row, `${cause} Remove one, or give them different dates or rarities.`)
  return rows.filter((row) => !causes.has(row))
}

/** The rows of one item that can be applied, oldest first, each with all its numbers in `values`. */
export const settleRows = (rows: SheetRow[], isPet: boolean, now: number, setAside: SetAside): SheetRow[] => {
  const settle = (row: SheetRow): void => {
    if ((row.at ?? now) > now + ZONE_LEAD_MS)
      throw new RowProblem(`The date ${utcDayOf(new Date(row.at!))} is in the future. (${row.name})`)
    row.values = valuesOf(row, isPet)
    row.loose = undefined
  }
  return withoutDisputes(
    rows.filter((row) => setAside.check(row, () => settle(row))),
    setAside
  ).sort((a, b) => (a.at ?? Number.MAX_VALUE) - (b.at ?? Number.MAX_VALUE))
}
