import * as z from 'zod'
import { RARITIES } from '../catalogue/item'
import {
  EDIT_REFUSALS,
  MAX_EDITS_PER_SYNC,
  MAX_NICKNAME_LENGTH,
  MAX_PETS_AT_ONCE,
  MAX_STAGE_TASKS,
  PETS_TO_COMBINE,
  STAGES,
  type Pet,
  type PetEdit,
} from '../growth'
import { FORMS } from '../values/forms'
import { itemIdSchema, textSchema, timeSchema } from './common'

/** The database hands ids back in lower case. */
const idSchema = z.uuid().toLowerCase()

export const nicknameSchema = textSchema(0, MAX_NICKNAME_LENGTH)

const remindAtSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((time) => time >= '2000' && time < '3000', 'Choose a time nearer to today.')
  .transform((time) => new Date(time).toISOString())

const fieldsSchema = z.object({
  itemId: itemIdSchema,
  form: z.enum(FORMS),
  nickname: nicknameSchema.nullable().transform((nickname) => nickname || null),
  stage: z.enum(STAGES),
  tasks: z.int().min(0).max(MAX_STAGE_TASKS),
  remindAt: remindAtSchema.nullable(),
})

const newPetsSchema = z
  .array(fieldsSchema.extend({ id: idSchema }))
  .min(1)
  .max(MAX_PETS_AT_ONCE)

/** A nickname or reminder that is left out is cleared. The form and tasks that are left out are kept. */
export const putPetSchema = fieldsSchema
  .partial({ form: true, nickname: true, tasks: true, remindAt: true })
  .extend({ id: idSchema })
export type PutPet = z.infer<typeof putPetSchema>

export const petSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  form: z.enum(FORMS),
  nickname: z.string().nullable(),
  stage: z.enum(STAGES),
  tasks: z.int(),
  remindAt: timeSchema.nullable(),
}) satisfies z.ZodType<Pet>

const editSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('add'), pets: newPetsSchema }),
  z.object({ type: z.literal('change'), petId: idSchema, fields: fieldsSchema.partial() }),
  z.object({
    type: z.literal('log'),
    petId: idSchema,
    tasks: z.int().min(-MAX_STAGE_TASKS).max(MAX_STAGE_TASKS),
    day: z.iso.date().optional(),
  }),
  z.object({ type: z.literal('reach'), petId: idSchema, stage: z.enum(STAGES) }),
  z.object({ type: z.literal('remove'), petId: idSchema }),
  z.object({ type: z.literal('restore'), pets: newPetsSchema, insteadOf: idSchema.optional() }),
  z.object({ type: z.literal('combine'), petIds: z.array(idSchema).length(PETS_TO_COMBINE), resultId: idSchema }),
]) satisfies z.ZodType<PetEdit>

const queuedEditSchema = z.object({ id: idSchema, edit: editSchema })
export interface QueuedEdit {
  /** Made by the app. An edit with an id that the server has seen is not applied again. */
  id: string
  edit: PetEdit
}

/** The revision that the caller holds, if any. */
export const petsQuerySchema = z.object({ revision: z.uuid().optional() })

export const petEditsSchema = petsQuerySchema.extend({ edits: z.array(queuedEditSchema).min(1).max(MAX_EDITS_PER_SYNC) })

export const petsReplySchema = z.object({
  revision: z.uuid(),
  /** False when the caller's revision was current. `pets` then holds only those that this call added or changed. */
  isWhole: z.boolean(),
  pets: z.array(petSchema),
  removedIds: z.array(z.string()),
  taskDays: z.record(z.string(), z.int()),
  refused: z.array(z.object({ id: z.string(), reason: z.enum(EDIT_REFUSALS) })),
})
export type PetsReply = z.infer<typeof petsReplySchema>

const STAGE_TASKS_HELP = `Use a whole number from 1 to ${MAX_STAGE_TASKS}.`
export const stageTasksSchema = z.int(STAGE_TASKS_HELP).min(1, STAGE_TASKS_HELP).max(MAX_STAGE_TASKS, STAGE_TASKS_HELP)

export const growthTableSchema = z.record(z.enum(RARITIES), z.array(stageTasksSchema).length(STAGES.length - 1))

/** Only the rarities that are named change. */
export const growthChangeSchema = z.partialRecord(z.enum(RARITIES), growthTableSchema.valueType)
