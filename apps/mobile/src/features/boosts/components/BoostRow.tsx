import type { Boost } from '@pet-trade/core/api/boosts'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { linesText, useCatalogue } from '@/features/items'
import { goTo } from '@/lib/navigation'
import BoostResults from './BoostResults'

export default function BoostRow({ boost, isLatest }: { boost: Boost; isLatest: boolean }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [hasChart, setHasChart] = useState(isLatest)
  const subject = t('boosts.mine.trade', {
    give: linesText(boost.trade.give, catalogue),
    get: linesText(boost.trade.get, catalogue),
  })

  return (
    <BoostResults boost={boost} subject={subject} hasChart={hasChart}>
      <View className="-mx-2 -my-2 flex-row flex-wrap justify-between">
        <Button
          variant="ghost"
          size="sm"
          label={t(hasChart ? 'boosts.mine.hideHours' : 'boosts.mine.hours')}
          aria-expanded={hasChart}
          onPress={() => setHasChart(!hasChart)}
        />
        <Button
          variant="ghost"
          size="sm"
          label={t('boosts.mine.open')}
          onPress={() => goTo('TradeDetail', { tradeId: boost.tradeId })}
        />
      </View>
    </BoostResults>
  )
}
