import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Sheet from '@/components/Sheet'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import Breakdown from './Breakdown'

export default function CloserLook({ trade }: { trade: PricedTrade }): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const title = t('calculator.context.title')
  return (
    <MenuCard>
      <MenuRow icon="pie-chart-outline" label={title} hint={t('calculator.context.hint')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Breakdown trade={trade} />
        </Sheet>
      )}
    </MenuCard>
  )
}
