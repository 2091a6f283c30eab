import type { Catalogue, ValueSet } from '../catalogue/item'
import { nameKeyOf } from '../catalogue/names'
import { perCatalogue } from '../search/catalogueSearch'
import { UNITS_PER_POINT } from '../values/units'

const TRADE_UNITS = ['points', 'sharks', 'frosts'] as const
export type TradeUnit = (typeof TRADE_UNITS)[number]

const referencesOf = perCatalogue(({ items }) => {
  const pets = items.filter(({ category, name }) => category === 'pet' && /shark|frost/i.test(name))
  const named = (key: string) => pets.find(({ name }) => nameKeyOf(name) === key)
  return { shark: named('shark'), frost: named('frostdragon') }
})

/** A Shark is one without potions, and a Frost is a Fly+Ride Frost Dragon. */
const sizeOf = (unit: TradeUnit, catalogue: Catalogue, set: ValueSet): number | undefined => {
  if (unit === 'points') return UNITS_PER_POINT
  const { shark, frost } = referencesOf(catalogue)
  return unit === 'sharks' ? shark?.[set].NP : frost?.[set].FR
}

/** The units that totals can be read in: points, and those whose pet is listed. */
export const tradeUnitsOf = (catalogue: Catalogue, set: ValueSet = 'values'): TradeUnit[] =>
  TRADE_UNITS.filter((unit) => sizeOf(unit, catalogue, set))

/**
 * An amount counted in `unit`, on the scale that `displayValue` prints, or null when the unit's pet is not listed.
 * Points are exact. Sharks and Frosts keep two decimals, or three digits below 1, so they are for reading only.
 */
export const inTradeUnit = (units: number, unit: TradeUnit, catalogue: Catalogue, set: ValueSet = 'values'): number | null => {
  if (unit === 'points') return units
  const size = sizeOf(unit, catalogue, set)
  if (!size) return null
  const count = Math.abs(units) / size
  const rounded = Number(count < 1 ? count.toPrecision(3) : count.toFixed(2))
  return Math.sign(units) * Math.max(Math.round(rounded * UNITS_PER_POINT), 1)
}
