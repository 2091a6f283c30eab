import type { Conversation } from '@pet-trade/core/api/chat'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Badge from '@/components/Badge'
import OfflineNotice from '@/components/OfflineNotice'
import Text from '@/components/Text'
import { AgeNotice, ModeratorBadge } from '@/features/players'
import { PlayerWarning } from '@/features/scams'
import PinnedTrade from './PinnedTrade'

/** Large text must leave room for the messages. */
const AREA = { flexGrow: 0, flexShrink: 0, maxHeight: '40%' } as const

/** What stays in view above the messages. */
export default function ThreadTop({ conversation }: { conversation: Conversation | undefined }): ReactElement {
  const { t } = useTranslation()
  const { peer, trade, isPhrasesOnly } = conversation ?? {}
  return (
    <ScrollView tabIndex={0} style={AREA} className="bg-surface border-line border-b" contentContainerClassName="gap-2 px-4 py-2">
      {peer && <PlayerWarning userId={peer.id} />}
      <OfflineNotice message={t('chat.offline')} />
      <AgeNotice />
      {trade && <PinnedTrade trade={trade} />}
      {peer && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          {peer.isModerator && <ModeratorBadge />}
          <Text selectable variant="meta" className="shrink grow">
            {t('chat.inGame', { name: peer.gameUsername })}
          </Text>
          {isPhrasesOnly && <Badge label={t('chat.phrasesOnly')} />}
        </View>
      )}
    </ScrollView>
  )
}
