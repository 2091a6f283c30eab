import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/lib/navigation'
import OpenTrades from './components/OpenTrades'

export default function BoostedTradesScreen({ route: { params } }: ScreenProps<'BoostedTrades'>): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('feed.boostedTitle')} scrolls={false}>
      <OpenTrades key={JSON.stringify(params)} {...params} boosted />
    </Screen>
  )
}
