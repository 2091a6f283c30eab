import { isGrown, isInPen, MINUTE_MS, petName, petValue, progressOf, type Pet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { ItemTile, shownItem, valueText } from '@/features/items'
import { reminderText, stageName } from '@/features/tracker/petText'
import { usePet, useRules } from '@/features/tracker/store'
import { useNow } from '@/lib/hooks/useNow'

export default function PetRow({ id, onPress }: { id: string; onPress: (pet: Pet) => void }): ReactElement | null {
  const { t } = useTranslation()
  const pet = usePet(id)
  const rules = useRules()
  const now = useNow(MINUTE_MS)
  if (!pet) return null
  return (
    <Card
      onPress={() => onPress(pet)}
      picture={<ItemTile isFlush size={72} item={shownItem(pet.itemId, rules.catalogue)} form={pet.form} />}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="heading" className="w-[7rem] max-w-full grow">
          {petName(pet, rules.catalogue)}
        </Text>
        <Text variant="label">{valueText(petValue(pet, rules.catalogue))}</Text>
      </View>
      <Text variant="meta">
        {[stageName(pet), isInPen(pet) && t('tracker.pen.inside'), reminderText(pet, now)].filter(Boolean).join(' · ')}
      </Text>
      {!isGrown(pet) && <ProgressBar share={progressOf(pet, rules)} className="my-0.5 h-1.5" />}
    </Card>
  )
}
