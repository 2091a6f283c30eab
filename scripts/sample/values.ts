import { DAY_MS, formatValue, FORMS, UNITS_PER_POINT, utcDayOf, type Item } from '@pet-trade/core'
import { stringify } from 'csv-stringify/sync'
import { importSheet } from '../../apps/server/src/features/catalogue/importSheet'
import type { Stage } from './stage'

const DAYS_AGO = [0, 1, 3, 6, 8, 13, 20, 28, 60, 120, 220, 360]
/** A year of history for thousands of trinkets would only slow the demo's start. */
const HISTORY_FROM_UNITS = 2 * UNITS_PER_POINT
/** The external set counts in other units. */
const EXTERNAL_SCALE = 0.01

const rowOf = (item: Item, factor: number, date: string): string[] => [
  item.name,
  item.category,
  item.rarity ?? '',
  date,
  ...FORMS.map((form) => {
    const units = item.values[form]
    if (units === undefined) return ''
    return formatValue(factor === 1 ? units : Math.max(Math.round(Number((units * factor).toPrecision(3))), 1))
  }),
]

const sheetOf = (rows: string[][]): string => stringify([['name', 'category', 'rarity', 'date', ...FORMS], ...rows])

/** A year of history that wanders up to today's starter values, and an external set that disagrees with them a little. */
export const importSampleValues = async ({ context, dice, now }: Stage): Promise<void> => {
  const { items } = await context.catalogue.current()
  const dayOf = (daysAgo: number): string => utcDayOf(new Date(now - daysAgo * DAY_MS))

  const history = items
    .filter(({ values }) => values.NP! >= HISTORY_FROM_UNITS)
    .flatMap((item) => {
      let factor = 1
      return DAYS_AGO.map((daysAgo) => {
        if (daysAgo > 0) factor *= dice.between(0.93, 1.05)
        return rowOf(item, factor, dayOf(daysAgo))
      })
    })
  await importSheet(context, sheetOf(history))

  const external = items.map((item) => rowOf(item, EXTERNAL_SCALE * dice.between(0.88, 1.12), dayOf(0)))
  await importSheet(context, sheetOf(external), { external: true })
}
