import type { ReactElement } from 'react'

// PENDING: chat
/** Runs for as long as the app does. */
export default function ChatService(): ReactElement | null {
  return null
}
