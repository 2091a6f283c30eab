import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: account
export default function PaywallScreen(): ReactElement {
  return <Screen title="Paywall">{null}</Screen>
}
