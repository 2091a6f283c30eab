import { MAX_LINES, type TradeLine, type ValueSet } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import Slot from './Slot'

const COLUMNS = 5

interface SideCardProps {
  title: string
  total: string
  lines: TradeLine[]
  valueSet?: ValueSet
  /** Undefined for a free slot. */
  onPressSlot: (line: TradeLine | undefined) => void
  /** For an empty side: another way to fill it, shown beside its first slot. */
  children?: ReactNode
}

/** The rest of a row, as one button. */
function FreeSlots({ count, label, onPress }: { count: number; label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="flex-row justify-around pt-1 pb-2.5"
      style={{ width: `${(100 * count) / COLUMNS}%` }}
    >
      <View className="bg-tint border-brand-soft size-13 items-center justify-center rounded-xl border">
        <Icon name="add" size={28} color="brand" />
      </View>
      {Array.from({ length: count - 1 }, (_, at) => (
        <View key={at} className="border-line-strong size-13 rounded-xl border border-dashed" />
      ))}
    </Pressable>
  )
}

/** A side's title, total and nine slots. The second row opens when the first is full. */
export default function SideCard({
  title,
  total,
  lines,
  valueSet = 'values',
  onPressSlot,
  children,
}: SideCardProps): ReactElement {
  const { t } = useTranslation()
  const free = (lines.length < COLUMNS ? COLUMNS : MAX_LINES) - lines.length
  return (
    <Card role="group" aria-label={title} className="px-1 py-0">
      <View className="min-h-9 flex-row flex-wrap content-center items-baseline justify-between gap-x-16 px-2">
        <Text variant="heading">{title}</Text>
        <Text variant="figure">{total}</Text>
      </View>
      <View className="flex-row flex-wrap">
        {lines.map((line, at) => (
          <Slot key={at} line={line} valueSet={valueSet} onPress={onPressSlot} />
        ))}
        {free === 0 && (
          <Text variant="caption" className="w-1/5 pt-5 text-center">
            {t('trade.side.full')}
          </Text>
        )}
        {free > 0 && (
          <FreeSlots
            count={children ? 1 : free}
            label={t('trade.side.add', { side: title })}
            onPress={() => onPressSlot(undefined)}
          />
        )}
        {children && <View className="w-4/5 px-2 pt-1 pb-2.5">{children}</View>}
      </View>
    </Card>
  )
}
