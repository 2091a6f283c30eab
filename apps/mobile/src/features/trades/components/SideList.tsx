import { appraise, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import Card from '@/components/commons/Card'
import Section from '@/components/commons/Section'
import Text from '@/components/commons/Text'
import { valueText } from '@/components/item/itemText'
import { useCatalogue } from '@/store/catalogue'
import ItemRows from './ItemRows'

interface SideListProps {
  title: string
  lines: TradeLine[]
  /** The total when the trade was completed. Today's values are then left out, as they may not add up to it. */
  keptTotal?: number
}

export default function SideList({ title, lines, keptTotal }: SideListProps): ReactElement {
  const { give, unlisted } = appraise({ give: lines, get: [] }, useCatalogue())
  const total = keptTotal ?? (unlisted.length > 0 ? undefined : give)
  return (
    <Card role="group" aria-label={title}>
      <Section title={title} aside={<Text variant="figure">{valueText(total)}</Text>}>
        <ItemRows lines={lines} hasValues={keptTotal === undefined} />
      </Section>
    </Card>
  )
}
