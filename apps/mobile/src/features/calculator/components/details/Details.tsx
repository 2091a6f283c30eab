import { compareVerdicts, isEmptyTrade, type TradeSides } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import { usePricedDraft } from '@/features/calculator/pricedTrade'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import CloserLook from './CloserLook'
import Falling from './Falling'
import Fixes from './Fixes'

function PostButton({ isMain }: { isMain: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Button
        variant={isMain ? 'primary' : 'secondary'}
        icon="storefront-outline"
        label={t('calculator.post')}
        disabled={useIsOffline()}
        onPress={() => whenSignedIn(() => goTo('CreateTrade', { from: 'calculator' }))}
      />
      <OfflineNotice message={t('calculator.postOffline')} />
    </>
  )
}

/** What to do with the trade as it stands, the likeliest step first. */
export default function Details({ onChange }: { onChange: (sides: TradeSides) => void }): ReactElement {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const trade = usePricedDraft()
  const { sides, reading, explanation } = trade
  const { ours, external, disagree } = compareVerdicts(sides, reading.catalogue)
  const isGood = explanation.verdict === 'win' || explanation.verdict === 'fair'
  const post = <PostButton key="post" isMain={isGood} />

  return (
    <View className="gap-3">
      {isPro && disagree && (
        <Notice
          icon="git-compare-outline"
          message={t('calculator.external.disagree', {
            ours: t(`trade.verdicts.${ours!}`),
            external: t(`trade.verdicts.${external!}`),
          })}
        />
      )}
      <Falling trade={trade} />
      {isGood && post}
      <Fixes trade={trade} onChange={onChange} />
      {isEmptyTrade(sides) && <Notice icon="sparkles-outline" message={t('calculator.offers.tip')} />}
      {!isGood && post}
      {!isEmptyTrade(sides) && <CloserLook trade={trade} />}
    </View>
  )
}
