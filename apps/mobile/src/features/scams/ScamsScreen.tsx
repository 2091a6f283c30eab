import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: scams
export default function ScamsScreen(): ReactElement {
  return <Screen title="Scams">{null}</Screen>
}
