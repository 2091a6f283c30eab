import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: chat
export default function ThreadScreen(): ReactElement {
  return <Screen title="Thread">{null}</Screen>
}
