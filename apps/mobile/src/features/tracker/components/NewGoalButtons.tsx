import { GOAL_VARIANTS, type GoalKey } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { ItemPicker } from '@/features/picker'
import { startGoal } from '@/features/tracker/goalActions'

export default function NewGoalButtons({ variant }: { variant: 'primary' | 'soft' }): ReactElement {
  const { t } = useTranslation()
  const [making, setMaking] = useState<GoalKey['variant']>()
  return (
    <View className="flex-row flex-wrap gap-2">
      {GOAL_VARIANTS.map((kind) => (
        <Button
          key={kind}
          size="sm"
          variant={variant}
          icon={kind === 'neon' ? 'sparkles-outline' : 'color-palette-outline'}
          label={t(`tracker.goal.start.${kind}`)}
          onPress={() => setMaking(kind)}
          className="min-h-12 grow"
        />
      ))}
      {making && (
        <ItemPicker
          petsOnly
          withForm={false}
          title={t('tracker.form.choose')}
          onClose={() => setMaking(undefined)}
          onPick={({ id }) => {
            setMaking(undefined)
            startGoal({ itemId: id, variant: making })
          }}
        />
      )}
    </View>
  )
}
