import { goalFrom, nextStage, petFrom, planOf, type Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Button from '@/components/Button'
import Icon, { type IconName } from '@/components/Icon'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { useRules } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import GoalCard from './GoalCard'
import GoalGrid from './GoalGrid'

const GOAL = goalFrom({ itemId: 'cow', variant: 'neon' })
const SAMPLE = (['full_grown', 'post_teen', 'pre_teen', 'newborn'] as const).map((stage, index) =>
  petFrom({ id: stage, itemId: GOAL.itemId, stage, number: index + 1 })
)

const PERKS = [
  ['plan', 'sparkles-outline'],
  ['remind', 'notifications-outline'],
  ['worth', 'trending-up-outline'],
] as const satisfies [string, IconName][]

/** What Pro would bring, with a working goal that keeps nothing. */
export default function TrackerPreview(): ReactElement {
  const { t } = useTranslation()
  const [pets, setPets] = useState(SAMPLE)
  const plan = planOf(GOAL, pets, useRules())
  const grow = (picked?: Pet): void =>
    setPets(pets.map((pet) => (pet === picked ? { ...pet, stage: nextStage(pet.stage) ?? 'newborn' } : pet)))

  return (
    <Screen
      title={t('tracker.title')}
      footer={<Button icon="diamond-outline" label={t('common.seePro')} onPress={() => goTo('Paywall')} />}
    >
      <Badge tone="brand" icon="diamond" label={t('common.proTitle')} className="self-start" />
      <Text variant="title" role="heading" aria-level={2}>
        {t('tracker.preview.title')}
      </Text>
      {PERKS.map(([perk, icon]) => (
        <View key={perk} className="flex-row items-center gap-3">
          <Icon name={icon} color="brand" />
          <Text className="flex-1">{t(`tracker.preview.perks.${perk}`)}</Text>
        </View>
      ))}
      <Section title={t('tracker.preview.sample')}>
        <GoalCard goal={GOAL} plan={plan} />
        <GoalGrid itemId={GOAL.itemId} plan={plan} onPick={grow} />
      </Section>
    </Screen>
  )
}
