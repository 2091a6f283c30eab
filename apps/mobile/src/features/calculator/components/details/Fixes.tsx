import { applyFix, lineKeyOf, roundedUp, spareLinesOf, suggestFixes, type Fix } from '@pet-trade/core'
import { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { editDraft } from '@/features/calculator/draft'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { amountText } from '@/features/calculator/verdictText'
import { useHoldings } from '@/features/picker'
import FixCard from './FixCard'

/** "Even it out": what is missing, and the ways to Fair that take one tap. */
export default function Fixes({ trade, onApplied }: { trade: PricedTrade; onApplied: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const { sides, reading } = trade
  const { shortfall } = trade.explanation
  const owned = spareLinesOf(useHoldings())
  const fixes = suggestFixes(sides, reading.catalogue, { owned, set: reading.valueSet })
  if (!shortfall) return null

  const apply = (fix: Fix): void => {
    editDraft(applyFix(sides, fix))
    onApplied()
  }

  return (
    <Section
      title={t('calculator.fixes.title')}
      aside={
        <Text variant="meta">
          {t(`calculator.fixes.missing.${shortfall.side}`, { amount: amountText(roundedUp(shortfall.units), reading) })}
        </Text>
      }
    >
      {fixes.map((fix) => (
        <FixCard key={fix.action + fix.lines.map(lineKeyOf).join()} fix={fix} reading={reading} onPress={() => apply(fix)} />
      ))}
      {fixes.length === 0 && <Text variant="meta">{t('calculator.fixes.none')}</Text>}
    </Section>
  )
}
