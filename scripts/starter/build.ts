import { readFileSync, writeFileSync } from 'node:fs'
import { CATEGORIES, formatValue, FORMS, ITEM_KINDS, nameKeyOf, RARITIES, utcDayOf, type Item } from '@pet-trade/core'
import { parse } from 'csv-parse/sync'
import { stringify } from 'csv-stringify/sync'
import { itemKeyOf } from '../../apps/server/src/features/catalogue/fit/fitNamedTrades'
import { readTradesFile } from '../../apps/server/src/features/catalogue/fit/tradesFile'
import { ownNameOf } from '../../apps/server/src/features/catalogue/sheet/otherNames'
import { readSheet } from '../../apps/server/src/features/catalogue/sheet/readSheet'
import { STARTER_SHEET } from '../../apps/server/src/paths'
import { estimatesOf } from './estimates'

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
if (!tradesPath) throw new Error('Give the trades, then any item lists, oldest first: build.ts TRADES [LIST...]')

const items = new Map(factsIn(STARTER_SHEET).map((facts) => [itemKeyOf(facts.name), facts]))
for (const facts of lists.flatMap(factsIn).filter(({ name }) => !PLACEHOLDER.test(name))) {
  // An item's id comes from its name, and links and trades hold ids, so no item is ever dropped or renamed.
  const { name = ownNameOf(facts.name), rarity } = items.get(itemKeyOf(facts.name)) ?? {}
  items.set(itemKeyOf(name), { ...facts, name, rarity: rarity ?? facts.rarity })
}

const { rows: earlierRows } = await readSheet(readFileSync(STARTER_SHEET, 'utf8'))
const earlier = new Map(earlierRows.map(({ name, values }) => [itemKeyOf(name), values.NP]))
const trades = await readTradesFile(tradesPath)
const estimates = estimatesOf([...items.values()], trades, earlier)

const date = utcDayOf(new Date(trades.reduce((newest, { at }) => Math.max(newest, at), 0)))
const rows = [...items].map(([key, facts]) => {
  const values = estimates.get(key)!
  const cells = FORMS.map((form) => (values[form] ? formatValue(values[form]) : ''))
  return [facts.name, facts.kind ?? facts.category, facts.rarity ?? '', date, ...cells]
})
rows.sort(([a], [b]) => a!.localeCompare(b!, 'en'))
writeFileSync(STARTER_SHEET, stringify([['name', 'category', 'rarity', 'date', ...FORMS], ...rows]))
console.log(`${items.size} items, from ${trades.length} trades.`)
