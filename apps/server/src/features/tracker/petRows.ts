import { randomUUID } from 'node:crypto'
import type { KeptPet, Ledger, Pet, Tracked } from '@pet-trade/core'
import { and, eq, inArray, isNull, sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { pets, petTrackers } from '#server/db/schema/pets'
import { Refusal } from '#server/http/errors'

type PetRow = typeof pets.$inferSelect

interface Head extends Omit<Tracked, 'pets'> {
  revision: string
}

/** The head of a player who has never had a pet. */
const FIRST_HEAD: Head = { revision: '00000000-0000-0000-0000-000000000000', goals: [], taskDays: {} }
const HEAD = { revision: petTrackers.revision, goals: petTrackers.goals, taskDays: petTrackers.taskDays }

export const petOf = ({ seq, userId, deletedAt, fate, remindAt, ...fields }: PetRow): KeptPet => ({
  ...fields,
  remindAt: remindAt?.toISOString() ?? null,
  ...(deletedAt && { fate: fate ?? {} }),
})

export const readHead = async (db: Db, userId: string): Promise<Head> =>
  (await db.select(HEAD).from(petTrackers).where(eq(petTrackers.userId, userId)))[0] ?? FIRST_HEAD

/** Makes every other change to this player's pets wait for the transaction. */
export const lockHead = async (tx: Db, userId: string): Promise<Head> => {
  const [head] = await tx
    .insert(petTrackers)
    .values({ userId, ...FIRST_HEAD })
    .onConflictDoUpdate({ target: petTrackers.userId, set: { userId } })
    .returning(HEAD)
  return head!
}

export const readPets = async (db: Db, userId: string): Promise<Pet[]> => {
  const rows = await db
    .select()
    .from(pets)
    .where(and(eq(pets.userId, userId), isNull(pets.deletedAt)))
    .orderBy(pets.seq)
  return rows.map(petOf)
}

/** The rows with these ids, deleted or not and whoever owns them. */
export const findRows = async (db: Db, ids: string[]): Promise<Map<string, PetRow>> =>
  new Map((ids.length > 0 ? await db.select().from(pets).where(inArray(pets.id, ids)) : []).map((row) => [row.id, row]))

const upsert = async (tx: Db, userId: string, written: KeptPet[], now: Date): Promise<void> => {
  if (written.length === 0) return
  const saved = await tx
    .insert(pets)
    .values(
      written.map((pet) => ({
        ...pet,
        userId,
        remindAt: pet.remindAt ? new Date(pet.remindAt) : null,
        deletedAt: pet.fate ? now : null,
      }))
    )
    .onConflictDoUpdate({
      target: pets.id,
      set: {
        itemId: sql`excluded.item_id`,
        form: sql`excluded.form`,
        nickname: sql`excluded.nickname`,
        stage: sql`excluded.stage`,
        tasks: sql`excluded.tasks`,
        remindAt: sql`excluded.remind_at`,
        number: sql`excluded.number`,
        isSpare: sql`excluded.is_spare`,
        repeat: sql`excluded.repeat`,
        pen: sql`excluded.pen`,
        deletedAt: sql`excluded.deleted_at`,
        fate: sql`excluded.fate`,
      },
      // Two players can send one new id at the same moment, and neither sees the other's row beforehand.
      setWhere: eq(pets.userId, userId),
    })
    .returning({ id: pets.id })
  if (saved.length < written.length) throw new Refusal(409, 'taken', 'id: That id belongs to another pet.')
}

/** Stores what has changed under a new revision, and returns that. */
export const saveTracked = async (
  tx: Db,
  userId: string,
  { before, after, now }: { before: Ledger; after: Ledger; now: Date }
): Promise<Head & { pets: Pet[]; removedIds: string[] }> => {
  const untouched = new Set([...before.pets, ...Object.values(before.gone)])
  const isTouched = (pet: Pet): boolean => !untouched.has(pet)
  const [changed, removed] = [after.pets.filter(isTouched), Object.values(after.gone).filter(isTouched)]
  await upsert(tx, userId, [...changed, ...removed], now)
  const head = { revision: randomUUID(), goals: after.goals, taskDays: after.taskDays }
  await tx.update(petTrackers).set(head).where(eq(petTrackers.userId, userId))
  return { ...head, pets: changed, removedIds: removed.map(({ id }) => id) }
}
