import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import OwnTrades from './components/OwnTrades'
import PostButton from './components/PostButton'

/** The player's trades on a screen of their own, for choosing one to boost. */
export default function MyTradesScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('feed.mine.trades')} scrolls={false} floating={<PostButton />}>
      <OwnTrades />
    </Screen>
  )
}
