import { FORMS, STAGES, type Pet, type PetFields } from '@pet-trade/core'
import { nicknameSchema } from '@pet-trade/core/api/pets'
import { randomUUID } from 'expo-crypto'
import * as z from 'zod'
import { i18n } from '@/lib/i18n'
import { problemWith, remindAtOf, type ReminderChoice } from './reminderChoice'

/** A reminder that is left as it was may have passed. */
export const petFormSchema = (keptReminder: ReminderChoice) =>
  z.object({
    itemId: z.string().min(1, i18n.t('tracker.form.chooseFirst')),
    form: z.enum(FORMS),
    nickname: nicknameSchema,
    stage: z.enum(STAGES),
    count: z.int(),
    reminder: z.custom<ReminderChoice>().superRefine((choice, context) => {
      const message = choice === keptReminder ? undefined : problemWith(choice)
      if (message) context.addIssue({ code: 'custom', message })
    }),
  })
export type PetFormValues = z.infer<ReturnType<typeof petFormSchema>>

export const formValuesOf = (pet?: Pet): PetFormValues => ({
  itemId: pet?.itemId ?? '',
  form: pet?.form ?? 'NP',
  nickname: pet?.nickname ?? '',
  stage: pet?.stage ?? 'newborn',
  count: 1,
  reminder: pet?.remindAt ? Date.parse(pet.remindAt) : null,
})

const fieldsOf = ({ itemId, form, nickname, stage, reminder }: PetFormValues): Omit<Pet, 'id' | 'tasks'> => ({
  itemId,
  form,
  stage,
  nickname: nickname || null,
  remindAt: remindAtOf(reminder),
})

/** Pets that are added together ring once: the one that is listed first carries the reminder. */
export const newPets = (values: PetFormValues): Pet[] =>
  Array.from({ length: values.count }, (_, index) => ({
    ...fieldsOf(index === values.count - 1 ? values : { ...values, reminder: null }),
    id: randomUUID(),
    tasks: 0,
  }))

/** Only what the player changed, so that the rest keeps whatever another device did meanwhile. */
export const changedFields = (before: PetFormValues, after: PetFormValues): PetFields => {
  const old: Record<string, unknown> = fieldsOf(before)
  return Object.fromEntries(Object.entries(fieldsOf(after)).filter(([name, value]) => value !== old[name]))
}
