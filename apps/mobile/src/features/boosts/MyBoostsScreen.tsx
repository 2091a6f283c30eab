import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: boosts
export default function MyBoostsScreen(): ReactElement {
  return <Screen title="MyBoosts">{null}</Screen>
}
