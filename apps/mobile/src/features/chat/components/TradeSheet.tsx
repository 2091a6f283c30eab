import { sidesFor } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { sendableTradesQuery } from '@/features/chat/api'
import { SidesSummary } from '@/features/sides'
import { useMe } from '@/lib/session'

interface TradeSheetProps {
  conversationId: string
  onPick: (trade: TradeSummary) => void
  onClose: () => void
}

/** Picks one of the two players' open trades, to send as a card. */
export default function TradeSheet({ conversationId, onPick, onClose }: TradeSheetProps): ReactElement {
  const { t } = useTranslation()
  const myId = useMe()?.id
  const query = useQuery(sendableTradesQuery(conversationId))

  const pick = (trade: TradeSummary): void => {
    onPick(trade)
    onClose()
  }

  return (
    <Sheet title={t('chat.sendTrade')} onClose={onClose} scrolls={false}>
      <QueryList
        query={query}
        rows={query.data?.trades}
        keyExtractor={({ id }) => id}
        renderItem={({ item: trade }) => (
          <Card onPress={() => pick(trade)} className="gap-2">
            <Text variant="label">
              {trade.owner.id === myId ? t('chat.myTrade') : t('chat.peerTrade', { name: trade.owner.displayName })}
            </Text>
            <SidesSummary sides={sidesFor(trade, myId)} />
          </Card>
        )}
        empty={<EmptyState icon="swap-horizontal" title={t('chat.noTradesTitle')} hint={t('chat.noTradesHint')} />}
      />
    </Sheet>
  )
}
