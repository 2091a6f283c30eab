import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Text from '@/components/Text'
import { TradeCard } from '@/features/trades'
import { cn } from '@/lib/cn'

interface BubbleProps {
  text?: string | null
  trade?: TradeSummary | null
  isMine: boolean
}

/** What a message holds: dark for the player's own words, outlined for the other's. */
export default function Bubble({ text, trade, isMine }: BubbleProps): ReactElement {
  const look = isMine ? 'bg-bubble self-end rounded-br-md' : 'border-line bg-surface self-start rounded-bl-md border'
  return (
    <View className={cn('max-w-[85%] shrink gap-1', trade && 'w-80')}>
      {trade && <TradeCard trade={trade} />}
      {text ? (
        <View className={cn('max-w-full rounded-2xl px-3 py-2', look)}>
          <Text testID="message-text" selectable className={cn(isMine && 'text-on-mark')}>
            {text}
          </Text>
        </View>
      ) : null}
    </View>
  )
}
