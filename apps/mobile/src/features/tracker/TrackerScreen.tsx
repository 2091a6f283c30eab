import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import FloatingButton from '@/components/FloatingButton'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import UnderlineTabs from '@/components/UnderlineTabs'
import { goTo } from '@/lib/navigation'
import { useIsPro, useMe } from '@/lib/session'
import PetList from './components/PetList'
import ProjectList from './components/ProjectList'
import TrackerPreview from './components/TrackerPreview'
import { usePetSnapshot, useTracked } from './store'
import { useGrowthTableSync, usePetSync } from './usePetSync'

const TABS = ['pets', 'projects'] as const

const addPet = (): void => goTo('AddPet')

function NoPets(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const sync = usePetSync()
  const isKnown = usePetSnapshot(({ revision }) => revision !== undefined)
  // A player whose Pro has ended may have pets that have not arrived yet.
  if (!me?.isPro && (isKnown || !me?.proExpiresAt)) return <TrackerPreview />
  return (
    <Screen title={t('tracker.title')} footer={me.isPro && <Button icon="add" label={t('tracker.add')} onPress={addPet} />}>
      {isKnown ? (
        <EmptyState icon="paw-outline" title={t('tracker.empty')} hint={t('tracker.emptyHint')} />
      ) : (
        <QueryState query={sync} />
      )}
    </Screen>
  )
}

function Collection(): ReactElement {
  const { t } = useTranslation()
  const canEdit = useIsPro()
  const [tab, setTab] = useState<(typeof TABS)[number]>('pets')
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)
  return (
    <Screen
      title={t('tracker.title')}
      scrolls={false}
      search={<SearchField label={t('tracker.search')} value={typed} onChangeText={setTyped} />}
      tabs={
        <UnderlineTabs
          label={t('tracker.show')}
          options={TABS}
          value={tab}
          labelOf={(name) => t(`tracker.tabs.${name}`)}
          onChange={setTab}
        />
      }
      floating={canEdit && <FloatingButton icon="add" label={t('tracker.add')} onPress={addPet} />}
    >
      {tab === 'pets' ? <PetList query={query} /> : <ProjectList query={query} />}
    </Screen>
  )
}

export default function TrackerScreen(): ReactElement {
  useGrowthTableSync()
  return useTracked(({ pets }) => pets.length > 0) ? <Collection /> : <NoPets />
}
