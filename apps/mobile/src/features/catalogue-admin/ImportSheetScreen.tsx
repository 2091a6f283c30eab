import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: catalogue-admin
export default function ImportSheetScreen(): ReactElement {
  return <Screen title="ImportSheet">{null}</Screen>
}
