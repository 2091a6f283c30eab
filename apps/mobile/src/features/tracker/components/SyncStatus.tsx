import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import { usePetQueue } from '@/features/tracker/store'
import { useIsOffline } from '@/lib/connection'
import { useIsPro } from '@/lib/session'

const HELD = { tone: 'warn', icon: 'cloud-offline-outline' } as const
const LOOKS = {
  waiting: HELD,
  offline: HELD,
  saving: { icon: 'cloud-upload-outline' },
  saved: { icon: 'cloud-done-outline' },
} as const

/** A badge and not a banner, which would push the cards away from under the thumb when the network drops. */
export default function SyncStatus(): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const isHeld = !useIsPro() || isOffline
  const total = usePetQueue(({ edits }) => (isHeld ? edits.length : Math.min(edits.length, 1)))
  const state = total > 0 ? (isHeld ? 'waiting' : 'saving') : isOffline ? 'offline' : 'saved'
  return <Badge {...LOOKS[state]} label={t(`tracker.sync.${state}`, { total })} className="mr-2.5 max-w-[45%]" />
}
