import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import Screen from '@/components/Screen'
import { goTo } from '@/lib/navigation'
import ConversationList from './components/ConversationList'

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation()
  const actions = <IconButton icon="ban-outline" label={t('chat.blockedPlayers')} onPress={() => goTo('BlockedPlayers')} />
  return (
    <Screen title={t('chat.title')} isTab scrolls={false} actions={actions}>
      <ConversationList />
    </Screen>
  )
}
