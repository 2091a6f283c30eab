import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: chat
export default function BlockedPlayersScreen(): ReactElement {
  return <Screen title="BlockedPlayers">{null}</Screen>
}
