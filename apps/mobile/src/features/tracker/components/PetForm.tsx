import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_NICKNAME_LENGTH, variantOf } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import { petFormSchema, type PetFormValues } from '@/features/tracker/petFormValues'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import AgeChoices from './AgeChoices'
import CountField from './CountField'
import ReminderField from './ReminderField'
import ReminderNotice from './ReminderNotice'
import SpeciesField from './SpeciesField'
import TrackerNotices from './TrackerNotices'

interface PetFormProps {
  initial: PetFormValues
  /** Returns whether it was saved. */
  onSave: (values: PetFormValues) => boolean
  onSaved: () => void
}

export default function PetForm({ initial, onSave, onSaved }: PetFormProps): ReactElement {
  const { t } = useTranslation()
  const [isSaved, setIsSaved] = useState(false)
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: initial,
    resolver: zodResolver(petFormSchema),
  })
  const [itemId, form, stage, count, reminder] = useWatch({ control, name: ['itemId', 'form', 'stage', 'count', 'reminder'] })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const isNew = !initial.itemId
  const asInput = { shouldDirty: true, shouldValidate: formState.isSubmitted }

  const submit = handleSubmit((values) => {
    if (!onSave(values)) return
    // The screen takes a moment to leave, in which a second tap would add the pets again.
    setIsSaved(true)
    allowLeaving()
    onSaved()
  })

  return (
    <Screen
      title={t(isNew ? 'tracker.add' : 'tracker.form.editTitle')}
      footer={
        <Button
          label={isNew ? t('tracker.form.submit', { count }) : t('common.save')}
          disabled={isSaved || formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <TrackerNotices />
      <SpeciesField
        itemId={itemId}
        form={form}
        error={formState.errors.itemId?.message}
        onChange={(pickedId, pickedForm) => {
          setValue('itemId', pickedId, asInput)
          setValue('form', pickedForm, asInput)
        }}
      />
      {isNew && <CountField value={count} onChange={(value) => setValue('count', value, asInput)} />}
      <FormField
        control={control}
        name="nickname"
        label={t('tracker.form.nickname')}
        limit={MAX_NICKNAME_LENGTH}
        autoCorrect={false}
      />
      {isNew && variantOf({ form }) !== 'mega' && (
        <Section title={t('tracker.age')}>
          <AgeChoices form={form} value={stage} onChange={(value) => setValue('stage', value, asInput)} />
        </Section>
      )}
      {isNew && (
        <Section title={t('tracker.reminder.title')}>
          <ReminderField
            offersNone
            value={reminder}
            error={formState.errors.reminder?.message}
            onChange={(choice) => setValue('reminder', choice, asInput)}
          />
          {reminder !== null && <ReminderNotice isSetting />}
        </Section>
      )}
    </Screen>
  )
}
