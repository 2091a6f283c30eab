import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import Highlight from './Highlight'

/** When the player can boost next. */
export default function NextBoost(): ReactElement | null {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const allowance = useBoostAllowance()

  if (!isPro)
    return (
      <Highlight title={t('boosts.mine.proOnly')} hint={t('boosts.mine.proHint')}>
        <Button size="sm" label={t('common.seePro')} onPress={() => goTo('Paywall')} />
      </Highlight>
    )
  if (!allowance) return null
  if (allowance.obstacle) return <Highlight icon="time-outline" {...allowance.obstacle} />
  return (
    <Highlight title={t('boosts.mine.ready')} hint={t('boosts.mine.readyHint')}>
      <Button size="sm" label={t('boosts.mine.choose')} onPress={() => goTo('MyTrades')} />
    </Highlight>
  )
}
