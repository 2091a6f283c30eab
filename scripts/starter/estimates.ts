import { FORMS, parseValue, partsOf, type FormValues, type Item } from '@pet-trade/core'
import type { FitTrade } from '@pet-trade/core/fit'
import { fitNamedTrades, itemKeyOf } from '../../apps/server/src/features/catalogue/fit/fitNamedTrades'

/** What nobody traded is mostly what nobody wants. An item with no rarity yet is new, and worth more. */
const UNTRADED = { common: '0.03', uncommon: '0.04', rare: '0.06', ultra_rare: '0.1', legendary: '0.2', unknown: '0.5' }
/** Pets that are thrown in for free fit as worth nothing, yet four of them still make a Neon. */
const LOWEST = { normal: '0.02', neon: '0.08', mega: '0.3' }
/** With fewer trades than this, a value that is this many times off the earlier estimate is taken for a joke. */
const [ENOUGH_TRADES, TIMES_OFF_FOR_A_JOKE] = [3, 3]
/** Too scarce to be traded in earnest, and worth far more than their rarity suggests. No value is safer than a low one. */
const COLLECTORS_ITEMS = new Set(['Panda Cap', 'Roblox Snowboard', 'White Neon Snowboard'].map(itemKeyOf))

type Known = Pick<Item, 'name'> & Partial<Pick<Item, 'category' | 'rarity'>>

const raised = (values: FormValues): FormValues =>
  Object.fromEntries(
    FORMS.flatMap((form) => (values[form] ? [[form, Math.max(values[form], parseValue(LOWEST[partsOf(form).variant]))]] : []))
  )

/** Each item's values: fitted, or else coarse. `earlier` holds estimates of first forms. Both go by `itemKeyOf`. */
export const estimatesOf = (
  items: Known[],
  trades: FitTrade[],
  earlier?: Map<string, number | undefined>
): Map<string, FormValues> => {
  const fit = fitNamedTrades(trades, items)
  const valuesOf = (key: string, { category, rarity }: Known): FormValues => {
    const [fitted, before] = [fit.items.get(key), earlier?.get(key)]
    if (fitted && fitted.evidence >= ENOUGH_TRADES) return fitted.values
    if (COLLECTORS_ITEMS.has(key)) return {}
    const isJoke = fitted && before && Math.abs(Math.log(fitted.values.NP! / before)) > Math.log(TIMES_OFF_FOR_A_JOKE)
    if (fitted && !isJoke) return fitted.values
    const guess = before ?? parseValue(UNTRADED[rarity ?? 'unknown'])
    return category === 'pet' ? fit.petValuesFrom(guess) : { NP: guess }
  }
  return new Map(items.map((item) => [itemKeyOf(item.name), raised(valuesOf(itemKeyOf(item.name), item))]))
}
