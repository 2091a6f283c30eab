import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: scams
export default function ReportScamScreen(): ReactElement {
  return <Screen title="ReportScam">{null}</Screen>
}
