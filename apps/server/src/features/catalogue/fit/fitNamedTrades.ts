import { formFor, nameKeyOf, type Category } from '@pet-trade/core'
import { fitValues, linesOf, type Fit, type FitLine, type FitTrade } from '@pet-trade/core/fit'
import { ownNameOf } from '#server/features/catalogue/sheet/otherNames'

/** The same for every spelling of one item. */
export const itemKeyOf = (name: string): string => nameKeyOf(ownNameOf(name))

export const namesIn = (trades: FitTrade[]): string[] => [...new Set(trades.flatMap(linesOf).map(([, , name]) => name))]

/** Fits trades that give items by name, with a no-potion Shark at 1. The values are under `itemKeyOf`. */
export const fitNamedTrades = (trades: FitTrade[], known: { name: string; category?: Category }[]): Fit => {
  const categories = new Map(known.map(({ name, category }) => [itemKeyOf(name), category]))
  const keys = new Map(namesIn(trades).map((name) => [name, itemKeyOf(name)]))
  const keyed = ([quantity, form, name]: FitLine): FitLine => {
    const key = keys.get(name)!
    return [quantity, formFor({ category: categories.get(key) ?? 'pet' }, form), key]
  }
  return fitValues(
    trades.map(({ at, give, get }) => ({ at, give: give.map(keyed), get: get.map(keyed) })),
    { unit: itemKeyOf('Shark'), pets: [...categories.keys()].filter((key) => categories.get(key) === 'pet') }
  )
}
