import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import { boostAllowanceQuery, startBoost } from '@/features/boosts/api'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import { messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { queryClient } from '@/lib/api/queryClient'
import { confirm } from '@/lib/confirm'
import { useIsOffline } from '@/lib/connection'
import { useWhen } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { toast } from '@/lib/toasts'

/** The first boost is the moment to ask. Each new reading of the allowance sets the notification, so one follows the answer. */
const askToNotify = async (userId: string): Promise<void> => {
  if (useNotificationSettings.getState().boosts && (await pushGateway.register(userId)))
    await queryClient.invalidateQueries(boostAllowanceQuery)
}

const confirmShort = (length: string): Promise<boolean> =>
  confirm({
    title: i18n.t('boosts.sheet.shortTitle', { length }),
    message: i18n.t('boosts.sheet.shortMessage'),
    action: i18n.t('boosts.sheet.shortAction'),
  })

interface BoostActionProps {
  trade: TradeSummary
  /** How long the boost would last, when that is less than all of it. */
  shortLength: string | undefined
  onDone: () => void
}

/** The button that spends a boost, with whatever stands in its way. */
export default function BoostAction({ trade, shortLength, onDone }: BoostActionProps): ReactElement {
  const { t } = useTranslation()
  const when = useWhen()
  const isOffline = useIsOffline()
  const allowance = useBoostAllowance()
  const runningUntil = allowance?.recent.find(({ tradeId }) => tradeId === trade.id)?.endsAt
  const isRunning = useIsBefore(runningUntil)

  const boost = useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => startBoost(trade.id),
    onSuccess: () => {
      toast.success(t('boosts.sheet.started'))
      void askToNotify(trade.owner.id)
      onDone()
    },
    onSettled: () => void refresh('trades'),
  })

  const start = async (): Promise<void> => {
    if (!shortLength || (await confirmShort(shortLength))) boost.mutate()
  }

  // The reply was lost, or another device boosted it.
  if (runningUntil && isRunning && !boost.isPending)
    return (
      <>
        <Notice tone="boost" icon="rocket" message={t('boosts.sheet.running', { time: when(runningUntil) })} />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    )

  const obstacle = !boost.isPending && allowance?.obstacle
  const problem = obstacle ? `${obstacle.title}. ${obstacle.hint}` : boost.error && !isOffline && messageOf(boost.error)
  return (
    <>
      <OfflineNotice message={t('boosts.sheet.offline')} />
      {problem ? <Notice tone={obstacle ? 'warn' : 'lose'} message={problem} /> : null}
      <Button
        icon="rocket-outline"
        label={t('boosts.sheet.start')}
        disabled={isOffline || Boolean(obstacle)}
        isBusy={boost.isPending}
        onPress={start}
      />
    </>
  )
}
