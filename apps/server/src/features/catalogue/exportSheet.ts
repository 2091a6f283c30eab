import { formatValue, FORMS, formsOf, nameKeyOf, type Item } from '@pet-trade/core'
import { stringify } from 'csv-stringify/sync'
import type { Context } from '#server/context'
import { seedCatalogue } from './seed'

/** Where spreadsheets split at semicolons, a bare one could start a new cell with a formula. */
export const csvOf = (rows: string[][]): string => stringify(rows, { escape_formulas: true, quoted_match: /;/ })

const estimatesOf = (item: Item): string =>
  item.estimatedForms.length === formsOf(item).length ? 'all' : item.estimatedForms.join(' ')

/** The current values as a sheet, sorted by name, that imports back with no change. */
export const exportSheet = async (context: Context, { external = false } = {}): Promise<string> => {
  await seedCatalogue(context)
  const { items } = await context.catalogue.current()
  const marksEstimates = !external && items.some(({ estimatedForms }) => estimatedForms.length > 0)
  const demandField = external ? 'externalDemand' : 'demand'
  const hasDemand = items.some((item) => item[demandField])
  const namesakes = new Map<string, number>()
  for (const key of items.map(({ name }) => nameKeyOf(name))) namesakes.set(key, (namesakes.get(key) ?? 0) + 1)

  const rowOf = (item: Item): string[] => {
    const values = external ? item.externalValues : item.values
    return [
      item.name,
      item.kind?.replace('_', ' ') ?? item.category,
      // A blank would leave open which item of that name is meant.
      item.rarity ?? (namesakes.get(nameKeyOf(item.name))! > 1 ? 'none' : ''),
      ...FORMS.map((form) => (values[form] === undefined ? '' : formatValue(values[form]))),
      ...(hasDemand ? [item[demandField]?.replace(/./, (first) => first.toUpperCase()) ?? ''] : []),
      ...(marksEstimates ? [estimatesOf(item)] : []),
    ]
  }
  const header = [
    'name',
    'category',
    'rarity',
    ...FORMS,
    ...(hasDemand ? ['demand'] : []),
    ...(marksEstimates ? ['estimates'] : []),
  ]
  return csvOf([header, ...items.map(rowOf)])
}
