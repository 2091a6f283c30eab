import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: trades
export default function SavedTradesScreen(): ReactElement {
  return <Screen title="SavedTrades">{null}</Screen>
}
