import { useEffect, type ReactElement } from 'react'
import { useMe } from '@/lib/session'
import { runLiveChat } from './liveChat'
import { useUnreadNotification } from './useUnreadNotification'

/** Runs for as long as the app does. */
export default function ChatService(): ReactElement | null {
  const myId = useMe()?.id
  useEffect(() => (myId ? runLiveChat(myId) : undefined), [myId])
  useUnreadNotification(myId)
  return null
}
