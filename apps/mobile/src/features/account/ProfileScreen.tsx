import { useFocusEffect } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import { ProBadge, SuspensionNotice } from '@/features/players'
import { queryClient } from '@/lib/api/queryClient'
import { openSignIn } from '@/lib/gates'
import { goTo } from '@/lib/navigation'
import { useIsPro, useMe } from '@/lib/session'
import { meQuery } from './api'
import Intro from './components/Intro'
import PlanRow from './components/PlanRow'
import ProfileCard from './components/ProfileCard'

const PLACES = {
  MyItems: { icon: 'bag-handle-outline', needsPro: false },
  WishList: { icon: 'star-outline', needsPro: false },
  Tracker: { icon: 'egg-outline', needsPro: true },
  SavedTrades: { icon: 'bookmark-outline', needsPro: true },
  MyBoosts: { icon: 'rocket-outline', needsPro: true },
  Analytics: { icon: 'stats-chart-outline', needsPro: true },
  Scams: { icon: 'shield-checkmark-outline', needsPro: false },
  Moderation: { icon: 'hammer-outline', needsPro: false },
} as const

const TOOLS = ['MyItems', 'WishList', 'Tracker', 'SavedTrades', 'MyBoosts', 'Analytics', 'Scams'] as const

/** Other players change one's trade count and rating. */
const refreshMe = (): void => void queryClient.invalidateQueries({ queryKey: meQuery.queryKey }, { cancelRefetch: false })

function PlaceRow({ name }: { name: keyof typeof PLACES }): ReactElement {
  const { t } = useTranslation()
  const isLocked = !useIsPro() && PLACES[name].needsPro
  return (
    <MenuRow
      icon={PLACES[name].icon}
      label={t(`account.hub.${name}.label`)}
      hint={t(`account.hub.${name}.hint`)}
      aside={isLocked && <ProBadge />}
      onPress={() => goTo(name)}
    />
  )
}

function GuestCard({ hasSession }: { hasSession: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <Card className="gap-3 rounded-2xl p-4">
      <Intro
        icon="person-outline"
        title={t(hasSession ? 'account.profile.unfinished' : 'account.profile.guest')}
        text={t(hasSession ? 'account.signIn.namesWhy' : 'account.profile.guestHint')}
      />
      <Button label={t(hasSession ? 'account.signIn.namesTitle' : 'common.signIn')} onPress={() => openSignIn()} />
    </Card>
  )
}

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  useFocusEffect(refreshMe)

  const settings = <IconButton icon="settings-outline" label={t('account.settings.title')} onPress={() => goTo('Settings')} />
  return (
    <Screen title={t('common.tabs.Profile')} isTab actions={settings}>
      <SuspensionNotice hasReason />
      {me?.hasProfile ? (
        <ProfileCard profile={me}>
          <Button
            variant="secondary"
            size="sm"
            icon="create-outline"
            label={t('account.edit.title')}
            onPress={() => goTo('EditProfile')}
          />
        </ProfileCard>
      ) : (
        <GuestCard hasSession={me !== null} />
      )}
      <MenuCard>
        {me?.role === 'moderator' && <PlaceRow name="Moderation" />}
        <PlanRow />
      </MenuCard>
      <MenuCard title={t('account.hub.tools')}>
        {TOOLS.map((name) => (
          <PlaceRow key={name} name={name} />
        ))}
      </MenuCard>
    </Screen>
  )
}
