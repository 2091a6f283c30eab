import { DAY_MS, isDismissal, KEPT_STEPS, MAX_EDITS_PER_SYNC, MINUTE_MS } from '@pet-trade/core'
import {
  growthChangeSchema,
  growthTableSchema,
  penRatesSchema,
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
import { petEditReceipts, petEditSeries, pets, petSteps } from '#server/db/schema/pets'
import { requireAccess, viewerOf } from '#server/http/access'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { changeGrowthTable, changePenRates, readGrowthTable, readPenRates } from './growthTable'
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
    for (const table of [petEditReceipts, petEditSeries, petSteps]) await db.delete(table).where(lte(table.at, cutoff))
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

  api.get(
    '/pets',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'One’s pets and goals, also after Pro ends', querystring: petsQuerySchema, response },
    },
    (request) => listPets(context.db, viewerOf(request).id, request.query.revision)
  )

  api.put(
    '/pets',
    {
      config: { access: 'pro', whileSuspended: true },
      schema: {
        summary: 'Add or replace one pet',
        description: 'A new `remindAt` must be ahead.',
        body: putPetSchema,
        response: { 200: petSchema },
      },
    },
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
    {
      config: { access: 'signedIn', whileSuspended: true },
      bodyLimit: MAX_SYNC_BYTES,
      schema: {
        summary: `Apply up to ${MAX_EDITS_PER_SYNC} edits to pets and goals, in order and once each`,
        description:
          'Needs Pro, unless the edits only end reminders. An edit is remembered for a year: by its id, or by its place in a `series`. ' +
          `\`undoes\` names one to take back, among the player’s last ${KEPT_STEPS} changes to a pet.`,
        body: petEditsSchema,
        response,
      },
    },
    async (request) => {
      const { id } = viewerOf(request)
      if (!request.body.edits.every(isDismissal)) requireAccess(request.viewer, 'pro')
      await limitRate(context, SYNCS, id)
      const reply = await syncEdits(context, id, request.body.edits, request.body.revision)
      context.live.refresh([id], 'pets')
      return reply
    }
  )
}

const growthRoutes = (api: Api, context: Context): void => {
  const response = { 200: growthTableSchema }

  api.get(
    '/growth-table',
    { config: { access: 'anonymous' }, schema: { summary: 'The tasks in each stage, by rarity', response } },
    () => readGrowthTable(context.db)
  )

  api.put(
    '/growth-table',
    { config: { access: 'moderator' }, schema: { summary: 'Change the rarities given', body: growthChangeSchema, response } },
    async (request) => {
      const table = await changeGrowthTable(context, viewerOf(request).id, request.body)
      context.live.refresh('everyone', 'catalogue')
      return table
    }
  )
}

const penRoutes = (api: Api, context: Context): void => {
  const response = { 200: penRatesSchema }

  api.get('/pen-rates', { config: { access: 'anonymous' }, schema: { summary: 'The Pet Pen’s tasks an hour', response } }, () =>
    readPenRates(context.db)
  )

  api.put(
    '/pen-rates',
    { config: { access: 'moderator' }, schema: { summary: 'Change the Pet Pen’s rates', body: penRatesSchema, response } },
    async (request) => {
      await changePenRates(context, viewerOf(request).id, request.body)
      context.live.refresh('everyone', 'catalogue')
      return request.body
    }
  )
}

export const trackerFeature: Feature = {
  jobs: [forgetOldEdits],
  routes: (api, context) => {
    petRoutes(api, context)
    growthRoutes(api, context)
    penRoutes(api, context)
  },
}
