import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/lib/navigation'
import OpenTrades from './components/OpenTrades'

export default function FindTradesScreen({ route: { params } }: ScreenProps<'FindTrades'>): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('feed.findTitle')} scrolls={false}>
      <OpenTrades key={JSON.stringify(params)} {...params} />
    </Screen>
  )
}
