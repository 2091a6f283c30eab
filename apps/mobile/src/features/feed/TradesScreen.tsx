import type { Item } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import UnderlineTabs from '@/components/UnderlineTabs'
import Mine from './components/Mine'
import OpenTrades from './components/OpenTrades'
import PostButton from './components/PostButton'
import WantedFilter from './components/WantedFilter'
import { useRefreshOnReturn } from './useRefreshOnReturn'

const VIEWS = ['all', 'mine'] as const

interface Shown {
  view: (typeof VIEWS)[number]
  wanted?: Item
}

export default function TradesScreen(): ReactElement {
  const { t } = useTranslation()
  const [{ view, wanted }, show] = useState<Shown>({ view: 'all' })
  useRefreshOnReturn()

  return (
    <Screen
      title={t('common.tabs.Trades')}
      isTab
      scrolls={false}
      search={<WantedFilter item={wanted} onChange={(item) => show({ view: 'all', wanted: item })} />}
      tabs={
        <UnderlineTabs
          label={t('feed.views.label')}
          options={VIEWS}
          value={view}
          labelOf={(option) => t(`feed.views.${option}`)}
          onChange={(option) => show({ view: option })}
        />
      }
      floating={<PostButton />}
    >
      {view === 'mine' ? <Mine /> : <OpenTrades key={wanted?.id} wanted={wanted} />}
    </Screen>
  )
}
