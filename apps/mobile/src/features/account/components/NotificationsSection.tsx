import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform, View } from 'react-native'
import Button from '@/components/commons/Button'
import Notice from '@/components/commons/Notice'
import Section from '@/components/commons/Section'
import SwitchRow from '@/components/commons/SwitchRow'
import { pushGateway, type NotificationKind } from '@/lib/platform/pushGateway'
import { useNotificationSettings } from '@/store/notificationSettings'

const KINDS: NotificationKind[] = ['reminders', 'boosts', 'chat']

export default function NotificationsSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation()
  const settings = useNotificationSettings()
  const { mutate: askPermission, data: isAllowed } = useMutation({ mutationFn: () => pushGateway.register(userId) })

  const change = (kind: NotificationKind, isOn: boolean): void => {
    useNotificationSettings.setState({ [kind]: isOn })
    if (isOn) askPermission()
  }

  return (
    <Section title={t('account.settings.notifications')}>
      <View>
        {KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`account.settings.kinds.${kind}`)}
            isOn={settings[kind]}
            onChange={(isOn) => change(kind, isOn)}
          />
        ))}
      </View>
      {isAllowed === undefined && (
        <Button variant="soft" size="sm" label={t('account.settings.allow')} onPress={() => askPermission()} />
      )}
      {isAllowed === true && <Notice tone="win" icon="checkmark-circle-outline" message={t('account.settings.allowed')} />}
      {isAllowed === false && (
        <Notice tone="warn" icon="notifications-off-outline" message={t('account.settings.notAllowed')}>
          {Platform.OS !== 'web' && (
            <Button variant="secondary" size="sm" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
    </Section>
  )
}
