import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: tracker
export default function TrackerScreen(): ReactElement {
  return <Screen title="Tracker">{null}</Screen>
}
