import { readFile } from 'node:fs/promises'
import { FORMS, parseValue, wordsOf, type Category, type Rarity } from '@pet-trade/core'
import { parse } from 'csv-parse/sync'
import type { Context } from '#server/context'
import { catalogueState, items, itemValues } from '#server/db/schema/catalogue'
import { STARTER_SHEET } from '#server/paths'

export const seedCatalogue = async ({ db }: Context): Promise<void> => {
  const rows = parse<Record<string, string>>(await readFile(STARTER_SHEET), { columns: true })
  await db.transaction(async (tx) => {
    const claimed = await tx.insert(catalogueState).values({ revision: 1 }).onConflictDoNothing().returning()
    if (claimed.length === 0) return
    const idOf = (row: Record<string, string>): string => wordsOf(row.name!).join('-')
    await tx.insert(items).values(
      rows.map((row) => ({
        id: idOf(row),
        name: row.name!,
        category: row.category as Category,
        rarity: (row.rarity || null) as Rarity | null,
        updatedAt: new Date(row.date!),
      }))
    )
    await tx.insert(itemValues).values(
      rows.flatMap((row) =>
        FORMS.filter((form) => row[form]).map((form) => ({
          itemId: idOf(row),
          form,
          value: parseValue(row[form]!),
          isEstimate: true,
        }))
      )
    )
  })
}
