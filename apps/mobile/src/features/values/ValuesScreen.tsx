import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: lead
export default function ValuesScreen(): ReactElement {
  return (
    <Screen title="Values" isTab>
      {null}
    </Screen>
  )
}
