import { collectionValue, displayValue, goalsByPet, planOf, type Goal } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { openGoal } from '@/features/tracker/goalActions'
import { useRules, useTracked } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import GoalCard from './GoalCard'
import NewGoalButtons from './NewGoalButtons'
import PetCard from './PetCard'
import ReminderNotice from './ReminderNotice'
import TrackerNotices from './TrackerNotices'

function GoalRow({ goal }: { goal: Goal }): ReactElement {
  const kin = useTracked(useShallow(({ pets }) => pets.filter(({ itemId }) => itemId === goal.itemId)))
  return <GoalCard goal={goal} plan={planOf(goal, kin, useRules())} onPress={() => openGoal(goal)} />
}

/** What comes before the list: the pet that is growing now under its goal, and then the other goals. */
export default function Overview({ growingId }: { growingId: string | undefined }): ReactElement {
  const { t } = useTranslation()
  const canEdit = useIsPro()
  const goals = useTracked((state) => state.goals)
  const current = useTracked(({ pets, rules }) => goalsByPet(goals, pets, rules).get(growingId ?? ''))
  const { count, total, unlisted } = useTracked(
    useShallow(({ pets, rules }) => ({ count: pets.length, ...collectionValue(pets, rules.catalogue) }))
  )
  const others = goals.filter((goal) => goal !== current)

  return (
    <View className="gap-4 pt-2">
      <TrackerNotices />
      {growingId && (
        <Section title={t('tracker.growingNow')}>
          {current && <GoalRow goal={current} />}
          <PetCard id={growingId} onOpen={() => goTo('Pet', { id: growingId })} />
        </Section>
      )}
      {(canEdit || others.length > 0) && (
        <Section title={t(current ? 'tracker.moreGoals' : 'tracker.goals')}>
          {others.map((goal) => (
            <GoalRow key={`${goal.variant} ${goal.itemId}`} goal={goal} />
          ))}
          {canEdit && <NewGoalButtons variant="soft" />}
        </Section>
      )}
      <ReminderNotice />
      {count > 0 && (
        <View>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('tracker.myPets')}
          </Text>
          <Text variant="meta">
            {t('tracker.total', { count, value: displayValue(total) }) +
              (unlisted > 0 ? ` ${t('tracker.unlisted', { total: unlisted })}` : '')}
          </Text>
        </View>
      )}
    </View>
  )
}
