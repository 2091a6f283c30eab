import type { Form } from '@pet-trade/core'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FormField from '@/components/FormField'
import Section from '@/components/Section'
import Text from '@/components/Text'
import type { CheckedFields, EditedSet, ItemFields } from '@/features/catalogue-admin/itemForm'

interface ValueFieldsProps {
  control: Control<ItemFields, unknown, CheckedFields>
  set: EditedSet
  forms: readonly Form[]
  estimatedForms?: readonly Form[]
}

export default function ValueFields({ control, set, forms, estimatedForms }: ValueFieldsProps): ReactElement {
  const { t } = useTranslation()
  const hasForms = forms.length > 1
  return (
    <Section title={t(`catalogueAdmin.sets.${set}`)} aside={<Text variant="meta">{t('catalogueAdmin.blankHint')}</Text>}>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {forms.map((form) => (
          <View key={form} className="min-w-28 grow basis-2/5">
            <FormField
              control={control}
              name={`${set}.${form}`}
              label={hasForms ? form : t(`catalogueAdmin.valueLabels.${set}`)}
              aria-label={hasForms ? t(`catalogueAdmin.formLabels.${set}`, { form }) : t(`catalogueAdmin.valueLabels.${set}`)}
              hint={estimatedForms?.includes(form) ? t('item.estimate') : undefined}
              placeholder={t('item.notListed')}
              inputMode="decimal"
              className="w-full"
            />
          </View>
        ))}
      </View>
    </Section>
  )
}
