import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/commons/IconButton'
import Screen from '@/components/commons/Screen'
import SignInFirst from '@/components/user/SignInFirst'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/store/session'
import ConversationList from './components/ConversationList'

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation()
  const actions = useMe()?.hasProfile && (
    <IconButton icon="ban-outline" color="on-band" label={t('chat.blockedPlayers')} onPress={() => goTo('BlockedPlayers')} />
  )
  return (
    <Screen title={t('chat.title')} isTab scrolls={false} actions={actions}>
      <SignInFirst hint={t('chat.signInHint')}>
        <ConversationList />
      </SignInFirst>
    </Screen>
  )
}
