import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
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
      <Section title={t('account.settings.subscription')}>
        <PlanRow />
      </Section>
      {me ? (
        <AccountSection me={me} />
      ) : (
        <Section title={t('account.settings.account')}>
          <Button label={t('common.signIn')} onPress={() => openSignIn()} />
        </Section>
      )}
      <Section title={t('account.settings.about')}>
        <Text variant="meta">{t('common.notAffiliated')}</Text>
        <Text variant="meta">{t('account.settings.credits')}</Text>
        <LegalLinks />
        <Text variant="caption" className="text-center">
          {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Section>
    </Screen>
  )
}
