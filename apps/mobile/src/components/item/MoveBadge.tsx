import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/commons/Badge'

/** How far a value moved from `from`, which is above zero. */
export default function MoveBadge({ from, to }: { from: number; to: number }): ReactElement {
  const { t } = useTranslation()
  if (from === to) return <Badge label={t('analytics.market.noChange')} />
  const size = (Math.abs(to - from) * 100) / from
  const percent = size < 10 ? Number(size.toPrecision(2)) : Math.round(size)
  return to > from ? (
    <Badge tone="win" icon="arrow-up" label={t('analytics.up', { percent })} />
  ) : (
    <Badge tone="lose" icon="arrow-down" label={t('analytics.down', { percent })} />
  )
}
