import type { Item } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import OfflineNotice from '@/components/OfflineNotice'
import PillGroup from '@/components/PillGroup'
import Screen from '@/components/Screen'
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
      bandContent={<WantedFilter item={wanted} onChange={(item) => show({ view: 'all', wanted: item })} />}
    >
      <View className="gap-1 px-4 pt-2 pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PillGroup
            label={t('feed.views.label')}
            options={VIEWS}
            value={view}
            labelOf={(option) => t(`feed.views.${option}`)}
            onChange={(option) => show({ view: option })}
          />
          <PostButton />
        </View>
        <OfflineNotice message={t('feed.offline')} />
      </View>
      {view === 'mine' ? <Mine /> : <OpenTrades key={wanted?.id} wanted={wanted} />}
    </Screen>
  )
}
