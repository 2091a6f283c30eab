import type { EditRefusal, QueuedEdit } from '@pet-trade/core'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { petEditReceipts, petEditSeries } from '#server/db/schema/pets'

interface Receipts {
  /** What became of each edit that has been seen. */
  outcomes: Map<string, EditRefusal | null>
  /** How far each series has been seen with no gap. */
  reached: Map<string, number>
}

const isCovered = ({ series }: QueuedEdit, reached: Receipts['reached']): boolean =>
  series !== undefined && series.number <= (reached.get(series.id) ?? 0)

/** For these edits, and for the refused among those that they undo. */
export const readReceipts = async (tx: Db, userId: string, edits: QueuedEdit[]): Promise<Receipts> => {
  const editIds = edits.flatMap(({ id, undoes }) => [id, undoes ?? id])
  const seriesIds = edits.flatMap(({ series }) => series?.id ?? [])
  const singles = await tx
    .select()
    .from(petEditReceipts)
    .where(and(eq(petEditReceipts.userId, userId), inArray(petEditReceipts.editId, editIds)))
  const series = await tx
    .select()
    .from(petEditSeries)
    .where(and(eq(petEditSeries.userId, userId), inArray(petEditSeries.id, seriesIds)))
  const outcomes = new Map(singles.map(({ editId, refusal }) => [editId, refusal]))
  const reached = new Map(series.map((row) => [row.id, row.reached]))
  for (const queued of edits) if (!outcomes.has(queued.id) && isCovered(queued, reached)) outcomes.set(queued.id, null)
  return { outcomes, reached }
}

/** One row stands for a whole series. An edit takes its own only if it was refused, is in no series, or came after a gap. */
export const saveReceipts = async (
  tx: Db,
  userId: string,
  { edits, receipts, now }: { edits: QueuedEdit[]; receipts: Receipts; now: Date }
): Promise<void> => {
  const reached = new Map(receipts.reached)
  for (const { series } of edits)
    if (series && series.number === (reached.get(series.id) ?? 0) + 1) reached.set(series.id, series.number)
  const singles = edits.flatMap((queued) => {
    const refusal = receipts.outcomes.get(queued.id)
    return refusal || !isCovered(queued, reached) ? { userId, editId: queued.id, refusal, at: now } : []
  })
  if (singles.length > 0) await tx.insert(petEditReceipts).values(singles).onConflictDoNothing()
  if (reached.size > 0)
    await tx
      .insert(petEditSeries)
      .values([...reached].map(([id, number]) => ({ userId, id, reached: number, at: now })))
      .onConflictDoUpdate({ target: [petEditSeries.userId, petEditSeries.id], set: { reached: sql`excluded.reached`, at: now } })
}
