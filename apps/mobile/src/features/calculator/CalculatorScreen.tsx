import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: calculator
export default function CalculatorScreen(): ReactElement {
  return (
    <Screen title="Calculator" isTab>
      {null}
    </Screen>
  )
}
