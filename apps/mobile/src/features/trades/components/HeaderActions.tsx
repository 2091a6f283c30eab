import { isTakingOffers, sidesFor } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import { currentCatalogue, linesText } from '@/features/items'
import { sideText } from '@/features/sides'
import { setTradeSaved } from '@/features/trades/api'
import { useTradeAction } from '@/features/trades/useTradeAction'
import type { Viewpoint } from '@/features/trades/viewpoint'
import { whenPro, whenSignedIn } from '@/lib/gates'
import { shareText } from '@/lib/platform/share'
import { urlOf } from '@/lib/serverUrl'

export default function HeaderActions({
  view: { trade, isOwner },
  onReport,
}: {
  view: Viewpoint
  onReport: () => void
}): ReactElement {
  const { t } = useTranslation()
  const saving = useTradeAction({
    send: () => setTradeSaved(trade.id, !trade.isSaved),
    done: t(trade.isSaved ? 'trades.detail.unsaved' : 'trades.detail.saved'),
  })
  const share = (): Promise<void> =>
    shareText(
      t(isTakingOffers(trade) ? 'trades.detail.shareOffers' : 'trades.detail.shareText', {
        name: trade.owner.displayName,
        give: linesText(trade.give, currentCatalogue()),
        get: sideText(sidesFor(trade, trade.owner.id).get, currentCatalogue(), trade.status),
        link: urlOf(`/trades/${trade.id}`),
      })
    )

  return (
    <>
      <IconButton icon="share-social-outline" label={t('common.share')} onPress={share} />
      <IconButton
        icon={trade.isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(trade.isSaved ? 'trades.detail.unsave' : 'common.save')}
        disabled={saving.disabled || saving.isBusy}
        onPress={() => whenPro(saving.onPress)}
      />
      {!isOwner && <IconButton icon="flag-outline" label={t('trades.detail.report')} onPress={() => whenSignedIn(onReport)} />}
    </>
  )
}
