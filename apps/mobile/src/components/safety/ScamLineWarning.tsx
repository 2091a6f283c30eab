import type { ReactElement } from 'react'

// PENDING: safety
/** For Pro viewers: a warning when another player's text holds a well-known scam line. */
export default function ScamLineWarning(_props: { text: string }): ReactElement | null {
  return null
}
