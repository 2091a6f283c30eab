import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useUnsaved } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'

const forgetUnsaved = (): void => useUnsaved.setState({ lines: [] })

export default function TrackerNotices(): ReactElement {
  const { t } = useTranslation()
  const { lines } = useUnsaved()
  const isPro = useIsPro()
  return (
    <>
      {lines.length > 0 && (
        <Notice tone="lose" icon="alert-circle-outline" message={lines.join('\n')}>
          <Button size="sm" variant="secondary" label={t('tracker.gotIt')} onPress={forgetUnsaved} />
        </Notice>
      )}
      {!isPro && (
        <Notice tone="brand" icon="lock-closed-outline" message={t('tracker.lapsed')}>
          <Button size="sm" label={t('tracker.renew')} onPress={() => goTo('Paywall')} />
        </Notice>
      )}
    </>
  )
}
