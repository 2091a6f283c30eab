import { nextStage, POTION_TASKS, type Pet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { logGrowth, undoGrowth, useGrowthUndos } from '@/features/tracker/logGrowth'
import { localDay, stageName } from '@/features/tracker/petText'
import { serverNow } from '@/lib/serverClock'

const STEPS = [
  ['potion', POTION_TASKS],
  ['five', 5],
  ['one', 1],
] as const

/** A potion is not played for, so it has no day and stays out of the pace. */
const logTasks = (petId: string, tasks: number): void =>
  logGrowth(petId, { type: 'log', petId, tasks, day: tasks === POTION_TASKS ? undefined : localDay(serverNow()) })

export default function LogButtons({
  id,
  form,
  stage,
  countsTasks,
}: Pick<Pet, 'id' | 'form' | 'stage'> & { countsTasks: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const canUndo = useGrowthUndos(({ taps }) => taps.some((tap) => tap.id === id))
  const next = nextStage(stage)
  const undo = (
    <IconButton repeats icon="arrow-undo-outline" label={t('common.undo')} disabled={!canUndo} onPress={() => undoGrowth(id)} />
  )

  // A pet that has just grown up keeps the buttons' room, so that one tap too many lands on nothing.
  if (!next)
    return canUndo ? (
      <View className="bg-win-soft min-h-24 flex-row items-center rounded-lg pr-11">
        {undo}
        <View className="flex-1 items-center gap-1">
          <Icon name="trophy-outline" size={32} color="win" />
          <Text variant="heading" className="text-win text-center">
            {t('tracker.card.grown')}
          </Text>
        </View>
      </View>
    ) : null

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {undo}
        <Button
          size="sm"
          icon="arrow-up"
          label={t('tracker.card.grewTo', { stage: stageName({ form, stage: next }) })}
          onPress={() => logGrowth(id, { type: 'reach', petId: id, stage: next })}
          className="flex-1"
        />
      </View>
      {countsTasks && (
        <View className="flex-row flex-wrap gap-2">
          {STEPS.map(([step, tasks]) => (
            <Button
              key={step}
              repeats
              size="sm"
              variant="soft"
              label={t(`tracker.card.${step}`)}
              onPress={() => logTasks(id, tasks)}
              className="grow px-1"
            />
          ))}
        </View>
      )}
    </View>
  )
}
