import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: tracker
export default function GrowthTableScreen(): ReactElement {
  return <Screen title="GrowthTable">{null}</Screen>
}
