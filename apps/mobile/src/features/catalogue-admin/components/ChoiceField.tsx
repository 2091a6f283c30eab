import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ChipGroup, { type ChoiceProps } from '@/components/ChipGroup'
import Section from '@/components/Section'

type ChoiceFieldProps<Value extends string> = Omit<ChoiceProps<Value>, 'onChange'> & { onChange: (value: Value | null) => void }

/** One of the options, or none. */
export default function ChoiceField<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={label}>
      <ChipGroup<Value | ''>
        label={label}
        options={[...options, '']}
        value={value ?? ''}
        labelOf={(option) => (option ? labelOf(option) : t('catalogueAdmin.none'))}
        onChange={(option) => onChange(option || null)}
      />
    </Section>
  )
}
