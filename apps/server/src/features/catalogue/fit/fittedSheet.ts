import { readFile } from 'node:fs/promises'
import { DAY_MS, formatValue, formOf, FORMS, type FormValues, type TradeLine } from '@pet-trade/core'
import { reviseValues, type FitLine, type PlayersTrade } from '@pet-trade/core/fit'
import { and, eq, gt, isNotNull, ne } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { offers, trades } from '#server/db/schema/trades'
import { csvOf } from '#server/features/catalogue/exportSheet'
import { seedCatalogue } from '#server/features/catalogue/seed'
import { readSheet } from '#server/features/catalogue/sheet/readSheet'
import { STARTER_SHEET } from '#server/paths'
import { fitNamedTrades, itemKeyOf, namesIn } from './fitNamedTrades'
import { readTradesFile } from './tradesFile'

/** Older trades would pull a value back to what it once was. */
const OWN_TRADES_DAYS = 90

export interface FittedRow {
  name: string
  /** These tell apart items of one name. */
  category?: string
  rarity?: string
  values: FormValues
}

export const fittedSheetOf = (rows: FittedRow[]): string => {
  const cellsOf = ({ name, category = '', rarity = '', values }: FittedRow): string[] =>
    [name, category, rarity].concat(FORMS.map((form) => (values[form] ? formatValue(values[form]) : '')))
  const sorted = rows.toSorted((a, b) => a.name.localeCompare(b.name, 'en'))
  return csvOf([['name', 'category', 'rarity', ...FORMS], ...sorted.map(cellsOf)])
}

/** Values for every item in a file of trades. The starter catalogue says only which of them are pets. */
export const fitTradesFile = async (path: string): Promise<FittedRow[]> => {
  const given = await readTradesFile(path)
  const { items } = fitNamedTrades(given, (await readSheet(await readFile(STARTER_SHEET))).rows)
  const names = new Map(namesIn(given).map((name) => [itemKeyOf(name), name]))
  return [...items].map(([key, { values }]) => ({ name: names.get(key)!, values }))
}

/** Accounts that share an inbox are one player. A trade whose owner or partner is gone has nobody to answer for it. */
const ownTradesOf = async ({ db, clock }: Context): Promise<PlayersTrade[]> => {
  const partners = alias(users, 'partners')
  const since = new Date(clock.now().getTime() - OWN_TRADES_DAYS * DAY_MS)
  const rows = await db
    .select({ at: trades.completedAt, give: trades.give, get: trades.agreed, owner: users.personId, partner: partners.personId })
    .from(trades)
    .innerJoin(offers, and(eq(offers.tradeId, trades.id), eq(offers.status, 'accepted')))
    .innerJoin(users, eq(users.id, trades.ownerId))
    .innerJoin(partners, eq(partners.id, offers.fromUserId))
    .where(
      and(
        eq(trades.status, 'completed'),
        gt(trades.completedAt, since),
        isNotNull(trades.agreed),
        ne(users.personId, partners.personId)
      )
    )
  const sideOf = (lines: TradeLine[]): FitLine[] => lines.map((line) => [line.qty, formOf(line), line.itemId])
  return rows.map(({ at, give, get, owner, partner }) => ({
    at: at!.getTime(),
    give: sideOf(give),
    get: sideOf(get!),
    players: [owner, partner],
  }))
}

/** The values that this server's own completed trades support, on its own scale. */
export const fitOwnTrades = async (context: Context): Promise<FittedRow[]> => {
  await seedCatalogue(context)
  const catalogue = await context.catalogue.current()
  const revised = reviseValues(await ownTradesOf(context), catalogue)
  return catalogue.items
    .filter(({ id }) => revised.has(id))
    .map(({ id, name, category, kind, rarity }) => ({
      name,
      category: kind ?? category,
      rarity: rarity ?? 'none',
      values: revised.get(id)!,
    }))
}
