import { STAGES, type Form, type Stage } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { stageName } from '@/features/tracker/petText'

interface AgeChoicesProps {
  form: Form
  value: Stage | undefined
  onChange: (stage: Stage) => void
}

export default function AgeChoices({ form, value, onChange }: AgeChoicesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('tracker.age')} className="flex-row flex-wrap gap-2">
      {STAGES.map((stage) => (
        <Button
          key={stage}
          role="radio"
          aria-checked={stage === value}
          size="sm"
          variant={stage === value ? 'primary' : 'secondary'}
          label={stageName({ form, stage })}
          onPress={() => onChange(stage)}
          className="min-h-12 min-w-[30%] grow basis-[5.5rem] px-2"
        />
      ))}
    </View>
  )
}
