import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: catalogue-admin
export default function EditItemScreen(): ReactElement {
  return <Screen title="EditItem">{null}</Screen>
}
