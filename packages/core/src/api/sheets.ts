import * as z from 'zod'
import { FORMS } from '../values/forms'

const flag = z.stringbool().default(false)

/** `potions=FR,scale=ours`: the id of each question, and the value of the choice made. */
export const answersSchema = z
  .string()
  .regex(/^([^=,]+=[^=,]+(,|$))*$/, 'Write each answer as QUESTION=CHOICE, with commas between them.')
  .transform((text): Record<string, string> =>
    Object.fromEntries(
      text
        .split(',')
        .filter(Boolean)
        .map((pair) => pair.split('=').map((word) => word.trim().toLowerCase()))
    )
  )

/** Strict, because a mistyped `dryRun` must not import. */
export const importQuerySchema = z.strictObject({
  external: flag,
  replace: flag,
  dryRun: flag,
  confirmBigChanges: flag,
  answers: answersSchema.optional(),
})
export type ImportOptions = Partial<z.infer<typeof importQuerySchema>>

/** Something that a sheet leaves open. */
const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().nullable(),
})
export type SheetQuestion = z.infer<typeof questionSchema>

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
  /** While one has no answer, the rest of the summary is a guess. */
  questions: z.array(questionSchema),
  rows: z.number(),
  /** Rows and cells that were left out, each with its cause. */
  setAside: namesSchema,
  changesAnything: z.boolean(),
  added: namesSchema,
  /** Items whose category, rarity or demand changed. */
  reclassified: namesSchema,
  unplaced: namesSchema,
  ignoredColumns: namesSchema,
  valuesChanged: z.number(),
  valuesUnlisted: z.number(),
  /** Values that were moved to the sheet's scale. `changes` are measured after that. */
  valuesRescaled: z.number(),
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

export const exportQuerySchema = z.strictObject({ external: flag })

export const undoSchema = z.object({ number: z.int32() })

/** Null when there is nothing to undo. */
export const lastImportSchema = z.object({
  lastImport: undoSchema.extend({ importedAt: z.iso.datetime(), detail: z.string() }).nullable(),
})
export type LastImport = NonNullable<z.infer<typeof lastImportSchema>['lastImport']>
