import { compareVerdicts, isEmptyTrade } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import CloserLook from './CloserLook'
import Fixes from './Fixes'

/** Everything under the grids and their controls. */
export default function Details({ trade, onChanged }: { trade: PricedTrade; onChanged: () => void }): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const isPro = useIsPro()
  const { ours, external, disagree } = compareVerdicts(trade.sides, trade.reading.catalogue)

  return (
    <View className="gap-3">
      {isPro && disagree && (
        <Notice
          tone="brand"
          icon="git-compare-outline"
          message={t('calculator.external.disagree', {
            ours: t(`trade.verdicts.${ours!}`),
            external: t(`trade.verdicts.${external!}`),
          })}
        />
      )}
      <Fixes trade={trade} onApplied={onChanged} />
      <View className="gap-2">
        <Button
          variant={trade.explanation.verdict ? 'primary' : 'soft'}
          icon="storefront-outline"
          label={t('calculator.post')}
          disabled={isOffline}
          onPress={() => whenSignedIn(() => goTo('CreateTrade', { from: 'calculator' }))}
        />
        <OfflineNotice message={t('calculator.postOffline')} />
      </View>
      {!isEmptyTrade(trade.sides) && <CloserLook trade={trade} />}
    </View>
  )
}
