import { applyEdit, type EditRefusal, type GrowthRules, type Pet, type PetEdit, type Tracked } from '@pet-trade/core'
import type { PetsReply, QueuedEdit } from '@pet-trade/core/api/pets'
import { and, eq, inArray } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { petEditReceipts } from '#server/db/schema/pets'
import { readRules } from './growthTable'
import { findRows, lockHead, petOf, readPets, saveTracked } from './petRows'

/** What a run of edits works on. */
interface Ledger {
  tracked: Tracked
  /** The player's deleted pets that the edits name, as they last were. */
  deleted: Map<string, Pet>
  othersIds: Set<string>
}

const arrivingIds = (edit: PetEdit): string[] => {
  if (edit.type === 'combine') return [edit.resultId]
  return 'pets' in edit ? edit.pets.map(({ id }) => id) : []
}

const openLedger = async (tx: Db, userId: string, tracked: Tracked, edits: PetEdit[]): Promise<Ledger> => {
  const rows = [...(await findRows(tx, edits.flatMap(arrivingIds))).values()]
  return {
    tracked,
    deleted: new Map(rows.filter((row) => row.userId === userId && row.deletedAt).map((row) => [row.id, petOf(row)])),
    othersIds: new Set(rows.filter((row) => row.userId !== userId).map(({ id }) => id)),
  }
}

const enter = (ledger: Ledger, edit: PetEdit, rules: GrowthRules): EditRefusal | null => {
  const { tracked, deleted, othersIds } = ledger
  if (arrivingIds(edit).some((id) => othersIds.has(id))) return 'taken'
  if (edit.type !== 'restore' && arrivingIds(edit).some((id) => deleted.has(id))) return 'gone'
  // The app's copy of a restored pet may lack what another device logged.
  const fresh = edit.type === 'restore' ? { ...edit, pets: edit.pets.map((pet) => deleted.get(pet.id) ?? pet) } : edit
  const after = applyEdit(tracked, fresh, rules)
  if (typeof after === 'string') return after

  const alive = new Set(after.pets.map(({ id }) => id))
  for (const pet of tracked.pets) if (!alive.has(pet.id)) deleted.set(pet.id, pet)
  for (const id of arrivingIds(edit)) deleted.delete(id)
  ledger.tracked = after
  return null
}

const readReceipts = async (tx: Db, userId: string, ids: string[]): Promise<Map<string, EditRefusal | null>> => {
  const receipts = await tx
    .select()
    .from(petEditReceipts)
    .where(and(eq(petEditReceipts.userId, userId), inArray(petEditReceipts.editId, ids)))
  return new Map(receipts.map(({ editId, refusal }) => [editId, refusal]))
}

/** Applies edits in order and once each. One that is refused is reported, and the rest go on. */
export const syncEdits = async (context: Context, userId: string, edits: QueuedEdit[], held?: string): Promise<PetsReply> => {
  const rules = await readRules(context)
  const now = context.clock.now()
  const ids = edits.map(({ id }) => id)

  return context.db.transaction(async (tx) => {
    const { revision, taskDays } = await lockHead(tx, userId)
    const before = await readPets(tx, userId)
    const outcomes = await readReceipts(tx, userId, ids)
    const ledger = await openLedger(
      tx,
      userId,
      { pets: before, taskDays },
      edits.map(({ edit }) => edit)
    )

    for (const { id, edit } of edits) if (!outcomes.has(id)) outcomes.set(id, enter(ledger, edit, rules))

    const receipts = [...outcomes].map(([editId, refusal]) => ({ userId, editId, refusal, at: now }))
    await tx.insert(petEditReceipts).values(receipts).onConflictDoNothing()
    const saved = await saveTracked(tx, userId, { before, after: ledger.tracked, removed: [...ledger.deleted.values()], now })
    const refused = [...outcomes].flatMap(([id, reason]) => (reason ? [{ id, reason }] : []))
    return held === revision
      ? { ...saved, refused, isWhole: false }
      : { ...saved, refused, isWhole: true, pets: ledger.tracked.pets, removedIds: [] }
  })
}
