import type { Ranking as Entries } from '@pet-trade/core/api/analytics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Text from '@/components/Text'
import ItemLink from './ItemLink'
import Panel from './Panel'

export default function Ranking({ title, ranking }: { title: string; ranking: Entries }): ReactElement {
  const { t } = useTranslation()
  return (
    <Panel title={title} period={t('analytics.lastDay')} lack={ranking.length === 0 && t('analytics.noActivity')}>
      {ranking.map(({ itemId, count }) => (
        <ItemLink key={itemId} itemId={itemId} share={count / ranking[0]!.count}>
          <Text variant="figure" className="min-w-18 text-right text-base">
            {t('analytics.traders', { count })}
          </Text>
        </ItemLink>
      ))}
    </Panel>
  )
}
