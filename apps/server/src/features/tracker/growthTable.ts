import {
  DEFAULT_GROWTH_TABLE,
  DEFAULT_PEN_RATES,
  PEN_MODES,
  RARITIES,
  type GrowthRules,
  type GrowthTable,
  type PenRates,
  type Rarity,
} from '@pet-trade/core'
import { logModeration } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { growthRows, penRates } from '#server/db/schema/pets'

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

export const readPenRates = async (db: Db): Promise<PenRates> => ({
  ...DEFAULT_PEN_RATES,
  ...Object.fromEntries((await db.select().from(penRates)).map(({ mode, tasks }) => [mode, tasks])),
})

export const changePenRates = ({ db, clock }: Context, moderatorId: string, rates: PenRates): Promise<void> =>
  db.transaction(async (tx) => {
    const before = await readPenRates(tx)
    for (const mode of PEN_MODES) {
      const tasks = rates[mode]
      if (tasks === before[mode]) continue
      await tx.insert(penRates).values({ mode, tasks }).onConflictDoUpdate({ target: penRates.mode, set: { tasks } })
      const detail = `Changed the Pet Pen's ${mode} tasks an hour from ${before[mode]} to ${tasks}.`
      await logModeration(tx, { moderatorId, action: 'growth_table', detail, at: clock.now() })
    }
  })
