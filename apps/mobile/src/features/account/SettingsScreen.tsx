import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { openSignIn } from '@/lib/gates'
import { useMe } from '@/lib/session'
import AccountSection from './components/AccountSection'
import LegalLinks from './components/LegalLinks'
import NotificationsSection from './components/NotificationsSection'
import PlanRow from './components/PlanRow'

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  return (
    <Screen title={t('account.settings.title')}>
      {me && <NotificationsSection userId={me.id} />}
      <MenuCard title={t('account.settings.subscription')}>
        <PlanRow />
      </MenuCard>
      {me ? (
        <AccountSection me={me} />
      ) : (
        <MenuCard title={t('account.settings.account')}>
          <MenuRow icon="log-in-outline" label={t('common.signIn')} onPress={() => openSignIn()} />
        </MenuCard>
      )}
      <MenuCard title={t('account.settings.about')}>
        <Text variant="meta">{t('common.notAffiliated')}</Text>
        <Text variant="caption" className="py-2">
          {t('account.settings.credits')}
        </Text>
        <Text variant="caption" className="pb-2">
          {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </MenuCard>
      <LegalLinks />
    </Screen>
  )
}
