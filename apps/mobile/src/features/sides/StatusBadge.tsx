import type { OfferStatus, TradeStatus } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import type { Tone } from '@/components/tones'

export type Status = TradeStatus | OfferStatus | 'waiting' | 'calledOff'

const STATUS_TONES: Partial<Record<Status, Tone>> = {
  open: 'win',
  accepted: 'win',
  pending: 'warn',
  completed: 'brand',
  hidden: 'lose',
}

export default function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation()
  return <Badge tone={STATUS_TONES[status]} label={t(`trade.statuses.${status}`)} />
}
