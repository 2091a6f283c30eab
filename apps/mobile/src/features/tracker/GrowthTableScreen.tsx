import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import GrowthTableForm from './components/GrowthTableForm'
import { useGrowthTableSync } from './usePetSync'

export default function GrowthTableScreen(): ReactElement {
  const { t } = useTranslation()
  const sync = useGrowthTableSync('always')
  if (sync.isFetchedAfterMount && sync.data !== undefined) return <GrowthTableForm />
  return (
    <Screen title={t('tracker.table.title')}>
      <QueryState query={sync} />
    </Screen>
  )
}
