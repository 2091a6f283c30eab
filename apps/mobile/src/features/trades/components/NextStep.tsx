import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { usernameOf } from '@/features/players'
import { answerOffer } from '@/features/trades/api'
import type { Viewpoint } from '@/features/trades/viewpoint'
import { dayAndClockText } from '@/lib/dates'
import { toast } from '@/lib/toasts'
import ActionButton from './ActionButton'
import RatePartner from './RatePartner'

/** Where a trade stands, and what the viewer does next. */
export default function NextStep({
  view: { trade, viewerId, isOwner, deal, contact, partner },
}: {
  view: Viewpoint
}): ReactElement | null {
  const { t } = useTranslation()
  if (trade.status === 'open') {
    const count = trade.offers.filter(({ status, from }) => status === 'pending' && (isOwner || from.id === viewerId)).length
    const message = t(isOwner ? 'trades.offers.waitForYou' : 'trades.offers.waitForOwner', { count })
    return count > 0 ? <Notice icon="hand-left-outline" message={message} /> : null
  }
  if (trade.status === 'hidden') return <Notice tone="lose" icon="eye-off-outline" message={t('trades.detail.hidden')} />
  if (trade.status === 'closed') return <Notice tone="neutral" message={t('trades.detail.closed')} />
  if (trade.status === 'completed' && !contact) return <Notice tone="neutral" message={t('trades.detail.partnerGone')} />
  if (trade.status === 'completed') return partner ? <RatePartner trade={trade} name={partner.displayName} /> : null
  if (!deal || !partner) return <Notice tone="warn" message={t('trades.detail.taken')} />

  const action = t('trades.callOff.action')
  const deadline = { name: partner.displayName, time: dayAndClockText(trade.closesAt) }
  const username = usernameOf(partner)
  const copy = async (text: string): Promise<void> =>
    (await setStringAsync(text)) ? toast.success(t('common.copied')) : toast.error(t('common.notCopied'))
  return (
    <Card>
      <Section title={t('trades.deal.title')}>
        <Text>{username ? t('trades.deal.steps', { username }) : t('trades.deal.noUsername')}</Text>
        <Notice
          tone="warn"
          icon="time-outline"
          message={t(isOwner ? 'trades.deal.youComplete' : 'trades.deal.ownerCompletes', deadline)}
        />
        <View className="flex-row flex-wrap gap-2">
          {username && (
            <Button
              variant="soft"
              size="sm"
              icon="copy-outline"
              label={t('trades.deal.copy')}
              onPress={() => copy(username)}
              className="grow"
            />
          )}
          <ActionButton
            className="grow"
            variant="secondary"
            size="sm"
            label={action}
            done={t('trades.callOff.done')}
            question={{ title: t('trades.callOff.title'), message: t('trades.callOff.message'), action, isDestructive: true }}
            send={() => answerOffer(deal.id, 'call-off')}
          />
        </View>
      </Section>
    </Card>
  )
}
