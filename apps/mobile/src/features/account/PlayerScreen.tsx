import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: account
export default function PlayerScreen(): ReactElement {
  return <Screen title="Player">{null}</Screen>
}
