import { isTakingOffers, type Verdict } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import VerdictBadge from './VerdictBadge'

export default function TradeVerdict({ trade, verdict }: { trade: TradeSummary; verdict: Verdict | null }): ReactElement {
  const { t } = useTranslation()
  return isTakingOffers(trade) ? <Badge tone="brand" label={t('trade.takingOffers')} /> : <VerdictBadge verdict={verdict} />
}
