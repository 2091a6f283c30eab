import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import { goTo } from '@/lib/navigation'
import { waitingCountsQuery } from './api'

function Hub(): ReactElement {
  const { t } = useTranslation()
  const { data } = useQuery(waitingCountsQuery)

  return (
    <>
      <Section title={t('moderation.queues')}>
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
      </Section>
      <Section title={t('moderation.catalogue')}>
        <MenuRow
          icon="add-outline"
          label={t('moderation.editItem')}
          hint={t('moderation.editItemHint')}
          onPress={() => goTo('EditItem')}
        />
        <MenuRow icon="document-attach-outline" label={t('moderation.importSheet')} onPress={() => goTo('ImportSheet')} />
        <MenuRow icon="paw-outline" label={t('moderation.growthTable')} onPress={() => goTo('GrowthTable')} />
      </Section>
      <Section title={t('moderation.history')}>
        <MenuRow icon="time-outline" label={t('moderation.log')} onPress={() => goTo('ModerationLog')} />
      </Section>
    </>
  )
}

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.title')}>
      <Hub />
    </Screen>
  )
}
