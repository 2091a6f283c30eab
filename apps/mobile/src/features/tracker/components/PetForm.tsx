import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_NICKNAME_LENGTH, STAGES, variantOf } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import ChipGroup from '@/components/ChipGroup'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { petFormSchema, type PetFormValues } from '@/features/tracker/petFormValues'
import { stageName } from '@/features/tracker/petText'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import CountField from './CountField'
import LapsedNotice from './LapsedNotice'
import ReminderField from './ReminderField'
import ReminderNotice from './ReminderNotice'
import SpeciesField from './SpeciesField'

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
    resolver: zodResolver(petFormSchema(initial.reminder)),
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
      <LapsedNotice />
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
      {variantOf({ form }) !== 'mega' && (
        <View>
          <Text variant="label">{t('tracker.form.stage')}</Text>
          <ChipGroup
            label={t('tracker.form.stage')}
            options={STAGES}
            value={stage}
            labelOf={(option) => stageName({ form }, option)}
            onChange={(value) => setValue('stage', value, asInput)}
          />
        </View>
      )}
      <View>
        <Text variant="label">{t('tracker.reminder.title')}</Text>
        <ReminderField
          offersNone
          value={reminder}
          error={formState.errors.reminder?.message}
          onChange={(choice) => setValue('reminder', choice, asInput)}
        />
      </View>
      {reminder !== null && <ReminderNotice hasReminders={false} isSetting />}
    </Screen>
  )
}
