import { DEFAULT_GROWTH_TABLE, RARITIES, type GrowthRules, type GrowthTable, type Rarity } from '@pet-trade/core'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { growthRows } from '#server/db/schema/pets'

export const readGrowthTable = async (db: Db): Promise<GrowthTable> => ({
  ...DEFAULT_GROWTH_TABLE,
  ...Object.fromEntries((await db.select().from(growthRows)).map(({ rarity, sizes }) => [rarity, sizes])),
})

export const readRules = async ({ db, catalogue }: Context): Promise<GrowthRules> => ({
  catalogue: await catalogue.current(),
  table: await readGrowthTable(db),
})

export const changeGrowthTable = (
  { db, clock }: Context,
  moderatorId: string,
  change: Partial<Record<Rarity, number[]>>
): Promise<GrowthTable> =>
  db.transaction(async (tx) => {
    const before = await readGrowthTable(tx)
    for (const rarity of RARITIES) {
      const sizes = change[rarity]
      if (!sizes || String(sizes) === String(before[rarity])) continue
      await tx.insert(growthRows).values({ rarity, sizes }).onConflictDoUpdate({ target: growthRows.rarity, set: { sizes } })
      const detail = `Changed ${rarity.replace('_', '-')} tasks per stage from ${before[rarity].join(', ')} to ${sizes.join(', ')}.`
      await logModeration(tx, { moderatorId, action: 'growth_table', detail, at: clock.now() })
    }
    return readGrowthTable(tx)
  })
