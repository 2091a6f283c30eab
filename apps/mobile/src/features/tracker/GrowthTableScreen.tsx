import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/commons/QueryState'
import Screen from '@/components/commons/Screen'
import ModeratorOnly from '@/components/user/ModeratorOnly'
import { useMe } from '@/store/session'
import GrowthTableForm from './components/GrowthTableForm'
import { useGrowthTableSync } from './usePetSync'

export default function GrowthTableScreen(): ReactElement {
  const { t } = useTranslation()
  const sync = useGrowthTableSync('always')
  const isModerator = useMe()?.role === 'moderator'
  if (isModerator && sync.isFetchedAfterMount && sync.data !== undefined) return <GrowthTableForm />
  return (
    <Screen title={t('tracker.table.title')}>
      <ModeratorOnly>
        <QueryState query={sync} />
      </ModeratorOnly>
    </Screen>
  )
}
