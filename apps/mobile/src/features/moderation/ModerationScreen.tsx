import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import { goTo } from '@/lib/navigation'
import { waitingCountsQuery } from './api'

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation()
  const { data } = useQuery(waitingCountsQuery)

  return (
    <Screen title={t('moderation.title')}>
      <MenuCard title={t('moderation.queues')}>
        <MenuRow
          icon="shield-outline"
          label={t('moderation.scamReports')}
          hint={data && t('moderation.waiting', { total: data.scamReports })}
          onPress={() => goTo('ScamQueue')}
        />
        <MenuRow
          icon="flag-outline"
          label={t('moderation.cases')}
          hint={data && t('moderation.waiting', { total: data.cases })}
          onPress={() => goTo('CaseQueue')}
        />
      </MenuCard>
      <MenuCard title={t('moderation.catalogue')}>
        <MenuRow
          icon="add-outline"
          label={t('moderation.editItem')}
          hint={t('moderation.editItemHint')}
          onPress={() => goTo('EditItem')}
        />
        <MenuRow icon="document-attach-outline" label={t('moderation.importSheet')} onPress={() => goTo('ImportSheet')} />
        <MenuRow icon="paw-outline" label={t('moderation.growthTable')} onPress={() => goTo('GrowthTable')} />
      </MenuCard>
      <MenuCard title={t('moderation.history')}>
        <MenuRow icon="ban-outline" label={t('moderation.suspended')} onPress={() => goTo('Suspended')} />
        <MenuRow icon="time-outline" label={t('moderation.log')} onPress={() => goTo('ModerationLog')} />
      </MenuCard>
    </Screen>
  )
}
