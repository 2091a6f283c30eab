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

const flag = z.stringbool().default(false)
/** Strict, because a mistyped `dryRun` must not import. */
export const importQuerySchema = z.strictObject({ external: flag, replace: flag, dryRun: flag, confirmBigChanges: flag })
export type ImportOptions = Partial<z.infer<typeof importQuerySchema>>

const valueChangeSchema = z.object({
  name: z.string(),
  form: z.enum(FORMS),
  isPet: z.boolean(),
  from: z.number().nullable(),
  to: z.number().nullable(),
})
export type ValueChange = z.infer<typeof valueChangeSchema>

/** How many there are, and the first of them. */
const namesSchema = z.object({ count: z.number(), names: z.array(z.string()) })
export type SomeNames = z.infer<typeof namesSchema>

export const importSummarySchema = z.object({
  rows: z.number(),
  changesAnything: z.boolean(),
  added: namesSchema,
  /** Items whose category or rarity changed. */
  reclassified: namesSchema,
  unplaced: namesSchema,
  ignoredColumns: namesSchema,
  valuesChanged: z.number(),
  valuesUnlisted: z.number(),
  /** Values that stay because they are newer than the sheet's rows. */
  newerValuesKept: z.number(),
  historyPoints: z.number(),
  estimatesReplaced: z.number(),
  estimatesLeft: z.number(),
  bigChanges: z.number(),
  /** The largest changes. */
  changes: z.array(valueChangeSchema),
})
export type ImportSummary = z.infer<typeof importSummarySchema>
