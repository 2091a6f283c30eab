import { FORMS, partsOf, VARIANTS, type Form, type FormValues } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { valueText } from '@/features/items'
import { cn } from '@/lib/cn'

interface FormTableProps {
  values: FormValues
  /** With one, the table is a choice among forms. Without, each form is a button. */
  chosen?: Form
  onChoose: (form: Form) => void
}

function Cell({ form, values, chosen, onChoose }: FormTableProps & { form: Form }): ReactElement {
  const isOn = form === chosen
  return (
    <Pressable
      repeats
      role={chosen ? 'radio' : 'button'}
      aria-checked={chosen && isOn}
      aria-label={`${form}, ${valueText(values[form])}`}
      onPress={() => onChoose(form)}
      className={cn('min-h-12 min-w-[22%] grow items-center justify-center rounded-lg p-1', isOn ? 'bg-fill' : 'bg-sunken')}
    >
      <Text variant="caption" className={cn(isOn && 'text-on-fill')}>
        {form}
      </Text>
      <Text variant="figure" className={cn('text-sm', isOn && 'text-on-fill')}>
        {valueText(values[form])}
      </Text>
    </Pressable>
  )
}

/** A pet's twelve forms with their values, a row for each variant. */
export default function FormTable(props: FormTableProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View role={props.chosen ? 'radiogroup' : 'group'} aria-label={t('picker.forms')} className="gap-1.5">
      {VARIANTS.map((variant) => (
        <View key={variant} className="flex-row flex-wrap gap-1.5">
          {FORMS.filter((form) => partsOf(form).variant === variant).map((form) => (
            <Cell key={form} form={form} {...props} />
          ))}
        </View>
      ))}
    </View>
  )
}
