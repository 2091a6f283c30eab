import * as z from 'zod'
import { RARITIES } from '../catalogue/item'
import {
  EDIT_REFUSALS,
  GOAL_VARIANTS,
  MAX_EDITS_PER_SYNC,
  MAX_NICKNAME_LENGTH,
  MAX_PETS_AT_ONCE,
  MAX_STAGE_TASKS,
  PEN_MODES,
  PETS_TO_COMBINE,
  STAGES,
  type Goal,
  type Pet,
  type PetEdit,
  type QueuedEdit,
} from '../growth'
import { FORMS } from '../values/forms'
import { itemIdSchema, textSchema, timeSchema } from './common'

/** The database hands ids back in lower case. */
const idSchema = z.uuid().toLowerCase()

const penSchema = z.object({ stage: z.enum(STAGES), at: timeSchema, mode: z.enum(PEN_MODES).optional() })

export const nicknameSchema = textSchema(0, MAX_NICKNAME_LENGTH)

const remindAtSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((time) => time >= '2000' && time < '3000', 'Choose a time nearer to today.')
  .transform((time) => new Date(time).toISOString())

const areDistinct = (values: unknown[]): boolean => new Set(values).size === values.length

const repeatSchema = z.object({
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).refine(areDistinct, 'Name each day once.'),
})

const fieldsSchema = z.object({
  itemId: itemIdSchema,
  form: z.enum(FORMS),
  nickname: nicknameSchema.nullable().transform((nickname) => nickname || null),
  stage: z.enum(STAGES),
  tasks: z.int().min(0).max(MAX_STAGE_TASKS),
  isSpare: z.boolean().optional(),
  remindAt: remindAtSchema.nullable(),
  repeat: repeatSchema.nullable().optional(),
  pen: penSchema.extend({ at: remindAtSchema }).nullable().optional(),
})

const newPetsSchema = z
  .array(fieldsSchema.extend({ id: idSchema }))
  .min(1)
  .max(MAX_PETS_AT_ONCE)
  .refine((pets) => areDistinct(pets.map(({ id }) => id)), 'Give each pet its own id.')

/** A `nickname` or `remindAt` that is left out is cleared. Other fields that are left out are kept. */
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
  number: z.int(),
  isSpare: z.boolean(),
  remindAt: timeSchema.nullable(),
  repeat: repeatSchema.nullable(),
  pen: penSchema.nullable(),
}) satisfies z.ZodType<Pet>

const goalKeySchema = z.object({ itemId: itemIdSchema, variant: z.enum(GOAL_VARIANTS) })
const goalFieldsSchema = z.object({
  finishOn: z.iso.date().nullable(),
  repeat: repeatSchema.nullable(),
  madeId: z.uuid().nullable(),
})

const goalSchema = z.object({
  ...goalKeySchema.shape,
  ...goalFieldsSchema.shape,
  dayStart: z.object({ day: z.string(), tasks: z.int() }).nullable(),
}) satisfies z.ZodType<Goal>

const [petChange, goalChange] = [fieldsSchema.partial(), goalFieldsSchema.partial()]

const editSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('add'), pets: newPetsSchema }),
  z.object({ type: z.literal('change'), petId: idSchema, fields: petChange, was: petChange.optional() }),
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
  z.object({ type: z.literal('goal'), goal: goalKeySchema, fields: goalChange, was: goalChange.optional() }),
  z.object({ type: z.literal('dropGoal'), goal: goalKeySchema }),
]) satisfies z.ZodType<PetEdit>

const STAGE_TASKS_HELP = `Use a whole number from 1 to ${MAX_STAGE_TASKS}.`
export const stageTasksSchema = z.int(STAGE_TASKS_HELP).min(1, STAGE_TASKS_HELP).max(MAX_STAGE_TASKS, STAGE_TASKS_HELP)

export const growthTableSchema = z.record(z.enum(RARITIES), z.array(stageTasksSchema).length(STAGES.length - 1))

/** Only the rarities that are named change. */
export const growthChangeSchema = z.partialRecord(z.enum(RARITIES), growthTableSchema.valueType)

export const penRatesSchema = z.record(z.enum(PEN_MODES), stageTasksSchema)

const queuedEditSchema = z.object({
  id: idSchema,
  edit: editSchema,
  series: z.object({ id: idSchema, number: z.int().min(1) }).optional(),
  undoes: idSchema.optional(),
  day: z.iso.date().optional(),
  table: growthTableSchema.optional(),
}) satisfies z.ZodType<QueuedEdit>

/** The revision that the caller holds, if any. */
export const petsQuerySchema = z.object({ revision: z.uuid().optional() })

export const petEditsSchema = petsQuerySchema.extend({ edits: z.array(queuedEditSchema).min(1).max(MAX_EDITS_PER_SYNC) })

export const petsReplySchema = z.object({
  revision: z.uuid(),
  /** False when the caller's revision was current. `pets` then holds only those that this call added or changed. */
  isWhole: z.boolean(),
  pets: z.array(petSchema),
  goals: z.array(goalSchema),
  removedIds: z.array(z.string()),
  taskDays: z.record(z.string(), z.int()),
  refused: z.array(z.object({ id: z.string(), reason: z.enum(EDIT_REFUSALS) })),
})
export type PetsReply = z.infer<typeof petsReplySchema>
