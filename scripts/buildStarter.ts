import { readFileSync, writeFileSync } from 'node:fs'
import {
  CATEGORIES,
  formatValue,
  FORMS,
  ITEM_KINDS,
  nameKeyOf,
  parseValue,
  partsOf,
  RARITIES,
  utcDayOf,
  type Form,
  type FormValues,
  type Item,
} from '@pet-trade/core'
import { parse } from 'csv-parse/sync'
import { stringify } from 'csv-stringify/sync'
import { fitNamedTrades, itemKeyOf } from '../apps/server/src/features/catalogue/fit/fitNamedTrades'
import { readTradesFile } from '../apps/server/src/features/catalogue/fit/tradesFile'
import { ownNameOf } from '../apps/server/src/features/catalogue/sheet/otherNames'
import { readSheet } from '../apps/server/src/features/catalogue/sheet/readSheet'
import { STARTER_SHEET } from '../apps/server/src/paths'

/** What nobody traded is mostly what nobody wants. An item with no rarity yet is new, and worth more. */
const UNTRADED = { common: '0.03', uncommon: '0.04', rare: '0.06', ultra_rare: '0.1', legendary: '0.2', unknown: '0.5' }
/** Pets that are thrown in for free fit as worth nothing, yet four of them still make a Neon. */
const LOWEST = { normal: '0.02', neon: '0.08', mega: '0.3' }
/** With fewer trades than this, a value that is this many times off the earlier estimate is taken for a joke. */
const [ENOUGH_TRADES, TIMES_OFF_FOR_A_JOKE] = [3, 3]
/** Too scarce to be traded in earnest, and worth far more than their rarity suggests. No value is safer than a low one. */
const COLLECTORS_ITEMS = new Set(['Panda Cap', 'Roblox Snowboard', 'White Neon Snowboard'].map(itemKeyOf))
/** A list's stand-ins for "some small item". */
const PLACEHOLDER = /^(Big )?Add( Big| Small)?$/

type Facts = Pick<Item, 'name' | 'category' | 'kind' | 'rarity'>

const meantBy = <Word extends string>(words: readonly Word[], text = ''): Word | null =>
  words.find((word) => nameKeyOf(word) === nameKeyOf(text).replace(/s$/, '')) ?? null

/** Names, categories and rarities are facts of the game. A list's values are its own, and are never read. */
const factsIn = (path: string): Facts[] =>
  parse<Record<string, string>>(readFileSync(path), { bom: true, columns: true }).map(
    ({ name, cat, category = cat, rarity }) => ({
      name: name!.trim(),
      category: /Potion\s*$/.test(name!) ? 'food' : (meantBy(CATEGORIES, category) ?? 'other'),
      kind: meantBy(ITEM_KINDS, category),
      rarity: meantBy(RARITIES, rarity),
    })
  )

const [tradesPath, ...lists] = process.argv.slice(2)
if (!tradesPath) throw new Error('Give the trades, then any item lists, oldest first: buildStarter.ts TRADES [LIST...]')

const items = new Map(factsIn(STARTER_SHEET).map((facts) => [itemKeyOf(facts.name), facts]))
for (const facts of lists.flatMap(factsIn).filter(({ name }) => !PLACEHOLDER.test(name))) {
  // An item's id comes from its name, and links and trades hold ids, so no item is ever dropped or renamed.
  const { name = ownNameOf(facts.name), rarity } = items.get(itemKeyOf(facts.name)) ?? {}
  items.set(itemKeyOf(name), { ...facts, name, rarity: rarity ?? facts.rarity })
}

const { rows: earlierRows } = await readSheet(readFileSync(STARTER_SHEET, 'utf8'))
const earlier = new Map(earlierRows.map(({ name, values }) => [itemKeyOf(name), values.NP]))
const trades = await readTradesFile(tradesPath)
const fit = fitNamedTrades(trades, [...items.values()])

const valuesOf = (key: string, { category, rarity }: Facts): FormValues => {
  const [fitted, before] = [fit.items.get(key), earlier.get(key)]
  if (fitted && fitted.evidence >= ENOUGH_TRADES) return fitted.values
  if (COLLECTORS_ITEMS.has(key)) return {}
  const isJoke = fitted && before && Math.abs(Math.log(fitted.values.NP! / before)) > Math.log(TIMES_OFF_FOR_A_JOKE)
  if (fitted && !isJoke) return fitted.values
  const guess = before ?? parseValue(UNTRADED[rarity ?? 'unknown'])
  return category === 'pet' ? fit.petValuesFrom(guess) : { NP: guess }
}

const cellOf = (units: number | undefined, form: Form): string =>
  units ? formatValue(Math.max(units, parseValue(LOWEST[partsOf(form).variant]))) : ''

const date = utcDayOf(new Date(trades.reduce((newest, { at }) => Math.max(newest, at), 0)))
const rows = [...items].map(([key, facts]) => {
  const values = valuesOf(key, facts)
  return [facts.name, facts.kind ?? facts.category, facts.rarity ?? '', date, ...FORMS.map((form) => cellOf(values[form], form))]
})
rows.sort(([a], [b]) => a!.localeCompare(b!, 'en'))
writeFileSync(STARTER_SHEET, stringify([['name', 'category', 'rarity', 'date', ...FORMS], ...rows]))
console.log(`${items.size} items, ${fit.items.size} of them in the ${trades.length} trades.`)
