import type { PetStep } from '@pet-trade/core'
import { and, desc, eq, gte, inArray } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { petSteps } from '#server/db/schema/pets'

type StepRow = typeof petSteps.$inferSelect

/** The most steps that one call will do again. */
const MAX_STEPS = 2000

/** The steps of these edits and all later ones on the same pets, and which of the edits lie too far back. */
export const readStepsSince = async (
  tx: Db,
  userId: string,
  editIds: string[]
): Promise<{ steps: StepRow[]; tooOld: string[] }> => {
  const isOwn = eq(petSteps.userId, userId)
  const firsts =
    editIds.length > 0
      ? await tx
          .select()
          .from(petSteps)
          .where(and(isOwn, inArray(petSteps.editId, editIds)))
          .orderBy(petSteps.seq)
      : []
  if (!firsts[0]) return { steps: [], tooOld: [] }
  const petIds = firsts.map(({ petId }) => petId)
  const steps = await tx
    .select()
    .from(petSteps)
    .where(and(isOwn, inArray(petSteps.petId, petIds), gte(petSteps.seq, firsts[0].seq)))
    .orderBy(desc(petSteps.seq))
    .limit(MAX_STEPS)
  steps.reverse()
  return { steps, tooOld: firsts.filter(({ seq }) => seq < steps[0]!.seq).map(({ editId }) => editId) }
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
  if (added.length > 0) await tx.insert(petSteps).values(added)
}
