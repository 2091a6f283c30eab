import type { TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'

// PENDING: calculator
/** One editable side of a trade: nine slots with their picker, editor and total. */
export default function SideGrid(_props: {
  title: string
  lines: TradeLine[]
  onChange: (lines: TradeLine[]) => void
  isOwn?: boolean
}): ReactElement | null {
  return null
}
