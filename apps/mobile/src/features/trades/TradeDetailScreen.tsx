import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: trades
export default function TradeDetailScreen(): ReactElement {
  return <Screen title="TradeDetail">{null}</Screen>
}
