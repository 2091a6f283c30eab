import { displayValue } from '@pet-trade/core'
import type { Mover } from '@pet-trade/core/api/analytics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ItemLink from './ItemLink'
import MoveBadge from './MoveBadge'
import Panel from './Panel'

export default function Movers({ movers }: { movers: Mover[] }): ReactElement {
  const { t } = useTranslation()
  return (
    <Panel title={t('analytics.movers')} period={t('analytics.lastWeek')} lack={movers.length === 0 && t('analytics.noMovers')}>
      {movers.map(({ itemId, form, from, to }) => (
        <ItemLink
          key={itemId}
          itemId={itemId}
          form={form}
          hint={t('analytics.move', { from: displayValue(from), to: displayValue(to) })}
        >
          <MoveBadge from={from} to={to} />
        </ItemLink>
      ))}
    </Panel>
  )
}
