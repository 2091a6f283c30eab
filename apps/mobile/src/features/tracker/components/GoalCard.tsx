import { MINUTE_MS, nextStage, petName, todaysShare, type Goal, type Plan } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { ItemTile, shownItem, useCatalogue } from '@/features/items'
import { goalName, nameInGoal, localDay, stageName, tasksText } from '@/features/tracker/petText'
import { useNow } from '@/lib/hooks/useNow'

function Today({ goal, tasksLeft }: { goal: Goal; tasksLeft: number }): ReactElement {
  const { t } = useTranslation()
  const share = todaysShare(goal, tasksLeft, localDay(useNow(MINUTE_MS)))
  if (!share) return <Badge tone="warn" label={t('tracker.finish.passed')} className="self-start" />
  const isDone = share.done >= share.tasks
  return (
    <Badge
      tone={isDone ? 'win' : 'brand'}
      icon={isDone ? 'checkmark' : 'today-outline'}
      label={t(isDone ? 'tracker.finish.todayDone' : 'tracker.finish.today', { done: share.done, tasks: tasksText(share.tasks) })}
      className="self-start"
    />
  )
}

/** How far a goal is, and the one thing to do next. */
export default function GoalCard({ goal, plan, onPress }: { goal: Goal; plan: Plan; onPress?: () => void }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { next, ready, missing, left } = plan
  const progress = goal.madeId ? 1 : plan.progress

  const nextStep = (): string => {
    if (goal.madeId) return t('tracker.goal.made')
    if (ready) return t('tracker.goal.ready', { stage: stageName(ready[0]!) })
    if (!next) return t('tracker.goal.getMore', { total: missing })
    const name = plan.neons.includes(next) ? petName(next, catalogue) : nameInGoal(next)
    return t('tracker.goal.growNext', { name, stage: stageName(next, nextStage(next.stage)) })
  }

  return (
    <Card
      onPress={onPress}
      picture={<ItemTile isFlush size={88} item={shownItem(goal.itemId, catalogue)} form={plan.form} />}
      className="gap-0.5 py-2.5"
    >
      <Text variant="heading">{goalName(goal, catalogue)}</Text>
      <View className="flex-row items-center gap-2">
        <ProgressBar share={progress} color={progress === 1 ? 'win' : 'fill'} className="flex-1" />
        <Text variant="figure" className="text-base">{`${progress < 1 ? Math.min(Math.round(progress * 100), 99) : 100}%`}</Text>
      </View>
      <Text variant="meta" className="text-ink">
        {nextStep()}
      </Text>
      {!goal.madeId && goal.finishOn && left?.tasks ? <Today goal={goal} tasksLeft={left.tasks} /> : null}
    </Card>
  )
}
