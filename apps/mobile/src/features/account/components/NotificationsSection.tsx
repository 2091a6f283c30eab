import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import Button from '@/components/Button'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Notice from '@/components/Notice'
import SwitchRow from '@/components/SwitchRow'
import { WishNoticeSwitch } from '@/features/wishes'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway, usePushPermission } from '@/lib/platform/pushGateway'
import { NOTIFICATION_KINDS, type NotificationKind } from '@/lib/platform/pushTypes'

export default function NotificationsSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation()
  const settings = useNotificationSettings()
  const { permission } = usePushPermission()

  const change = (kind: NotificationKind, isOn: boolean): void => {
    useNotificationSettings.setState({ [kind]: isOn })
    if (isOn) void pushGateway.register(userId)
  }

  return (
    <MenuCard title={t('account.settings.notifications')}>
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`account.settings.kinds.${kind}`)}
          isOn={settings[kind]}
          onChange={(isOn) => change(kind, isOn)}
        />
      ))}
      <WishNoticeSwitch />
      {permission === 'askable' && (
        <MenuRow icon="notifications-outline" label={t('account.settings.allow')} onPress={() => pushGateway.register(userId)} />
      )}
      {permission === 'unsupported' && (
        <Notice className="my-2" icon="notifications-off-outline" message={t('account.settings.unsupported')} />
      )}
      {permission === 'denied' && (
        <Notice className="my-2" tone="warn" icon="notifications-off-outline" message={t('account.settings.notAllowed')}>
          {Platform.OS !== 'web' && (
            <Button variant="secondary" size="sm" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
    </MenuCard>
  )
}
