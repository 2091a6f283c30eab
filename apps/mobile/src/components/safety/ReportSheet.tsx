import type { ReactElement } from 'react'

// PENDING: safety
/** Reports a trade or a message to the moderators. */
export default function ReportSheet(_props: {
  kind: 'trade' | 'message'
  targetId: string
  onClose: () => void
}): ReactElement | null {
  return null
}
