import type { Conversation } from '@pet-trade/core/api/chat'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import OfflineNotice from '@/components/OfflineNotice'
import { AgeNotice, ModeratorBadge } from '@/features/players'
import { PlayerWarning } from '@/features/scams'
import PinnedTrade from './PinnedTrade'

/** Large text must leave room for the messages. */
const AREA = { flexGrow: 0, flexShrink: 0, maxHeight: '40%' } as const

/** What stays in view above the messages. */
export default function ThreadTop({ conversation }: { conversation: Conversation | undefined }): ReactElement {
  const { t } = useTranslation()
  const { peer, trade } = conversation ?? {}
  return (
    <ScrollView tabIndex={0} style={AREA} contentContainerClassName="gap-2 px-4 py-2">
      {peer?.isModerator && (
        <View className="items-start">
          <ModeratorBadge />
        </View>
      )}
      {peer && <PlayerWarning userId={peer.id} />}
      <OfflineNotice message={t('chat.offline')} />
      <AgeNotice />
      {trade && <PinnedTrade trade={trade} />}
    </ScrollView>
  )
}
