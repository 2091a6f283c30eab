import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: chat
export default function ChatScreen(): ReactElement {
  return (
    <Screen title="Chat" isTab>
      {null}
    </Screen>
  )
}
