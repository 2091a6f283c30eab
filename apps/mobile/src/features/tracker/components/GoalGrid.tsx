import { isGrown, PETS_TO_COMBINE, progressOf, type Pet, type Plan } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { ItemTile, shownItem } from '@/features/items'
import { nameInGoal, stageName } from '@/features/tracker/petText'
import { useRules } from '@/features/tracker/store'
import { cn } from '@/lib/cn'
import PetRow from './PetRow'

const CELL = 'min-w-[4rem] grow basis-0 items-center justify-center gap-0.5 rounded-xl border px-0.5 py-2'

interface GoalGridProps {
  itemId: string
  plan: Plan
  /** With no pet for a place that is still empty. */
  onPick: (pet?: Pet) => void
}

/** A row of four for each Neon. One that is made already fills its row. */
export default function GoalGrid({ itemId, plan: { neons, normals, missing, next }, onPick }: GoalGridProps): ReactElement {
  const { t } = useTranslation()
  const rules = useRules()
  const item = shownItem(itemId, rules.catalogue)

  const cell = (place: number): ReactElement => {
    const pet = normals[place]
    if (!pet)
      return (
        <Pressable
          key={place}
          aria-label={`${t('tracker.goal.missing')} ${item.name}`}
          onPress={() => onPick()}
          className={cn(CELL, 'border-line-strong min-h-18 border-dashed')}
        >
          <Icon name="add-circle-outline" size={26} color="brand" />
          <Text variant="caption">{t('tracker.goal.missing')}</Text>
        </Pressable>
      )
    const look = isGrown(pet) ? 'border-win bg-win-soft' : pet === next ? 'border-fill bg-tint' : 'border-line bg-surface'
    return (
      <Pressable key={place} onPress={() => onPick(pet)} className={cn(CELL, look)}>
        <ItemTile item={item} form={pet.form} size={48} />
        <Text variant="label" numberOfLines={1} className="max-w-full pt-0.5">
          {nameInGoal(pet)}
        </Text>
        <Text variant="caption" className={cn('text-center', isGrown(pet) ? 'text-win' : 'text-muted')}>
          {stageName(pet)}
        </Text>
        <ProgressBar
          share={progressOf(pet, rules)}
          color={isGrown(pet) ? 'win' : 'fill'}
          className="mx-1.5 mt-0.5 h-1.5 self-stretch"
        />
      </Pressable>
    )
  }

  return (
    <View className="gap-2">
      {neons.map((pet) => (
        <PetRow key={pet.id} id={pet.id} onPress={onPick} />
      ))}
      {Array.from({ length: (normals.length + missing) / PETS_TO_COMBINE }, (_, row) => (
        <View key={row} className="flex-row flex-wrap gap-2">
          {Array.from({ length: PETS_TO_COMBINE }, (_, column) => cell(row * PETS_TO_COMBINE + column))}
        </View>
      ))}
    </View>
  )
}
