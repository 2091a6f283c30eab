import { displayValue, gainOf, gainPerTask, isReady, PETS_TO_COMBINE, type Project } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { ItemTile, shownItem, useCatalogue, valueText } from '@/features/items'
import { stageName, tasksText } from '@/features/tracker/petText'
import { useIsPro } from '@/lib/session'

function Figure({ label, value, className }: { label: string; value: string; className?: string }): ReactElement {
  return (
    <View className="grow">
      <Text variant="caption">{label}</Text>
      <Text variant="figure" className={className}>
        {value}
      </Text>
    </View>
  )
}

const signed = (units: number): string => `${units > 0 ? '+' : ''}${displayValue(units)}`

interface ProjectCardProps {
  project: Project
  isBest: boolean
  onCombine: (project: Project) => void
}

export default function ProjectCard({ project, isBest, onCombine }: ProjectCardProps): ReactElement {
  const { t } = useTranslation()
  const { goal, tasksToGo, missing } = project
  const canEdit = useIsPro()
  const item = shownItem(project.itemId, useCatalogue())
  const title = t(`tracker.project.goals.${goal}`, { name: item.name })
  const ready = Math.min(project.ready.length, PETS_TO_COMBINE)
  const stage = stageName({ form: goal === 'mega' ? 'N' : 'NP' }, 'full_grown')
  const gain = gainOf(project)
  const perTask = Math.round(Number((gainPerTask(project) ?? 0).toPrecision(2)))

  return (
    <Card role="group" aria-label={title} className="gap-2">
      {isBest && <Badge tone="win" icon="trending-up-outline" label={t('tracker.project.best')} className="self-start" />}
      <View className="flex-row items-center gap-3">
        <ItemTile item={item} form={project.form} size={52} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="meta">
            {tasksToGo
              ? t('tracker.project.readyAndTasks', { ready, stage, tasks: tasksText(tasksToGo) })
              : t('tracker.project.ready', { ready, stage })}
          </Text>
          <View className="flex-row gap-0.5">
            {Array.from({ length: PETS_TO_COMBINE }, (_, slot) => (
              <Icon
                key={slot}
                size={18}
                name={slot < ready ? 'paw' : 'paw-outline'}
                color={slot < ready ? 'win' : 'line-strong'}
              />
            ))}
          </View>
        </View>
      </View>
      <View className="bg-sunken flex-row flex-wrap gap-x-4 rounded-lg px-3 py-2">
        <Figure label={t('tracker.project.parts')} value={valueText(project.partsValue)} />
        <Figure label={t('tracker.project.result')} value={valueText(project.resultValue)} />
        {gain !== undefined && (
          <Figure
            label={t(gain < 0 ? 'tracker.project.loss' : 'tracker.project.gain')}
            value={signed(gain)}
            className={gain < 0 ? 'text-lose' : 'text-win'}
          />
        )}
      </View>
      {(perTask !== 0 || missing > 0) && (
        <View>
          {perTask !== 0 && <Text variant="caption">{t('tracker.project.perTask', { value: signed(perTask) })}</Text>}
          {missing > 0 && <Text variant="caption">{t('tracker.project.missing', { count: missing, name: item.name })}</Text>}
        </View>
      )}
      {canEdit && isReady(project) && (
        <Button icon="sparkles-outline" label={t(`tracker.project.combine.${goal}`)} onPress={() => onCombine(project)} />
      )}
    </Card>
  )
}
