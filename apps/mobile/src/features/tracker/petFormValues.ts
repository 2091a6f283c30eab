import { FORMS, MAX_NICKNAME_LENGTH, STAGES, type NewPet, type Pet, type PetFields } from '@pet-trade/core'
import { nicknameSchema } from '@pet-trade/core/api/pets'
import { randomUUID } from 'expo-crypto'
import * as z from 'zod'
import { i18n } from '@/lib/i18n'
import { problemWith, reminderFields, type ReminderChoice } from './reminderChoice'

export const petFormSchema = z.object({
  itemId: z.string().min(1, i18n.t('tracker.form.chooseFirst')),
  form: z.enum(FORMS),
  nickname: nicknameSchema,
  stage: z.enum(STAGES),
  count: z.int(),
  reminder: z.custom<ReminderChoice>().superRefine((choice, context) => {
    const message = problemWith(choice)
    if (message) context.addIssue({ code: 'custom', message })
  }),
})
export type PetFormValues = z.infer<typeof petFormSchema>

export const formValuesOf = (pet?: Pet): PetFormValues => ({
  itemId: pet?.itemId ?? '',
  form: pet?.form ?? 'NP',
  nickname: pet?.nickname ?? '',
  stage: pet?.stage ?? 'newborn',
  count: 1,
  reminder: null,
})

const fieldsOf = ({ itemId, form, nickname }: PetFormValues): Omit<NewPet, 'id'> => ({ itemId, form, nickname: nickname || null })

/** Each pet of a batch carries the reminder, which rings once for them all. A shared nickname gets numbers, where they fit. */
export const newPets = (values: PetFormValues): NewPet[] => {
  const shared = { ...fieldsOf(values), ...reminderFields(values.reminder), stage: values.stage, tasks: 0 }
  return Array.from({ length: values.count }, (_, index) => {
    const numbered = `${values.nickname} #${index + 1}`
    const isNumbered = values.nickname && index > 0 && numbered.length <= MAX_NICKNAME_LENGTH
    return { ...shared, id: randomUUID(), ...(isNumbered && { nickname: numbered }) }
  })
}

/** Only what the player changed, so that the rest keeps whatever another device did meanwhile. */
export const changedFields = (before: PetFormValues, after: PetFormValues): PetFields => {
  const old: Record<string, unknown> = fieldsOf(before)
  return Object.fromEntries(Object.entries(fieldsOf(after)).filter(([name, value]) => value !== old[name]))
}
