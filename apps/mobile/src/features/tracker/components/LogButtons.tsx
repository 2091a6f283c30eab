import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import type { GrowthStep } from '@/features/tracker/logGrowth'

const BY_TASKS: GrowthStep[] = ['finish', 'potion', 'five', 'one']
const BY_STAGE: GrowthStep[] = ['finish']

interface LogButtonsProps {
  countsTasks: boolean
  isGrown: boolean
  canUndo: boolean
  onStep: (step: GrowthStep) => void
  onUndo: () => void
}

/** The most used button is the largest, and nearest the right thumb. */
function LogButtons({ countsTasks, isGrown, canUndo, onStep, onUndo }: LogButtonsProps): ReactElement {
  const { t } = useTranslation()
  const steps = countsTasks ? BY_TASKS : BY_STAGE
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <IconButton repeats icon="arrow-undo-outline" label={t('common.undo')} disabled={!canUndo} onPress={onUndo} />
      {steps.map((step) => {
        const isMain = step === steps.at(-1)
        return (
          <Button
            key={step}
            repeats={step !== 'finish'}
            size="sm"
            variant={isMain ? 'primary' : 'soft'}
            label={t(countsTasks ? `tracker.card.${step}` : `tracker.card.${step}Label`)}
            aria-label={t(`tracker.card.${step}Label`)}
            disabled={isGrown}
            onPress={() => onStep(step)}
            className={isMain ? 'grow-[3] px-1' : 'grow px-1'}
          />
        )
      })}
    </View>
  )
}

export default memo(LogButtons)
