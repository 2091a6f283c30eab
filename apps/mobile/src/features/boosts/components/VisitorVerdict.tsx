import { appraise, isTakingOffers, swapSides } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { setDraft } from '@/features/calculator'
import { useCatalogue } from '@/features/items'
import { VERDICT_ICONS } from '@/features/sides'
import { goToTab } from '@/lib/navigation'

export default function VisitorVerdict({ trade, onLeave }: { trade: TradeSummary; onLeave: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const { verdict } = appraise(swapSides(trade), useCatalogue())

  const openFixes = (): void => {
    setDraft(trade)
    onLeave()
    goToTab('Calculator')
  }

  if (isTakingOffers(trade)) return null
  if (!verdict) return <Notice tone="neutral" message={t('boosts.sheet.verdicts.none')} />
  return (
    <Notice tone={verdict} icon={VERDICT_ICONS[verdict]} message={t(`boosts.sheet.verdicts.${verdict}`)}>
      {verdict === 'lose' && (
        <Button variant="secondary" size="sm" icon="calculator-outline" label={t('boosts.sheet.fix')} onPress={openFixes} />
      )}
    </Notice>
  )
}
