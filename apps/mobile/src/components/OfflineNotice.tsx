import type { ReactElement } from 'react'
import { useIsOffline } from '@/lib/connection'
import Notice from './Notice'

/** Shown only while offline. The message says what that means on this screen. */
export default function OfflineNotice({ message, className }: { message: string; className?: string }): ReactElement | null {
  return useIsOffline() ? <Notice tone="warn" icon="cloud-offline-outline" message={message} className={className} /> : null
}
