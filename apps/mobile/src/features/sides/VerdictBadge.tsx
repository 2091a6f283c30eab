import type { Verdict } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import type { IconName } from '@/components/Icon'

export const VERDICT_ICONS: Record<Verdict, IconName> = { win: 'trophy', fair: 'checkmark-circle', lose: 'arrow-down-circle' }

export default function VerdictBadge({ verdict }: { verdict: Verdict | null }): ReactElement {
  const { t } = useTranslation()
  if (!verdict) return <Badge icon="help-circle-outline" label={t('trade.noVerdict')} />
  return <Badge tone={verdict} icon={VERDICT_ICONS[verdict]} label={t(`trade.verdicts.${verdict}`)} />
}
