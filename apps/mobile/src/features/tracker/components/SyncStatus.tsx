import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import { usePetQueue } from '@/features/tracker/store'
import { useIsOffline } from '@/lib/connection'
import { useIsPro } from '@/lib/session'

/** A badge and not a banner, which would push the cards away from under the thumb when the network drops. */
export default function SyncStatus(): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const isHeld = !useIsPro() || isOffline
  const total = usePetQueue(({ edits }) => (isHeld ? edits.length : Math.min(edits.length, 1)))

  if (isHeld && total > 0) return <Badge tone="warn" icon="cloud-offline-outline" label={t('tracker.sync.waiting', { total })} />
  if (isOffline) return <Badge tone="warn" icon="cloud-offline-outline" label={t('tracker.sync.offline')} />
  return (
    <Badge
      icon={total > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
      label={t(total > 0 ? 'tracker.sync.saving' : 'tracker.sync.saved')}
    />
  )
}
