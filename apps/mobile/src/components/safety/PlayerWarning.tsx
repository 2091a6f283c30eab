import type { ReactElement } from 'react'

// PENDING: safety
/** For Pro viewers: a banner when this player is listed as a scammer or the account is new. */
export default function PlayerWarning(_props: { userId: string }): ReactElement | null {
  return null
}
