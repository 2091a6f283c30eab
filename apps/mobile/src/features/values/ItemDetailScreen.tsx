import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: values
export default function ItemDetailScreen(): ReactElement {
  return <Screen title="ItemDetail">{null}</Screen>
}
