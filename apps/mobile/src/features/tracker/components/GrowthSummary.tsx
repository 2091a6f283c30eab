import { nextStage, potionsFor, STAGES, tasksUntil, variantOf, type Pet, type Stage, type StageSizes } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Text from '@/components/Text'
import { stageName, tasksText } from '@/features/tracker/petText'
import { i18n } from '@/lib/i18n'
import GrowthBar from './GrowthBar'

const { t } = i18n

/** Always two lines, so that a card keeps its height while it is logged on. */
const whatIsLeft = (pet: Pet, sizes: StageSizes | null): [string, string] => {
  const next = nextStage(pet.stage)
  if (!next) return [t('tracker.card.grown'), t(`tracker.card.makes.${variantOf(pet) === 'normal' ? 'normal' : 'neon'}`)]
  if (!sizes) return [t('tracker.card.nextStage', { stage: stageName(pet, next) }), t('tracker.card.byStage')]
  const until = (stage: Stage): string => {
    const tasks = tasksUntil(stage, pet, sizes)
    const potions = t('tracker.potions', { count: potionsFor(tasks) })
    return t('tracker.card.toStage', { tasks: tasksText(tasks), potions, stage: stageName(pet, stage) })
  }
  return [until(next), next === 'full_grown' ? t('tracker.card.lastStage') : until('full_grown')]
}

const standing = (pet: Pet, sizes: StageSizes | null): string => {
  const [stage, size] = [stageName(pet, pet.stage), sizes?.[STAGES.indexOf(pet.stage)]]
  return size ? t('tracker.card.stageTasks', { stage, done: Math.min(pet.tasks, size - 1), size }) : stage
}

interface GrowthSummaryProps {
  pet: Pet
  name: string
  sizes: StageSizes | null
  /** The finish estimate, or 0 for none. */
  days: number
}

export default function GrowthSummary({ pet, name, sizes, days }: GrowthSummaryProps): ReactElement {
  const [first, second] = whatIsLeft(pet, sizes)
  const where = standing(pet, sizes)
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{where}</Text>
        {days > 0 && <Text variant="caption">{t('tracker.card.estimate', { count: days })}</Text>}
      </View>
      <GrowthBar label={t('tracker.card.growth', { name })} valueText={where} growth={pet} sizes={sizes} />
      <View>
        <Text variant="caption" className="text-ink">
          {first}
        </Text>
        <Text variant="caption">{second}</Text>
      </View>
    </View>
  )
}
