import { decodeTrade, swapSides } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import ChipGroup from '@/components/ChipGroup'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useCatalogueStore } from '@/features/items'
import { useIsOffline } from '@/lib/connection'
import { goToTab, type ScreenProps } from '@/lib/navigation'
import Breakdown from './components/details/Breakdown'
import Falling from './components/details/Falling'
import CautionLine from './components/verdict/CautionLine'
import VerdictCard from './components/verdict/VerdictCard'
import { priceTrade } from './pricedTrade'
import { plainReading } from './reading'
import { replaceDraft } from './replaceDraft'

const VIEWPOINTS = ['sender', 'other'] as const

/** A trade from a link, priced from current values. It touches the draft only when asked to. */
export default function SharedCheckScreen({ route }: ScreenProps<'SharedCheck'>): ReactElement {
  const { t } = useTranslation()
  const { catalogue, isChecked } = useCatalogueStore()
  const isOffline = useIsOffline()
  const [viewpoint, setViewpoint] = useState<(typeof VIEWPOINTS)[number]>('sender')
  const decoded = decodeTrade(route.params.code, catalogue)

  // A verdict from saved or starter values might change in front of the player.
  if (decoded && !isChecked && !isOffline)
    return (
      <Screen title={t('calculator.link.title')}>
        <Skeleton />
      </Screen>
    )
  if (!decoded || decoded.missing.length > 0) {
    const problem = decoded ? 'missing' : 'damaged'
    return (
      <Screen title={t('calculator.link.title')}>
        <OfflineNotice message={t('common.savedValues')} />
        <EmptyState icon="unlink-outline" title={t(`calculator.link.${problem}`)} hint={t(`calculator.link.${problem}Hint`)}>
          <Button variant="secondary" label={t('calculator.link.toCalculator')} onPress={() => goToTab('Calculator')} />
        </EmptyState>
      </Screen>
    )
  }

  const trade = priceTrade(viewpoint === 'sender' ? decoded.sides : swapSides(decoded.sides), plainReading(catalogue))
  const open = (): void => {
    replaceDraft(trade.sides)
    goToTab('Calculator')
  }

  return (
    <Screen
      title={t('calculator.link.title')}
      footer={<Button icon="calculator-outline" label={t('calculator.link.open')} onPress={open} />}
    >
      <OfflineNotice message={t('common.savedValues')} />
      <ChipGroup
        fills
        label={t('calculator.link.side')}
        options={VIEWPOINTS}
        value={viewpoint}
        labelOf={(option) => t(`calculator.link.sides.${option}`)}
        onChange={setViewpoint}
        className="-my-2"
      />
      <VerdictCard trade={trade} />
      <CautionLine trade={trade} />
      <Falling trade={trade} />
      <Breakdown trade={trade} />
      <Notice icon="shield-checkmark-outline" message={t('calculator.link.priced')} />
    </Screen>
  )
}
