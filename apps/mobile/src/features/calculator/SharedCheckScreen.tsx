import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: calculator
export default function SharedCheckScreen(): ReactElement {
  return <Screen title="SharedCheck">{null}</Screen>
}
