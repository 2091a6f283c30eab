import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { PlayerWarning } from '@/features/scams'
import { answerOffer } from '@/features/trades/api'
import type { Viewpoint } from '@/features/trades/viewpoint'
import ActionButton from './ActionButton'
import RatePartner from './RatePartner'

/** Where a trade that is no longer open stands, and what the viewer does next. */
export default function NextStep({ view: { trade, isOwner, deal, partner } }: { view: Viewpoint }): ReactElement | null {
  const { t } = useTranslation()
  if (trade.status === 'open') return null
  if (trade.status === 'hidden') return <Notice tone="lose" icon="eye-off-outline" message={t('trades.detail.hidden')} />
  if (trade.status === 'closed') return <Notice tone="neutral" message={t('trades.detail.closed')} />
  if (trade.status === 'completed') return partner ? <RatePartner trade={trade} name={partner.displayName} /> : null
  if (!deal || !partner) return <Notice tone="warn" message={t('trades.detail.taken')} />

  const action = t('trades.callOff.action')
  return (
    <Card>
      <Section title={t('trades.deal.title')}>
        {isOwner && <PlayerWarning userId={partner.id} />}
        <Text>{t('trades.deal.steps', { username: partner.gameUsername })}</Text>
        {!isOwner && <Text variant="meta">{t('trades.deal.ownerCompletes', { name: partner.displayName })}</Text>}
        <ActionButton
          variant="secondary"
          size="sm"
          label={action}
          done={t('trades.callOff.done')}
          question={{ title: t('trades.callOff.title'), message: t('trades.callOff.message'), action, isDestructive: true }}
          send={() => answerOffer(deal.id, 'call-off')}
        />
      </Section>
    </Card>
  )
}
