import { formOf, partsOf, VARIANTS, type Form, type Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { valueText } from '@/features/items'
import { cn } from '@/lib/cn'
import { roomForText } from '@/lib/roomForText'

const POTIONS = ['NP', 'F', 'R', 'FR'] as const

interface FormTableProps {
  item: Item
  form: Form
  onChoose: (form: Form) => void
}

/** All twelve values, a column for each variant. A tap chooses the form that the rest of the screen shows. */
export default function FormTable({ item, form, onChoose }: FormTableProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('values.allForms')}>
      <View role="radiogroup" aria-label={t('values.allForms')} className="flex-row flex-wrap gap-1.5">
        {VARIANTS.map((variant) => (
          <View key={variant} className="shrink grow gap-1.5" style={roomForText(88)}>
            <Text variant="label" className="text-muted text-center">
              {t(`item.variants.${variant}`)}
            </Text>
            {POTIONS.map((potions) => {
              const cell = formOf({ ...partsOf(potions), variant })
              const isChosen = cell === form
              const value = valueText(item.values[cell])
              return (
                <Pressable
                  key={cell}
                  role="radio"
                  aria-checked={isChosen}
                  aria-label={`${t(`item.variants.${variant}`)}, ${t(`values.potions.${potions}`)}, ${value}`}
                  onPress={() => onChoose(cell)}
                  className={cn(
                    'min-h-11 items-center justify-center rounded-lg border px-1 py-0.5',
                    isChosen ? 'border-fill bg-fill' : 'border-line bg-surface'
                  )}
                >
                  <Text variant="caption" className={cn(isChosen && 'text-on-fill')}>
                    {t(`values.potions.${potions}`)}
                  </Text>
                  <Text variant="figure" className={cn('text-sm', isChosen && 'text-on-fill')}>
                    {value}
                  </Text>
                </Pressable>
              )
            })}
          </View>
        ))}
      </View>
    </Section>
  )
}
