import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { endTrade, type TradeEnding } from '@/features/trades/api'
import ActionButton from './ActionButton'

export default function EndButton({ tradeId, ending }: { tradeId: string; ending: TradeEnding }): ReactElement {
  const { t } = useTranslation()
  const action = t(`trades.${ending}.action`)
  const isDestructive = ending === 'close'
  return (
    <ActionButton
      variant={isDestructive ? 'danger' : 'primary'}
      label={action}
      done={t(`trades.${ending}.done`)}
      question={{ title: t(`trades.${ending}.title`), message: t(`trades.${ending}.message`), action, isDestructive }}
      send={() => endTrade(tradeId, ending)}
      className="grow"
    />
  )
}
