import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { formedName, kindText, valueText } from '@/features/items'
import { WishStar } from '@/features/wishes'
import ChoiceTile from './ChoiceTile'
import FormTable from './FormTable'
import type { Picking, ShownChoice } from './PickerCell'

interface PickerRowProps extends ShownChoice, Picking {
  isOpen: boolean
  onOpen: (itemId: string | null) => void
}

export default function PickerRow({ item, form, valueSet, isOpen, onOpen, onPick }: PickerRowProps): ReactElement {
  const { t } = useTranslation()
  const value = valueSet && valueText(item[valueSet][form])

  return (
    <View className="border-line bg-surface rounded-xl border">
      <View className="flex-row items-center">
        <Pressable repeats onPress={() => onPick(item, form)} className="flex-1 flex-row items-center gap-3 py-2 pl-2">
          <ChoiceTile item={item} form={form} size={44} />
          <View className="flex-1">
            <Text variant="label">{formedName(item, form)}</Text>
            <Text variant="caption">
              {value && <Text variant="figure" className="text-base">{`${value}  `}</Text>}
              {kindText(item)}
            </Text>
          </View>
        </Pressable>
        {valueSet && item.category === 'pet' && (
          <IconButton
            icon={isOpen ? 'chevron-up' : 'chevron-down'}
            label={t('picker.allForms', { name: item.name })}
            aria-expanded={isOpen}
            onPress={() => onOpen(isOpen ? null : item.id)}
          />
        )}
        <WishStar item={item} />
      </View>
      {valueSet && isOpen && (
        <View className="px-2 pb-2">
          <FormTable values={item[valueSet]} onChoose={(chosen) => onPick(item, chosen)} />
        </View>
      )}
    </View>
  )
}
