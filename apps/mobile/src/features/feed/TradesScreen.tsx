import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import UnderlineTabs from '@/components/UnderlineTabs'
import Mine from './components/Mine'
import OpenTrades from './components/OpenTrades'
import PostButton from './components/PostButton'

const VIEWS = ['all', 'mine'] as const

export default function TradesScreen(): ReactElement {
  const { t } = useTranslation()
  const [view, setView] = useState<(typeof VIEWS)[number]>('all')

  return (
    <Screen
      title={t('common.tabs.Trades')}
      isTab
      scrolls={false}
      tabs={
        <UnderlineTabs
          label={t('feed.views.label')}
          options={VIEWS}
          value={view}
          labelOf={(option) => t(`feed.views.${option}`)}
          onChange={setView}
        />
      }
      floating={<PostButton />}
    >
      {view === 'mine' ? <Mine /> : <OpenTrades />}
    </Screen>
  )
}
