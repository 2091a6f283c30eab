import { STAGES, type Growth, type StageSizes } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'

function StepView({ share, color, isLast }: { share: number; color: string; isLast: boolean }): ReactElement {
  return (
    <View className={cn('bg-tint-strong h-2.5 overflow-hidden rounded-full', isLast ? 'w-5' : 'flex-1')}>
      <View className={cn('h-full', color)} style={{ width: `${share * 100}%` }} />
    </View>
  )
}
const Step = memo(StepView)

interface GrowthBarProps {
  label: string
  valueText: string
  growth: Growth
  sizes: StageSizes | null
}

/** One step for each of the six stages. The present one fills as its tasks are done. */
export default function GrowthBar({ label, valueText, growth, sizes }: GrowthBarProps): ReactElement {
  const reached = STAGES.indexOf(growth.stage)
  const isDone = reached === STAGES.length - 1
  const shareOf = (index: number): number => {
    if (index !== reached || isDone) return index <= reached ? 1 : 0
    return sizes ? Math.min(1, growth.tasks / sizes[index]!) : 0.5
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={STAGES.length}
      aria-valuenow={reached + 1}
      aria-valuetext={valueText}
      className="flex-row gap-1"
    >
      {STAGES.map((stage, index) => (
        <Step key={stage} share={shareOf(index)} color={isDone ? 'bg-win' : 'bg-brand'} isLast={stage === 'full_grown'} />
      ))}
    </View>
  )
}
