import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { openSignIn } from '@/lib/gates'
import { useMe } from '@/lib/session'

/** The way back to the question, for a player who has left it unanswered. */
export default function AgeNotice(): ReactElement | null {
  const { t } = useTranslation()
  if (useMe()?.hasAge !== false) return null
  return (
    <Notice message={t('account.birth.missing')}>
      <Button variant="secondary" size="sm" label={t('account.birth.answer')} onPress={() => openSignIn()} />
    </Notice>
  )
}
