import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import { percentOf } from '@/features/items'

/** How far a value moved from `from`, which is above zero. */
export default function MoveBadge({ from, to }: { from: number; to: number }): ReactElement {
  const { t } = useTranslation()
  if (from === to) return <Badge label={t('analytics.market.noChange')} />
  const percent = percentOf((to - from) / from)
  return to > from ? (
    <Badge tone="win" icon="arrow-up" label={t('item.change.up', { percent })} />
  ) : (
    <Badge tone="lose" icon="arrow-down" label={t('item.change.down', { percent })} />
  )
}
