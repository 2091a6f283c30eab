import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: account
export default function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>
}
