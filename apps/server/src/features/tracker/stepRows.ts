import { randomUUID } from 'node:crypto'
import { KEPT_STEPS, type PetStep } from '@pet-trade/core'
import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { petSteps } from '#server/db/schema/pets'

type StepRow = typeof petSteps.$inferSelect

/** The steps of each pet that one of these edits touched, oldest first. */
export const readStepsAround = async (tx: Db, userId: string, editIds: string[]): Promise<StepRow[]> => {
  if (editIds.length === 0) return []
  const isOwn = eq(petSteps.userId, userId)
  const petIds = tx
    .select({ id: petSteps.petId })
    .from(petSteps)
    .where(and(isOwn, inArray(petSteps.editId, editIds)))
  return tx
    .select()
    .from(petSteps)
    .where(and(isOwn, inArray(petSteps.petId, petIds)))
    .orderBy(petSteps.seq)
}

/** An edit is undone whole or not at all, so one that loses some of its steps loses its id from the rest. */
const forgetOldest = async (tx: Db, userId: string): Promise<void> => {
  const isOwn = eq(petSteps.userId, userId)
  const [edge] = await tx
    .select({ seq: petSteps.seq })
    .from(petSteps)
    .where(isOwn)
    .orderBy(desc(petSteps.seq))
    .offset(KEPT_STEPS)
    .limit(1)
  if (!edge) return
  const forgotten = tx.$with('forgotten').as(
    tx
      .delete(petSteps)
      .where(and(isOwn, lte(petSteps.seq, edge.seq)))
      .returning({ editId: petSteps.editId })
  )
  await tx
    .with(forgotten)
    .update(petSteps)
    .set({ editId: randomUUID() })
    .where(and(isOwn, gt(petSteps.seq, edge.seq), inArray(petSteps.editId, tx.select().from(forgotten))))
}

export const saveSteps = async (
  tx: Db,
  userId: string,
  { before, after, now }: { before: StepRow[]; after: PetStep[]; now: Date }
): Promise<void> => {
  const kept = new Set(after)
  const dropped = before.filter((step) => !kept.delete(step)).map(({ seq }) => seq)
  const added = [...kept].map((step) => ({ ...step, seq: undefined, userId, petId: step.before.id, at: now }))
  if (dropped.length > 0) await tx.delete(petSteps).where(inArray(petSteps.seq, dropped))
  if (added.length === 0) return
  await tx.insert(petSteps).values(added)
  await forgetOldest(tx, userId)
}
