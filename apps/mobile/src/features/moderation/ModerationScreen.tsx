import type { ReactElement } from 'react'
import Screen from '@/components/commons/Screen'

// PENDING: moderation
export default function ModerationScreen(): ReactElement {
  return <Screen title="Moderation">{null}</Screen>
}
