import type { OpenConversation } from '@pet-trade/core/api/chat'
import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Padded from '@/components/commons/Padded'
import Screen from '@/components/commons/Screen'
import SignInFirst from '@/components/user/SignInFirst'
import { chatKeys, openingQuery } from '@/lib/api/chat'
import { queryClient } from '@/lib/api/queryClient'
import type { ScreenProps, StackParamList } from '@/lib/navigation'
import { useMe } from '@/store/session'
import NoThread from './components/NoThread'
import OpenThread from './components/OpenThread'

/** Finds the conversation with a player, and makes it this screen's link. */
function Opening(target: OpenConversation): ReactElement {
  const navigation = useNavigation<NavigationProp<StackParamList, 'Thread'>>()
  const query = useQuery(openingQuery(target))
  const conversation = query.data

  useEffect(() => {
    if (!conversation) return
    queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation)
    navigation.replaceParams({ conversationId: conversation.id })
  }, [conversation, navigation])

  return (
    <Padded>
      <NoThread query={query} />
    </Padded>
  )
}

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation()
  const { conversationId, userId = '', tradeId } = route.params ?? {}
  if (useMe()?.hasProfile && conversationId) return <OpenThread key={conversationId} conversationId={conversationId} />
  return (
    <Screen title={t('chat.title')} scrolls={false}>
      <SignInFirst hint={t('chat.signInHint')}>
        <Opening userId={userId} tradeId={tradeId} />
      </SignInFirst>
    </Screen>
  )
}
