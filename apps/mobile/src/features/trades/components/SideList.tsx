import { appraise, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import Card from '@/components/Card'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { useCatalogue, valueText } from '@/features/items'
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
