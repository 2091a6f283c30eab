import { findGoal, goalEdit, planOf, variantOf, type Goal, type Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import MenuCard from '@/components/MenuCard'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import { useCatalogue } from '@/features/items'
import { confirm } from '@/lib/confirm'
import { goTo, type ScreenProps } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import FinishRow from './components/FinishRow'
import GoalCard from './components/GoalCard'
import { GrowOrTrade, WorkLeft } from './components/GoalFigures'
import GoalGrid from './components/GoalGrid'
import Missing from './components/Missing'
import PenRow from './components/PenRow'
import PlaceSheet from './components/PlaceSheet'
import ReminderRow from './components/ReminderRow'
import TrackerNotices from './components/TrackerNotices'
import { editPets } from './editPets'
import { combinePets, startGoal } from './goalActions'
import { goalName } from './petText'
import { showAllPets } from './showAllPets'
import { useTracked } from './store'
import { useGrowthTableSync } from './usePetSync'

const drop = ({ itemId, variant }: Goal): void =>
  void (editPets({ type: 'dropGoal', goal: { itemId, variant } }) && showAllPets())

function OpenGoal({ goal, name }: { goal: Goal; name: string }): ReactElement {
  const { t } = useTranslation()
  const { pets, rules } = useTracked()
  const canEdit = useIsPro()
  const [place, setPlace] = useState<{ pet?: Pet }>()
  const plan = planOf(goal, pets, rules)
  const { ready } = plan
  const parts = [...plan.neons, ...plan.normals]

  const pick = (pet?: Pet): void => {
    if (canEdit) setPlace({ pet })
    else if (pet) goTo('Pet', { id: pet.id })
    else goTo('FindTrades', { has: goal.itemId })
  }
  const stop = async (): Promise<void> => {
    const question = { title: t('tracker.goal.stopTitle', { name }), message: t('tracker.goal.stopHint') }
    if (await confirm({ ...question, action: t('tracker.goal.stop'), isDestructive: true })) drop(goal)
  }

  return (
    <Screen
      title={name}
      actions={canEdit && <IconButton icon="trash-outline" label={t('tracker.goal.stop')} onPress={stop} />}
      footer={
        canEdit &&
        ready && (
          <Button
            icon="sparkles-outline"
            label={t(`tracker.goal.combine.${variantOf(ready[0]!) === 'neon' ? 'mega' : 'neon'}`)}
            onPress={() => combinePets(ready)}
          />
        )
      }
    >
      <TrackerNotices />
      <GoalCard goal={goal} plan={plan} />
      <Section title={t(!canEdit ? 'tracker.myPets' : parts.length > 0 ? 'tracker.goal.tapHint' : 'tracker.goal.addHint')}>
        <GoalGrid itemId={goal.itemId} plan={plan} onPick={pick} />
      </Section>
      <WorkLeft plan={plan} />
      <MenuCard>
        {canEdit && Boolean(plan.left?.tasks) && <FinishRow goal={goal} />}
        <ReminderRow onlyRepeats subject={goal} name={name} editFor={({ repeat }) => goalEdit(goal, { repeat })} />
        <PenRow suggested={parts} />
      </MenuCard>
      <GrowOrTrade plan={plan} />
      {place && <PlaceSheet goal={goal} pet={place.pet} onClose={() => setPlace(undefined)} />}
    </Screen>
  )
}

export default function GoalScreen({ route }: ScreenProps<'Goal'>): ReactElement {
  const { t } = useTranslation()
  const goal = useTracked(({ goals }) => findGoal(goals, route.params))
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  useGrowthTableSync()
  if (!goal) return <Missing what="goal" />

  const name = goalName(goal, catalogue)
  if (!goal.madeId) return <OpenGoal goal={goal} name={name} />
  return (
    <Screen title={name}>
      <EmptyState icon="trophy-outline" title={t('tracker.goal.made')} hint={t('tracker.goal.madeHint', { name })}>
        {canEdit && goal.variant === 'neon' && (
          <Button label={t('tracker.goal.goOn')} onPress={() => startGoal({ ...goal, variant: 'mega' })} />
        )}
        {canEdit && <Button variant="secondary" label={t('tracker.goal.again')} onPress={() => startGoal(goal)} />}
        {canEdit && <Button variant="ghost" label={t('tracker.goal.putAway')} onPress={() => drop(goal)} />}
      </EmptyState>
    </Screen>
  )
}
