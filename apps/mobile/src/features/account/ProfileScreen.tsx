import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: account
export default function ProfileScreen(): ReactElement {
  return (
    <Screen title="Profile" isTab>
      {null}
    </Screen>
  )
}
