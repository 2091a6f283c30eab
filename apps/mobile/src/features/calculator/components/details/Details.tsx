import { compareVerdicts, isEmptyTrade } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Section from '@/components/Section'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import Breakdown from './Breakdown'
import Fixes from './Fixes'

/** Everything under the grids and their controls. */
function Details({ trade, onFixed }: { trade: PricedTrade; onFixed: () => void }): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const isPro = useIsPro()
  const { ours, external, disagree } = compareVerdicts(trade.sides, trade.reading.catalogue)

  return (
    <View className="gap-4">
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
      <Fixes trade={trade} onApplied={onFixed} />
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
      {!isEmptyTrade(trade.sides) && (
        <Section title={t('calculator.context.title')}>
          <Breakdown trade={trade} />
        </Section>
      )}
    </View>
  )
}

export default memo(Details)
