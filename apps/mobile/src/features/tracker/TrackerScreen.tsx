import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/EmptyState'
import FloatingButton from '@/components/FloatingButton'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import NewGoalButtons from './components/NewGoalButtons'
import PetList from './components/PetList'
import SyncStatus from './components/SyncStatus'
import TrackerNotices from './components/TrackerNotices'
import TrackerPreview from './components/TrackerPreview'
import { usePetSnapshot, useTracked } from './store'
import { useGrowthTableSync, usePetSync } from './usePetSync'

function Loading(): ReactElement {
  return <QueryState query={usePetSync()} />
}

export default function TrackerScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const isKnown = usePetSnapshot(({ revision }) => revision !== undefined)
  const isEmpty = useTracked(({ pets, goals }) => pets.length + goals.length === 0)
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)
  useGrowthTableSync()
  // A player whose Pro has ended may have pets that have not arrived yet.
  if (isEmpty && !me?.isPro && (isKnown || !me?.proExpiresAt)) return <TrackerPreview />

  const addPet = (): void => {
    // The search would hide the new pet.
    setTyped('')
    goTo('AddPet')
  }

  return (
    <Screen
      title={t('tracker.title')}
      scrolls={isEmpty}
      actions={!isEmpty && <SyncStatus />}
      search={!isEmpty && <SearchField label={t('tracker.search')} value={typed} onChangeText={setTyped} />}
      floating={me?.isPro && <FloatingButton icon="add" label={t('tracker.add')} onPress={addPet} />}
    >
      {!isEmpty ? (
        <PetList query={query.trim()} />
      ) : isKnown ? (
        <>
          <TrackerNotices />
          <EmptyState icon="sparkles-outline" title={t('tracker.empty')} hint={t('tracker.emptyHint')} />
          <NewGoalButtons variant="primary" />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  )
}
