import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: feed
export default function TradesScreen(): ReactElement {
  return (
    <Screen title="Trades" isTab>
      {null}
    </Screen>
  )
}
