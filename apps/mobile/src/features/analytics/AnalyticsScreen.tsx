import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: analytics
export default function AnalyticsScreen(): ReactElement {
  return <Screen title="Analytics">{null}</Screen>
}
