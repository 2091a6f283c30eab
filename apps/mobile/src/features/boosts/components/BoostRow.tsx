import { formOf, sidesFor } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { ItemTile, linesText, shownItem, useCatalogue } from '@/features/items'
import { sideText } from '@/features/sides'
import { goTo } from '@/lib/navigation'
import BoostResults from './BoostResults'

export default function BoostRow({ boost, isLatest }: { boost: Boost; isLatest: boolean }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { trade, tradeId } = boost
  const { give, get } = sidesFor(trade, trade.owner.id)

  const link = (
    <Pressable onPress={() => goTo('TradeDetail', { tradeId })} className="border-line flex-row items-center gap-3 border-b p-3">
      <ItemTile item={shownItem(give[0]!.itemId, catalogue)} form={formOf(give[0]!)} size={40} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {linesText(give, catalogue)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {t('boosts.mine.for', { get: sideText(get, catalogue, trade.status) })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="subtle" />
    </Pressable>
  )
  return <BoostResults boost={boost} hasChart={isLatest} subject={link} />
}
