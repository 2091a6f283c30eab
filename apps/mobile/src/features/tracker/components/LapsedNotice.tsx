import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'

export default function LapsedNotice(): ReactElement | null {
  const { t } = useTranslation()
  if (useIsPro()) return null
  return (
    <Notice tone="brand" icon="lock-closed-outline" message={t('tracker.lapsed')}>
      <Button size="sm" label={t('tracker.renew')} onPress={() => goTo('Paywall')} />
    </Notice>
  )
}
