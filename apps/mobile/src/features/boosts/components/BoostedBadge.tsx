import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'

export default function BoostedBadge(): ReactElement {
  const { t } = useTranslation()
  return <Badge tone="boost" icon="rocket" label={t('boosts.boosted')} />
}
