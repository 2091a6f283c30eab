import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'

export default function ProBadge(): ReactElement {
  const { t } = useTranslation()
  return <Badge tone="brand" icon="diamond" label={t('common.pro')} />
}
