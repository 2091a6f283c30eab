import type { OpenConversation } from '@pet-trade/core/api/chat'
import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import { queryClient } from '@/lib/api/queryClient'
import type { ScreenProps, StackParamList } from '@/lib/navigation'
import { conversationQuery, openingQuery } from './api'
import NoThread from './components/NoThread'
import OpenThread from './components/OpenThread'

/** Finds the conversation with a player, and makes it this screen's link. */
function Opening(target: OpenConversation): ReactElement {
  const navigation = useNavigation<NavigationProp<StackParamList, 'Thread'>>()
  const query = useQuery(openingQuery(target))
  const conversation = query.data

  useEffect(() => {
    if (!conversation) return
    queryClient.setQueryData(conversationQuery(conversation.id).queryKey, conversation)
    navigation.replaceParams({ conversationId: conversation.id })
  }, [conversation, navigation])

  return <NoThread query={query} />
}

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation()
  const { conversationId, userId = '', tradeId } = route.params ?? {}
  const isSuspended = useIsSuspended()
  if (conversationId) return <OpenThread key={conversationId} conversationId={conversationId} />
  return (
    <Screen title={t('chat.title')}>{isSuspended ? <SuspensionNotice /> : <Opening userId={userId} tradeId={tradeId} />}</Screen>
  )
}
