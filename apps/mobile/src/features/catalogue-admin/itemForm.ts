import { formatValue, FORMS, formsOf, isBigChange, ITEM_DETAILS, parseValue, type Form, type FormValues } from '@pet-trade/core'
import { itemDetailsSchema, type EditableItem, type ItemEdit } from '@pet-trade/core/api/catalogueAdmin'
import * as z from 'zod'

export const VALUE_SETS = ['values', 'externalValues'] as const
export type EditedSet = (typeof VALUE_SETS)[number]

/** Many phones' number pads have a comma and no point. 1,250 is left to mean thousands. */
const DECIMAL_COMMA = /^(?![1-9]\d{0,2},\d{3}$)(\d*),(\d+)$/

const pointsSchema = z.string().transform((text, context) => {
  try {
    return text.trim() ? parseValue(text.trim().replace(DECIMAL_COMMA, '$1.$2')) : null
  } catch (error) {
    context.addIssue({ code: 'custom', message: (error as Error).message })
    return z.NEVER
  }
})
const setSchema = z.record(z.enum(FORMS), pointsSchema)

export const itemFormSchema = itemDetailsSchema.extend({
  values: setSchema,
  externalValues: setSchema,
  confirmsEstimates: z.boolean(),
  /** A newly chosen picture, null to remove the present one, or absent to leave it. */
  pictureUri: z.string().nullish(),
})
export type ItemFields = z.input<typeof itemFormSchema>
export type CheckedFields = z.output<typeof itemFormSchema>

const textsOf = (values: FormValues = {}): Record<Form, string> =>
  Object.fromEntries(FORMS.map((form) => [form, values[form] === undefined ? '' : formatValue(values[form])])) as Record<
    Form,
    string
  >

export const fieldsOf = (item?: EditableItem): ItemFields => ({
  name: item?.name ?? '',
  category: item?.category ?? 'pet',
  kind: item?.kind ?? null,
  rarity: item?.rarity ?? null,
  demand: item?.demand ?? null,
  isRetired: item?.isRetired ?? false,
  values: textsOf(item?.values),
  externalValues: textsOf(item?.externalValues),
  confirmsEstimates: false,
  pictureUri: undefined,
})

export interface FieldChange {
  set: EditedSet
  form: Form
  from: number | null
  to: number | null
}

/** The values to send: those that differ, and estimates that are confirmed. A form that the category lacks is taken away. */
const changesOf = (fields: CheckedFields, item?: EditableItem): FieldChange[] =>
  VALUE_SETS.flatMap((set) =>
    FORMS.flatMap((form) => {
      const [from, to] = [item?.[set][form] ?? null, formsOf(fields).includes(form) ? fields[set][form] : null]
      const isConfirmed = set === 'values' && fields.confirmsEstimates && item?.estimatedForms.includes(form)
      return from !== to || isConfirmed ? [{ set, form, from, to }] : []
    })
  )

/** Only what the moderator changed, so that it cannot undo what another has saved meanwhile. */
export const editOf = (fields: CheckedFields, item?: EditableItem): { edit: ItemEdit; bigChanges: FieldChange[] } => {
  const changes = changesOf(fields, item)
  const details = ITEM_DETAILS.filter((key) => fields[key] !== item?.[key])
  const valuesIn = (set: EditedSet): ItemEdit['values'] =>
    Object.fromEntries(changes.filter((change) => change.set === set).map(({ form, to }) => [form, to]))
  return {
    edit: {
      ...Object.fromEntries(details.map((key) => [key, fields[key]])),
      values: valuesIn('values'),
      externalValues: valuesIn('externalValues'),
    },
    bigChanges: changes.filter(({ from, to }) => isBigChange(from, to)),
  }
}
