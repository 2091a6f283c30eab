import { zodResolver } from '@hookform/resolvers/zod'
import { CATEGORIES, DEMANDS, FORMS, formsOf, ITEM_KINDS, RARITIES } from '@pet-trade/core'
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
import ChoiceField from './ChoiceField'
import PictureField from './PictureField'
import RetiredItems from './RetiredItems'
import ValueFields from './ValueFields'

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
  const [name, category, kind, rarity, demand, isRetired, pictureUri, confirmsEstimates] = useWatch({
    control,
    name: ['name', 'category', 'kind', 'rarity', 'demand', 'isRetired', 'pictureUri', 'confirmsEstimates'],
  })
  const { isDirty, dirtyFields } = formState
  const allowLeaving = useDiscardGuard(isDirty)
  const save = useSaveItem(item)
  const forms = formsOf({ category })

  const finish = (saved: EditableItem | null): void => {
    if (!saved) return
    toast.success(t('catalogueAdmin.saved', { name: saved.name }))
    allowLeaving()
    goBack()
  }

  const open = (itemId: string): void => {
    setIsPicking(false)
    // A name alone was typed only to find the item.
    if (Object.keys(dirtyFields).join() === 'name') allowLeaving()
    replaceWith('EditItem', { itemId })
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
      {!item && <RetiredItems name={name} onPick={open} />}
      <Section title={t('item.category')}>
        <ChipGroup
          label={t('item.category')}
          options={CATEGORIES}
          value={category}
          labelOf={(option) => t(`item.categories.${option}`)}
          onChange={(option) => setValue('category', option, BY_USER)}
        />
      </Section>
      {category === 'other' && (
        <ChoiceField
          label={t('catalogueAdmin.kind')}
          options={ITEM_KINDS}
          value={kind}
          labelOf={(option) => t(`item.categories.${option}`)}
          onChange={(option) => setValue('kind', option, BY_USER)}
        />
      )}
      <ChoiceField
        label={t('item.rarity')}
        options={RARITIES}
        value={rarity}
        labelOf={(option) => t(`item.rarities.${option}`)}
        onChange={(option) => setValue('rarity', option, BY_USER)}
      />
      <ChoiceField
        label={t('item.demand')}
        options={DEMANDS}
        value={demand}
        labelOf={(option) => t(`item.demands.${option}`)}
        onChange={(option) => setValue('demand', option, BY_USER)}
      />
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
      {item && (
        <SwitchRow
          label={t('catalogueAdmin.retired')}
          hint={t('catalogueAdmin.retiredHint')}
          isOn={isRetired}
          onChange={(isOn) => setValue('isRetired', isOn, BY_USER)}
        />
      )}
      {isPicking && (
        <ItemPicker
          title={t('catalogueAdmin.chooseItem')}
          withForm={false}
          onClose={() => setIsPicking(false)}
          onPick={({ id }) => open(id)}
        />
      )}
    </Screen>
  )
}
