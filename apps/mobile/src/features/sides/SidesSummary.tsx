import { appraise, displayValue, lineKeyOf, type Side, type TradeSides } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { linesText, useCatalogue } from '@/features/items'
import LineTile from './LineTile'

/** Both sides of a trade at a glance, for whoever gives `sides.give`. */
export default function SidesSummary({ sides }: { sides: TradeSides }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const appraisal = appraise(sides, catalogue)

  const column = (side: Side): ReactElement => (
    <View className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="caption">{t(`trade.sides.${side}`)}</Text>
        <Text variant="figure" className="text-base">
          {sides[side].some((line) => appraisal.unlisted.includes(line)) ? t('item.notListed') : displayValue(appraisal[side])}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-1 gap-y-2">
        {sides[side].map((line, index) => (
          <LineTile key={`${index}:${lineKeyOf(line)}`} line={line} size={44} />
        ))}
      </View>
      <Text variant="caption" numberOfLines={2} className="text-ink">
        {linesText(sides[side], catalogue)}
      </Text>
    </View>
  )

  return (
    <View className="flex-row gap-1.5">
      {column('give')}
      <View className="pt-10">
        <Icon name="swap-horizontal" size={18} color="subtle" />
      </View>
      {column('get')}
    </View>
  )
}
