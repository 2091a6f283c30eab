import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import { suspendedUntilText, suspensionText, useSuspension } from './suspension'

/** A reason can fill half a small screen, so it is left out where the notice is pinned over a form. */
export default function SuspensionNotice({ hasReason }: { hasReason?: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const suspension = useSuspension()
  if (!suspension) return null
  const message = hasReason
    ? suspensionText(suspension)
    : `${suspendedUntilText(suspension)} ${t('moderation.suspension.seeWhy')}`
  return <Notice tone="lose" icon="ban-outline" message={message} />
}
