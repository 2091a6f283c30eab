import { randomUUID } from 'node:crypto'
import { applyEdit, isDue, ledgerOf, MAX_PETS, type Pet, type PetEdit } from '@pet-trade/core'
import type { PutPet } from '@pet-trade/core/api/pets'
import type { Context } from '#server/context'
import { invalid, notFound, Refusal } from '#server/http/errors'
import { readRules } from './growthTable'
import { findRows, lockHead, readPets, saveTracked } from './petRows'
import { saveSteps } from './stepRows'

/** Adds a pet or replaces its fields. */
export const putPet = async (context: Context, userId: string, { id, ...given }: PutPet): Promise<Pet> => {
  const rules = await readRules(context)
  const now = context.clock.now()
  const fields = { nickname: null, remindAt: null, ...given }

  return context.db.transaction(async (tx) => {
    const head = await lockHead(tx, userId)
    const row = (await findRows(tx, [id])).get(id)
    if (row && row.userId !== userId) throw notFound('pet')
    if (row?.deletedAt) throw new Refusal(410, 'gone', 'That pet was deleted.')
    const isNewReminder = fields.remindAt !== row?.remindAt?.toISOString()
    if (isNewReminder && isDue(fields, now.getTime())) throw invalid('remindAt', 'Choose a time in the future.')

    const before = ledgerOf({ ...head, pets: await readPets(tx, userId) })
    const edit: PetEdit = row ? { type: 'change', petId: id, fields } : { type: 'add', pets: [{ id, ...fields }] }
    const { ledger: after, refusal } = applyEdit(before, { id: randomUUID(), edit }, rules)
    if (refusal === 'full') throw new Refusal(409, 'full', `You can track up to ${MAX_PETS} pets.`)
    if (refusal) throw invalid('itemId', 'That is not a pet in the catalogue.')
    await saveSteps(tx, userId, { before: [], after: after.steps, now })
    return (await saveTracked(tx, userId, { before, after, now })).pets[0]!
  })
}
