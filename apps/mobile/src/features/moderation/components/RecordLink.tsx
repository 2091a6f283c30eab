import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { UserLine } from '@/features/players'
import { goTo } from '@/lib/navigation'

interface RecordLinkProps {
  player: UserSummary | null | undefined
  personId: string | null
}

/** A player, with the way to their record, which is still there once they have deleted their account. */
export default function RecordLink({ player, personId }: RecordLinkProps): ReactElement {
  const { t } = useTranslation()
  const name = player?.displayName ?? t('moderation.deletedUser')
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {player ? (
        <UserLine user={player} className="grow-[99]" />
      ) : (
        <Text variant="label" className="grow-[99]">
          {name}
        </Text>
      )}
      {personId && (
        <Button
          variant="secondary"
          size="sm"
          className="grow"
          label={t('moderation.record.open')}
          aria-label={`${t('moderation.record.open')} ${name}`}
          onPress={() => goTo('PlayerRecord', { id: player?.id ?? personId })}
        />
      )}
    </View>
  )
}
