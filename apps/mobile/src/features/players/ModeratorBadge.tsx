import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'

export default function ModeratorBadge(): ReactElement {
  const { t } = useTranslation()
  return <Badge tone="fair" icon="shield-checkmark" label={t('account.profile.moderator')} />
}
