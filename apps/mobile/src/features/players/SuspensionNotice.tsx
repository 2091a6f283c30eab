import type { ReactElement } from 'react'
import Notice from '@/components/Notice'
import { useSuspensionMessage } from './suspension'

export default function SuspensionNotice(): ReactElement | null {
  const message = useSuspensionMessage()
  return message ? <Notice tone="lose" icon="ban-outline" message={message} /> : null
}
