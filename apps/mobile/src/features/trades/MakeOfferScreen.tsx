import { appraise, type TradeLine } from '@pet-trade/core'
import type { TradeDetail } from '@pet-trade/core/api/trades'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import { OfferBuilder } from '@/features/calculator'
import { linesText, useCatalogue } from '@/features/items'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import { PlayerWarning } from '@/features/scams'
import { SideGrid } from '@/features/sides'
import { messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { useIsOffline } from '@/lib/connection'
import { whenSignedIn } from '@/lib/gates'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import type { ScreenProps } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import NoTrade from './components/NoTrade'
import SideList from './components/SideList'
import VerdictBanner from './components/VerdictBanner'
import { useTrade } from './useTrade'
import { sendOffer } from './useTradeAction'

interface OfferEditorProps {
  trade: TradeDetail
  items: TradeLine[]
  onChange: (items: TradeLine[]) => void
}

function OfferEditor({ trade, items, onChange }: OfferEditorProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  return (
    <>
      <Notice
        message={t(trade.get.length > 0 ? 'trades.offer.wanted' : 'trades.offer.anything', {
          name: trade.owner.displayName,
          items: linesText(trade.get, catalogue),
        })}
      >
        {items.length === 0 && trade.get.length > 0 && (
          <Button variant="secondary" size="sm" label={t('trades.offer.useWanted')} onPress={() => onChange(trade.get)} />
        )}
      </Notice>
      <PlayerWarning userId={trade.owner.id} />
      <SideGrid title={t('trade.sides.give')} lines={items} onChange={onChange} isOwn />
      {items.length === 0 && <OfferBuilder wanted={trade.give} onChoose={onChange} />}
      {items.length > 0 && <VerdictBanner appraisal={appraise({ give: items, get: trade.give }, catalogue)} />}
      <SideList title={t('trade.sides.get')} lines={trade.give} />
    </>
  )
}

export default function MakeOfferScreen({ route }: ScreenProps<'MakeOffer'>): ReactElement {
  const { t } = useTranslation()
  const { tradeId } = route.params
  const navigation = useNavigation()
  const { trade, ...loading } = useTrade(tradeId)
  const [items, setItems] = useState<TradeLine[]>([])
  const allowLeaving = useDiscardGuard(items.length > 0)
  const isOffline = useIsOffline()
  const isSuspended = useIsSuspended()
  const isOwner = useMe()?.id === trade?.owner.id

  const sending = useMutation({
    mutationFn: (offered: TradeLine[]) => sendOffer(tradeId, offered),
    onSettled: () => void refresh('trades'),
    meta: { showsOwnError: true },
  })
  const showSent = (): void => {
    allowLeaving()
    toast.success(t('trades.offer.done'))
    navigation.dispatch(StackActions.popTo('TradeDetail', { tradeId }))
  }

  const obstacle = isOwner ? t('trades.offer.own') : trade?.status === 'open' ? null : t('trades.offer.notOpen')
  const problem = obstacle ?? (sending.isError && !isOffline ? messageOf(sending.error) : null)
  const footer = (
    <>
      <SuspensionNotice />
      <OfflineNotice message={t('trades.offer.offline')} />
      {problem && <Notice tone="lose" icon="alert-circle-outline" message={problem} />}
      <Button
        label={t('trades.offer.send')}
        disabled={isOffline || isSuspended || obstacle !== null || items.length === 0}
        isBusy={sending.isPending}
        onPress={() => whenSignedIn(() => sending.mutate(items, { onSuccess: showSent }))}
      />
    </>
  )

  return (
    <Screen title={t('trades.offer.title')} footer={trade && footer}>
      {trade ? <OfferEditor trade={trade} items={items} onChange={setItems} /> : <NoTrade {...loading} />}
    </Screen>
  )
}
