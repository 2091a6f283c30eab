import { hasReminder } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { reconcileReminders } from '@/features/tracker/reminderSchedule'
import { useTracked } from '@/features/tracker/store'
import { goTo } from '@/lib/navigation'
import { needsExactAlarms, openExactAlarmSettings } from '@/lib/platform/exactAlarms'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway, usePushPermission } from '@/lib/platform/pushGateway'
import { useMe } from '@/lib/session'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { createSavedStore } from '@/lib/storage/savedStore'

const useExactAlarms = createSavedStore(`${PUBLIC_PREFIX}exact-alarms`, { wasOffered: false })

/** Alarms that were set before the permission stay inexact until they are set again. */
const allowExactAlarms = async (): Promise<void> => {
  await openExactAlarmSettings().catch(Linking.openSettings)
  useExactAlarms.setState({ wasOffered: true })
  await reconcileReminders(true)
}

interface ReminderNoticeProps {
  /** Beside the controls for a reminder, where it also says what is merely good to know. */
  isSetting?: boolean
}

/** Says when reminders will not ring, or not on time, and leads to the cure. */
export default function ReminderNotice({ isSetting = false }: ReminderNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const me = useMe()
  const isOn = useNotificationSettings(({ reminders }) => reminders)
  const permission = usePushPermission((state) => state.permission)
  const wasOffered = useExactAlarms((state) => state.wasOffered)
  const hasReminders = useTracked(
    ({ pets, goals }) => pets.some(hasReminder) || goals.some(({ repeat, madeId }) => repeat && !madeId)
  )
  if (!me || !(hasReminders || isSetting)) return null

  const isWeb = Platform.OS === 'web'
  const action = (label: string, run: () => unknown): ReactElement => (
    <Button size="sm" variant="secondary" label={label} onPress={() => run()} />
  )
  const warning = (message: string, cure?: ReactNode): ReactElement => (
    <Notice tone="warn" icon="notifications-off-outline" message={message}>
      {cure}
    </Notice>
  )

  if (!isOn)
    return warning(
      t('tracker.reminder.off'),
      action(t('tracker.reminder.openAppSettings'), () => goTo('Settings'))
    )
  if (permission === 'unsupported') return warning(t('tracker.reminder.unsupported'))
  if (permission === 'denied' && isWeb) return warning(t('tracker.reminder.blockedInBrowser'))
  if (permission === 'denied' || (permission === 'askable' && hasReminders))
    return warning(
      t('tracker.reminder.blocked'),
      <>
        {permission === 'askable' && action(t('tracker.reminder.allow'), () => pushGateway.register(me.id))}
        {!isWeb && action(t('common.openSettings'), () => Linking.openSettings())}
      </>
    )
  if (isWeb) return isSetting ? <Notice message={t('tracker.reminder.whileOpen')} /> : null
  if (!needsExactAlarms() || !hasReminders || (wasOffered && !isSetting)) return null
  return (
    <Notice icon="alarm-outline" message={t('tracker.reminder.inexact')}>
      {action(t('tracker.reminder.allowExact'), allowExactAlarms)}
    </Notice>
  )
}
