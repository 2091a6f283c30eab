import { collectionValue, displayValue } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'
import { useRoster } from '@/features/tracker/usePetList'
import LapsedNotice from './LapsedNotice'
import ReminderNotice from './ReminderNotice'
import SyncStatus from './SyncStatus'

/** A search hides the reminder notice, which with the keyboard would leave no room for the matches. */
export default function CollectionSummary({ isSearching }: { isSearching: boolean }): ReactElement {
  const { t } = useTranslation()
  const pets = useRoster()
  const { total, unlisted } = collectionValue(pets, useCatalogue())
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="meta" className="shrink">
          {`${t('tracker.worth', { count: pets.length })} `}
          <Text variant="figure">{displayValue(total)}</Text>
          {unlisted > 0 ? ` ${t('tracker.unlisted', { total: unlisted })}` : null}
        </Text>
        <SyncStatus />
      </View>
      <LapsedNotice />
      {!isSearching && <ReminderNotice hasReminders={pets.some(({ remindAt }) => remindAt)} />}
    </View>
  )
}
