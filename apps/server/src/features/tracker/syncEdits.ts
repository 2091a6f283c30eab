import {
  applyEdit,
  ledgerOf,
  petIdsIn,
  withUndosNamed,
  type EditRefusal,
  type Ledger,
  type Pet,
  type QueuedEdit,
} from '@pet-trade/core'
import type { PetsReply } from '@pet-trade/core/api/pets'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { readRules } from './growthTable'
import { findRows, lockHead, petOf, readPets, saveTracked } from './petRows'
import { readReceipts, saveReceipts } from './receipts'
import { readStepsAround, saveSteps } from './stepRows'

/** Among these ids, the player's pets that have left, with whatever they became, and the ids that are another player's. */
const findAbsent = async (
  tx: Db,
  userId: string,
  ids: string[],
  present: Pet[]
): Promise<{ gone: Ledger['gone']; othersIds: Set<string> }> => {
  const [seen, othersIds] = [new Set(present.map(({ id }) => id)), new Set<string>()]
  const gone: Ledger['gone'] = {}
  for (let wanted = ids; wanted.length > 0;) {
    const rows = await findRows(
      tx,
      wanted.filter((id) => !seen.has(id) && seen.add(id))
    )
    wanted = []
    for (const row of rows.values()) {
      if (row.userId !== userId) othersIds.add(row.id)
      else {
        gone[row.id] = petOf(row)
        wanted.push(row.fate?.sameAs ?? row.fate?.partOf ?? row.id)
      }
    }
  }
  return { gone, othersIds }
}

/** Applies edits in order and once each. One that is refused is reported, and the rest go on. */
export const syncEdits = async (context: Context, userId: string, sent: QueuedEdit[], held?: string): Promise<PetsReply> => {
  const rules = await readRules(context)
  const now = context.clock.now()
  const edits = withUndosNamed(sent)

  return context.db.transaction(async (tx) => {
    const head = await lockHead(tx, userId)
    const pets = await readPets(tx, userId)
    const receipts = await readReceipts(tx, userId, edits)
    const { outcomes } = receipts
    const steps = await readStepsAround(
      tx,
      userId,
      edits.flatMap(({ undoes }) => undoes ?? [])
    )
    const named = [...edits.flatMap(({ edit }) => petIdsIn(edit)), ...steps.map(({ petId }) => petId)]
    const { gone, othersIds } = await findAbsent(tx, userId, named, pets)

    const before: Ledger = { ...ledgerOf({ ...head, pets }), gone, steps }
    let after = before
    const enter = (queued: QueuedEdit): EditRefusal | null => {
      const { edit, undoes } = queued
      // An edit for one pet finds only the player's own. The others bring pets in.
      if (!('petId' in edit) && petIdsIn(edit).some((id) => othersIds.has(id))) return 'taken'
      const isForgotten = undoes && !outcomes.get(undoes) && !after.steps.some(({ editId }) => editId === undoes)
      if (isForgotten) return 'in_use'
      const { ledger, refusal } = applyEdit(after, queued, rules)
      after = ledger
      return refusal
    }
    for (const queued of edits) if (!outcomes.has(queued.id)) outcomes.set(queued.id, enter(queued))

    await saveReceipts(tx, userId, { edits, receipts, now })
    await saveSteps(tx, userId, { before: steps, after: after.steps, now })
    const saved = await saveTracked(tx, userId, { before, after, now })
    const refused = [...outcomes].flatMap(([id, reason]) =>
      reason && edits.some((queued) => queued.id === id) ? { id, reason } : []
    )
    // A pet that comes back takes its old place in the list, which the caller no longer knows.
    return held === head.revision && !saved.pets.some(({ id }) => gone[id])
      ? { ...saved, refused, isWhole: false }
      : { ...saved, refused, isWhole: true, pets: await readPets(tx, userId), removedIds: [] }
  })
}
