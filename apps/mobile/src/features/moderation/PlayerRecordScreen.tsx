import { REMOVED_FOR_DAYS } from '@pet-trade/core'
import type { PlayerRecord } from '@pet-trade/core/api/moderation'
import type { UserSummary } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import ReloadNotice from '@/components/ReloadNotice'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { suspensionText, UserLine } from '@/features/players'
import type { ScreenProps } from '@/lib/navigation'
import { liftSuspension, playerRecordQuery, PROFILE_RESETS, resetProfile } from './api'
import ActionButton from './components/ActionButton'
import CaseList from './components/CaseList'
import SuspendForm from './components/SuspendForm'

function AccountCard({ account }: { account: UserSummary }): ReactElement {
  const { t } = useTranslation()
  return (
    <Card className="gap-2">
      <UserLine user={account} />
      <View className="flex-row flex-wrap gap-2">
        {PROFILE_RESETS.map((reset) => {
          const { label, done, ...question } = t(`moderation.record.${reset}`, { returnObjects: true })
          return (
            <ActionButton
              key={reset}
              label={label}
              question={{ ...question, message: t('moderation.record.removal', { days: REMOVED_FOR_DAYS }), isDestructive: true }}
              act={() => resetProfile(account.id, reset)}
              done={done}
            />
          )
        })}
      </View>
    </Card>
  )
}

function Record({ record: { personId: id, accounts, suspension, cases } }: { record: PlayerRecord }): ReactElement {
  const { t } = useTranslation()
  const { label, done, ...question } = t('moderation.record.lift', { returnObjects: true })
  return (
    <>
      {accounts.length !== 1 && <Notice message={t(accounts.length ? 'moderation.record.several' : 'moderation.record.none')} />}
      {accounts.map((account) => (
        <AccountCard key={account.id} account={account} />
      ))}
      <Section title={t('moderation.record.suspension')}>
        <Card className="gap-2">
          {suspension ? (
            <>
              <Notice tone="lose" icon="ban-outline" message={suspensionText(suspension)} />
              <ActionButton label={label} question={question} act={() => liftSuspension(id)} done={done} />
            </>
          ) : (
            <SuspendForm id={id} />
          )}
        </Card>
      </Section>
      <Section title={t('moderation.record.cases')}>
        <Card className="gap-2">
          {cases.length > 0 ? <CaseList cases={cases} /> : <Text variant="meta">{t('moderation.record.noCases')}</Text>}
        </Card>
      </Section>
    </>
  )
}

export default function PlayerRecordScreen({ route }: ScreenProps<'PlayerRecord'>): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(playerRecordQuery(route.params.id))
  return (
    <Screen title={t('moderation.record.title')}>
      <ReloadNotice query={query} offline={t('moderation.offline')} />
      {query.data ? <Record record={query.data} /> : <QueryState query={query} rows={3} />}
    </Screen>
  )
}
