import { DAY_MS, MINUTE_MS } from '@pet-trade/core'
import {
  growthChangeSchema,
  growthTableSchema,
  petEditsSchema,
  petSchema,
  petsQuerySchema,
  petsReplySchema,
  putPetSchema,
  type PetsReply,
} from '@pet-trade/core/api/pets'
import { lte } from 'drizzle-orm'
import type { Api, Context, Feature, Job } from '#server/context'
import type { Db } from '#server/db/database'
import { petEditReceipts, pets } from '#server/db/schema/pets'
import { viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { changeGrowthTable, readGrowthTable } from './growthTable'
import { readHead, readPets } from './petRows'
import { putPet } from './putPet'
import { syncEdits } from './syncEdits'

const PUTS: Rate = { name: 'put-pet', max: 1200, windowMs: MINUTE_MS }
const SYNCS: Rate = { name: 'sync-pets', max: 240, windowMs: MINUTE_MS }
/** Room for a full batch of the largest edits. */
const MAX_SYNC_BYTES = 500_000
const MEMORY_MS = 365 * DAY_MS

const forgetOldEdits: Job = {
  name: 'forget-old-pet-edits',
  everyMs: DAY_MS,
  run: async ({ db, clock }) => {
    const cutoff = new Date(clock.now().getTime() - MEMORY_MS)
    await db.delete(petEditReceipts).where(lte(petEditReceipts.at, cutoff))
    await db.delete(pets).where(lte(pets.deletedAt, cutoff))
  },
}

/** The head is read first: pets newer than their revision are only fetched again, where older ones would stay stale. */
const listPets = async (db: Db, userId: string, held: string | undefined): Promise<PetsReply> => {
  const head = await readHead(db, userId)
  const isWhole = head.revision !== held
  return { ...head, isWhole, pets: isWhole ? await readPets(db, userId) : [], removedIds: [], refused: [] }
}

const petRoutes = (api: Api, context: Context): void => {
  const response = { 200: petsReplySchema }

  // Pets stay readable after Pro ends.
  api.get('/pets', { config: { access: 'signedIn' }, schema: { querystring: petsQuerySchema, response } }, (request) =>
    listPets(context.db, viewerOf(request).id, request.query.revision)
  )

  api.put(
    '/pets',
    { config: { access: 'pro', whileSuspended: true }, schema: { body: putPetSchema, response: { 200: petSchema } } },
    async (request) => {
      const { id } = viewerOf(request)
      await limitRate(context, PUTS, id)
      const pet = await putPet(context, id, request.body)
      context.live.refresh([id], 'pets')
      return pet
    }
  )

  api.post(
    '/pets/edits',
    { config: { access: 'pro', whileSuspended: true }, bodyLimit: MAX_SYNC_BYTES, schema: { body: petEditsSchema, response } },
    async (request) => {
      const { id } = viewerOf(request)
      await limitRate(context, SYNCS, id)
      const reply = await syncEdits(context, id, request.body.edits, request.body.revision)
      context.live.refresh([id], 'pets')
      return reply
    }
  )
}

const growthRoutes = (api: Api, context: Context): void => {
  const response = { 200: growthTableSchema }

  api.get('/growth-table', { config: { access: 'anonymous' }, schema: { response } }, () => readGrowthTable(context.db))

  api.put(
    '/growth-table',
    { config: { access: 'moderator' }, schema: { body: growthChangeSchema, response } },
    async (request) => {
      const table = await changeGrowthTable(context, viewerOf(request).id, request.body)
      context.live.refresh('everyone', 'catalogue')
      return table
    }
  )
}

export const trackerFeature: Feature = {
  jobs: [forgetOldEdits],
  routes: (api, context) => {
    petRoutes(api, context)
    growthRoutes(api, context)
  },
}
