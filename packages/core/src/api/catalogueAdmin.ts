import * as z from 'zod'
import { MAX_ITEM_NAME_LENGTH } from '../catalogue/editing'
import { CATEGORIES, DEMANDS, ITEM_KINDS, RARITIES } from '../catalogue/item'
import { nameKeyOf } from '../catalogue/names'
import { FORMS } from '../values/forms'
import { MAX_UNITS } from '../values/units'
import { itemIdSchema, textSchema } from './common'

export const itemParamsSchema = z.object({ id: itemIdSchema })

export const itemNameSchema = textSchema(1, MAX_ITEM_NAME_LENGTH)
  .overwrite((name) => name.normalize().replace(/\s+/g, ' '))
  .refine((name) => name === '' || nameKeyOf(name) !== '', 'Use at least one letter or digit.')

const unitsSchema = z.int().min(0).max(MAX_UNITS)
const formValuesSchema = z.partialRecord(z.enum(FORMS), unitsSchema)
/** A form that is left out stays as it is, and null makes it "Not listed". */
const valueEditsSchema = z.partialRecord(z.enum(FORMS), unitsSchema.nullable())

export const itemDetailsSchema = z.object({
  name: itemNameSchema,
  category: z.enum(CATEGORIES),
  /** Counts only within the category `other`. */
  kind: z.enum(ITEM_KINDS).nullable(),
  rarity: z.enum(RARITIES).nullable(),
  demand: z.enum(DEMANDS).nullable(),
  isRetired: z.boolean(),
})

export const editableItemSchema = itemDetailsSchema.extend({
  id: z.string(),
  imageUrl: z.string().nullable(),
  values: formValuesSchema,
  externalValues: formValuesSchema,
  estimatedForms: z.array(z.enum(FORMS)).readonly(),
})
export type EditableItem = z.infer<typeof editableItemSchema>

const valueFields = { values: valueEditsSchema.optional(), externalValues: valueEditsSchema.optional() }

export const newItemSchema = itemDetailsSchema.omit({ isRetired: true }).partial({ kind: true, demand: true }).extend(valueFields)
export type NewItem = z.infer<typeof newItemSchema>

/** Only what is sent changes, so two moderators can work on one item. */
export const itemEditSchema = itemDetailsSchema.partial().extend({ ...valueFields, confirmBigChanges: z.boolean().optional() })
export type ItemEdit = z.infer<typeof itemEditSchema>
