import type { Item } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { ItemTile } from '@/features/items'
import { ItemPicker } from '@/features/picker'

interface WantedFilterProps {
  item: Item | undefined
  onChange: (item: Item | undefined) => void
}

/** Looks like the search field of the other tabs, and opens the item picker. */
export default function WantedFilter({ item, onChange }: WantedFilterProps): ReactElement {
  const { t } = useTranslation()
  const [isPicking, setIsPicking] = useState(false)
  const label = item ? t('feed.filter.chosen', { item: item.name }) : t('feed.filter.label')

  const pick = (picked: Item): void => {
    setIsPicking(false)
    onChange(picked)
  }

  return (
    <View className="bg-sunken flex-row items-center rounded-xl">
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsPicking(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3.5"
      >
        {item ? <ItemTile item={item} size={28} /> : <Icon name="funnel-outline" size={18} />}
        <Text variant={item ? 'heading' : 'body'} numberOfLines={1} className={item ? 'flex-1' : 'text-muted flex-1'}>
          {label}
        </Text>
      </Pressable>
      {item && (
        <IconButton icon="close-circle" color="muted" label={t('feed.filter.clear')} onPress={() => onChange(undefined)} />
      )}
      {isPicking && (
        <ItemPicker title={t('feed.filter.pickerTitle')} withForm={false} onPick={pick} onClose={() => setIsPicking(false)} />
      )}
    </View>
  )
}
