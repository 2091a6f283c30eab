import { applyFix, roundedUp, spareLinesOf, suggestFixes, type TradeSides } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Section from '@/components/Section'
import Text from '@/components/Text'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { amountText } from '@/features/calculator/verdictText'
import { useHoldings } from '@/features/picker'
import { goTo } from '@/lib/navigation'
import FixCard from './FixCard'

const SHOWN_AT_FIRST = 3

interface FixesProps {
  trade: PricedTrade
  onChange: (sides: TradeSides) => void
}

/** What is missing, and the ways to Fair that take one tap. With only the give side, they are what it could get. */
export default function Fixes({ trade: { sides, reading, explanation }, onChange }: FixesProps): ReactElement | null {
  const { t } = useTranslation()
  const { shortfall, noVerdict } = explanation
  const [shown, setShown] = useState(SHOWN_AT_FIRST)
  const holdings = useHoldings()
  const owned = spareLinesOf(holdings)
  if (!shortfall && noVerdict !== 'emptyGet') return null

  const fixes = suggestFixes(sides, reading.catalogue, { owned, valueSet: reading.valueSet })
  const missing =
    shortfall && t(`calculator.fixes.missing.${shortfall.side}`, { amount: amountText(roundedUp(shortfall.units), reading) })
  return (
    <Section
      title={t(`calculator.fixes.titles.${shortfall?.side ?? 'ideas'}`)}
      aside={missing && <Text variant="meta">{missing}</Text>}
    >
      {fixes.slice(0, shown).map((fix, at) => (
        <FixCard
          key={at}
          fix={fix}
          action={t(shortfall ? `calculator.fixes.${fix.action}.${fix.side}` : 'calculator.fixes.askFor')}
          reading={reading}
          onPress={() => onChange(applyFix(sides, fix))}
        />
      ))}
      {fixes.length > shown && (
        <Button variant="ghost" size="sm" label={t('calculator.fixes.more')} onPress={() => setShown(Infinity)} />
      )}
      {shortfall?.side === 'give' && owned.length === 0 ? (
        <MenuCard>
          <MenuRow
            icon="bag-handle-outline"
            label={t('calculator.fixes.listItems')}
            hint={t('calculator.fixes.listItemsHint')}
            onPress={() => goTo('MyItems')}
          />
        </MenuCard>
      ) : (
        fixes.length === 0 && <Text variant="meta">{t('calculator.fixes.none')}</Text>
      )}
    </Section>
  )
}
