import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: trades
export default function CreateTradeScreen(): ReactElement {
  return <Screen title="CreateTrade">{null}</Screen>
}
