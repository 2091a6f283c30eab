import { zodResolver } from '@hookform/resolvers/zod'
import { CATEGORIES, FORMS, formsOf, RARITIES } from '@pet-trade/core'
import type { EditableItem } from '@pet-trade/core/api/catalogueAdmin'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import ChipGroup from '@/components/ChipGroup'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import SwitchRow from '@/components/SwitchRow'
import { fieldsOf, itemFormSchema, VALUE_SETS } from '@/features/catalogue-admin/itemForm'
import { useSaveItem } from '@/features/catalogue-admin/useSaveItem'
import { ItemPicker } from '@/features/picker'
import { messageOf } from '@/lib/api/errors'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { goBack, replaceWith } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import PictureField from './PictureField'
import ValueFields from './ValueFields'

const RARITY_CHOICES = [...RARITIES, 'none'] as const
const BY_USER = { shouldDirty: true }

/** Edits an item or, without one, adds it. */
export default function ItemEditor({ item }: { item?: EditableItem }): ReactElement {
  const { t } = useTranslation()
  const [isPicking, setIsPicking] = useState(false)
  const [defaultValues] = useState(() => fieldsOf(item))
  const { control, handleSubmit, setValue, resetField, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues,
  })
  const [name, category, rarity, pictureUri, confirmsEstimates] = useWatch({
    control,
    name: ['name', 'category', 'rarity', 'pictureUri', 'confirmsEstimates'],
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const save = useSaveItem(item)
  const forms = formsOf({ category })

  const finish = (saved: EditableItem | null): void => {
    if (!saved) return
    toast.success(t('catalogueAdmin.saved', { name: saved.name }))
    allowLeaving()
    goBack()
  }

  const submit = (): Promise<void> => {
    // An error in a field that is no longer shown could be neither seen nor mended.
    for (const form of FORMS.slice(forms.length)) for (const set of VALUE_SETS) resetField(`${set}.${form}`)
    return handleSubmit((fields) => save.mutate(fields, { onSuccess: finish }))()
  }

  const footer = (
    <>
      {save.error && <Notice tone="lose" icon="alert-circle-outline" message={messageOf(save.error)} />}
      <Button label={t('common.save')} isBusy={save.isPending} onPress={submit} />
    </>
  )

  return (
    <Screen title={t(item ? 'catalogueAdmin.editTitle' : 'catalogueAdmin.addTitle')} footer={footer}>
      <OfflineNotice message={t('catalogueAdmin.offline')} />
      {!item && (
        <Button variant="secondary" icon="search" label={t('catalogueAdmin.chooseItem')} onPress={() => setIsPicking(true)} />
      )}
      <PictureField
        item={{ name, category, rarity, imageUrl: item?.imageUrl ?? null }}
        uri={pictureUri}
        onChange={(uri) => setValue('pictureUri', uri, BY_USER)}
      />
      <FormField control={control} name="name" label={t('catalogueAdmin.name')} autoCapitalize="words" autoCorrect={false} />
      <Section title={t('item.category')}>
        <ChipGroup
          label={t('item.category')}
          options={CATEGORIES}
          value={category}
          labelOf={(option) => t(`item.categories.${option}`)}
          onChange={(option) => setValue('category', option, BY_USER)}
        />
      </Section>
      <Section title={t('item.rarity')}>
        <ChipGroup
          label={t('item.rarity')}
          options={RARITY_CHOICES}
          value={rarity ?? 'none'}
          labelOf={(option) => (option === 'none' ? t('catalogueAdmin.noRarity') : t(`item.rarities.${option}`))}
          onChange={(option) => setValue('rarity', option === 'none' ? null : option, BY_USER)}
        />
      </Section>
      <ValueFields control={control} set="values" forms={forms} estimatedForms={item?.estimatedForms} />
      {item?.estimatedForms.length ? (
        <SwitchRow
          label={t('catalogueAdmin.confirmEstimates')}
          hint={t('catalogueAdmin.confirmEstimatesHint')}
          isOn={confirmsEstimates}
          onChange={(isOn) => setValue('confirmsEstimates', isOn, BY_USER)}
        />
      ) : null}
      <ValueFields control={control} set="externalValues" forms={forms} />
      {isPicking && (
        <ItemPicker
          title={t('catalogueAdmin.chooseItem')}
          withForm={false}
          onClose={() => setIsPicking(false)}
          onPick={({ id }) => {
            setIsPicking(false)
            replaceWith('EditItem', { itemId: id })
          }}
        />
      )}
    </Screen>
  )
}
