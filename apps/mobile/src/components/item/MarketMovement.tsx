import type { Form } from '@pet-trade/core'
import type { ReactElement } from 'react'

// PENDING: analytics
/** For Pro, on Item Detail: the offer count and the 24-hour change. */
export default function MarketMovement(_props: { itemId: string; form: Form }): ReactElement | null {
  return null
}
