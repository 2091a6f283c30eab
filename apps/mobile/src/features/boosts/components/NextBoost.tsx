import { SECOND_MS } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { lengthText } from '@/features/boosts/lengthText'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import { dayAndClockText } from '@/lib/dates'
import { useNow } from '@/lib/hooks/useNow'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'

function Panel({ title, hint, children }: { title: string; hint: string; children?: ReactNode }): ReactElement {
  return (
    <View className="bg-tint my-2 gap-3 rounded-xl p-3">
      <View className="gap-0.5">
        <Text variant="heading" className="text-brand">
          {title}
        </Text>
        <Text variant="meta">{hint}</Text>
      </View>
      {children}
    </View>
  )
}

function Wait({ until }: { until: string }): ReactElement {
  const { t } = useTranslation()
  const length = lengthText(Date.parse(until) - useNow(10 * SECOND_MS))
  return <Panel title={t('boosts.mine.next', { length })} hint={t('boosts.nextReady', { time: dayAndClockText(until) })} />
}

/** When the player can boost next. */
export default function NextBoost(): ReactElement | null {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const allowance = useBoostAllowance()

  if (!isPro)
    return (
      <Panel title={t('boosts.mine.proOnly')} hint={t('boosts.mine.proHint')}>
        <Button size="sm" label={t('common.seePro')} onPress={() => goTo('Paywall')} />
      </Panel>
    )
  if (!allowance) return null
  if (allowance.isBarred) return <Panel title={t('boosts.mine.barred')} hint={t('boosts.sheet.barred')} />
  if (allowance.left === 0) return <Wait until={allowance.resetsAt} />
  return (
    <Panel title={t('boosts.mine.ready')} hint={t('boosts.mine.readyHint')}>
      <Button size="sm" icon="rocket-outline" label={t('boosts.mine.choose')} onPress={() => goTo('MyTrades')} />
    </Panel>
  )
}
