import { isUnderWay } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Padded from '@/components/Padded'
import ReloadNotice from '@/components/ReloadNotice'
import Screen from '@/components/Screen'
import { BoostedBadge, BoostPanel, useIsBoosted, useTradeOpened } from '@/features/boosts'
import { useTradeNewsRead } from '@/features/inbox'
import { ReportSheet } from '@/features/reporting'
import { PlayerWarning } from '@/features/scams'
import { StatusBadge } from '@/features/sides'
import type { ScreenProps } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import EndButton from './components/EndButton'
import HeaderActions from './components/HeaderActions'
import MainActions from './components/MainActions'
import NextStep from './components/NextStep'
import NoTrade from './components/NoTrade'
import Offers from './components/Offers'
import PlayerRow from './components/PlayerRow'
import Terms from './components/Terms'
import { useTrade } from './useTrade'
import { viewpointOf, type Viewpoint } from './viewpoint'

function Details({ view, isJustPosted }: { view: Viewpoint; isJustPosted: boolean }): ReactElement {
  const { trade, isOwner, contact } = view
  const isBoosted = useIsBoosted(trade)
  const invitesBoost = isJustPosted && !isBoosted && trade.offerCount === 0
  const boostPanel = isOwner && <BoostPanel key="boost" trade={trade} isJustPosted={invitesBoost} />
  return (
    <>
      <PlayerRow user={contact ?? trade.owner} since={trade.createdAt}>
        <View testID="trade-status">{isBoosted ? <BoostedBadge /> : <StatusBadge status={trade.status} />}</View>
      </PlayerRow>
      {contact && <PlayerWarning userId={contact.id} />}
      {invitesBoost && boostPanel}
      <NextStep view={view} />
      <Terms view={view} />
      <Offers view={view} />
      {!invitesBoost && boostPanel}
      {isOwner && isUnderWay(trade.status) && <EndButton tradeId={trade.id} ending="close" />}
    </>
  )
}

export default function TradeDetailScreen({ route: { params } }: ScreenProps<'TradeDetail'>): ReactElement {
  const { t } = useTranslation()
  const { trade, ...loading } = useTrade(params.tradeId)
  const viewerId = useMe()?.id
  const [isReporting, setIsReporting] = useState(false)
  const view = trade && viewpointOf(trade, viewerId)
  useTradeOpened(trade)
  useTradeNewsRead(trade?.id)

  return (
    <Screen
      title={t('trades.detail.title')}
      scrolls={false}
      actions={
        view &&
        (view.isOwner || view.contact) &&
        trade.status !== 'hidden' && <HeaderActions view={view} onReport={() => setIsReporting(true)} />
      }
      footer={view?.contact && trade?.status !== 'hidden' && <MainActions view={view} contact={view.contact} />}
    >
      {/* A new status starts from the top, where the next step is. */}
      <Padded key={`${params.tradeId} ${trade?.status}`}>
        {view && <ReloadNotice query={loading.query} offline={t('trades.detail.offline')} />}
        {view ? <Details view={view} isJustPosted={params.just === 'posted'} /> : <NoTrade {...loading} />}
      </Padded>
      {isReporting && <ReportSheet kind="trade" targetId={params.tradeId} onClose={() => setIsReporting(false)} />}
    </Screen>
  )
}
