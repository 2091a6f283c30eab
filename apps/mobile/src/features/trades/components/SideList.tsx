import { appraise, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { useCatalogue, valueText } from '@/features/items'
import ItemRows from './ItemRows'

interface SideListProps {
  title: string
  lines: TradeLine[]
  /** The total when the trade was completed. Today's values are then left out, as they may not add up to it. */
  kept?: { total: number | undefined }
}

export default function SideList({ title, lines, kept }: SideListProps): ReactElement {
  const { t } = useTranslation()
  const { give, unlisted } = appraise({ give: lines, get: [] }, useCatalogue())
  const total = kept ? kept.total : unlisted.length > 0 ? undefined : give
  return (
    <Card role="group" aria-label={title}>
      <Section title={title} aside={total !== 0 && <Text variant="figure">{valueText(total)}</Text>}>
        {lines.length > 0 ? (
          <ItemRows lines={lines} hasValues={!kept && lines.length > 1} />
        ) : (
          <Text variant="meta">{t(kept ? 'trade.notKept' : 'trade.anyOffer')}</Text>
        )}
      </Section>
    </Card>
  )
}
