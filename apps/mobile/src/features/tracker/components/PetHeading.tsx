import { petValue, type Catalogue, type Pet } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { ItemTile, shownItem, valueText } from '@/features/items'
import { speciesName } from '@/features/tracker/petText'
import { dayAndClockText } from '@/lib/dates'

interface PetHeadingProps extends Omit<Pet, 'stage' | 'tasks'> {
  catalogue: Catalogue
  onOpen?: (id: string) => void
  onRemind?: (id: string) => void
}

function PetHeading({ catalogue, onOpen, onRemind, ...pet }: PetHeadingProps): ReactElement {
  const { t } = useTranslation()
  const species = speciesName(pet, catalogue)
  const name = pet.nickname ?? species
  const value = petValue(pet, catalogue)
  const content = (
    <>
      <ItemTile item={shownItem(pet.itemId, catalogue)} form={pet.form} size={52} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={onOpen ? 2 : undefined}>
          {name}
        </Text>
        <Text variant="meta">
          {value === undefined ? null : `${t('tracker.card.worth')} `}
          <Text variant="label" className="text-brand">
            {valueText(value)}
          </Text>
          {pet.nickname ? ` · ${species}` : null}
        </Text>
        {pet.remindAt ? <Text variant="caption">{dayAndClockText(pet.remindAt)}</Text> : null}
      </View>
    </>
  )
  return (
    <View className="flex-row items-start">
      {onOpen ? (
        <Pressable role="button" onPress={() => onOpen(pet.id)} className="flex-1 flex-row items-center gap-3">
          {content}
        </Pressable>
      ) : (
        <View className="flex-1 flex-row items-center gap-3">{content}</View>
      )}
      {onRemind && (
        <IconButton
          icon={pet.remindAt ? 'notifications' : 'notifications-outline'}
          label={t('tracker.reminder.for', { name })}
          onPress={() => onRemind(pet.id)}
        />
      )}
    </View>
  )
}

export default memo(PetHeading)
