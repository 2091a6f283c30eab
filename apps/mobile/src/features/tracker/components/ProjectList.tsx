import { bestProject, createPetFilter, projectsOf, type Project } from '@pet-trade/core'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import { useTracked } from '@/features/tracker/store'
import CollectionSummary from './CollectionSummary'
import CombineSheet from './CombineSheet'
import ProjectCard from './ProjectCard'

export default function ProjectList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const { pets, rules } = useTracked()
  const [combining, setCombining] = useState<Project | null>(null)
  const projects = useMemo(() => projectsOf(pets, rules), [pets, rules])
  const filter = useMemo(() => createPetFilter(pets, rules), [pets, rules])
  const species = new Set(filter(query).map(({ itemId }) => itemId))
  const best = bestProject(projects)

  return (
    <>
      <List
        data={projects.filter(({ itemId }) => species.has(itemId))}
        keyExtractor={({ itemId, goal }) => `${goal}:${itemId}`}
        renderItem={({ item }) => <ProjectCard project={item} isBest={item === best} onCombine={setCombining} />}
        ListHeaderComponent={
          <View className="pb-2">
            <CollectionSummary isSearching={query !== ''} />
          </View>
        }
        ListEmptyComponent={
          projects.length > 0 ? (
            <EmptyState icon="search-outline" title={t('tracker.noMatch')} hint={t('tracker.noMatchHint')} />
          ) : (
            <EmptyState icon="sparkles-outline" title={t('tracker.project.empty')} hint={t('tracker.project.emptyHint')} />
          )
        }
      />
      {combining && <CombineSheet project={combining} onClose={() => setCombining(null)} />}
    </>
  )
}
