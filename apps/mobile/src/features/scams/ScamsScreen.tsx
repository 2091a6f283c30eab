import { cleanUsername } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FloatingButton from '@/components/FloatingButton'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import { whenSignedIn } from '@/lib/gates'
import { goTo, type ScreenProps } from '@/lib/navigation'
import CommonScams from './components/CommonScams'
import SearchResults from './components/SearchResults'
import { usernameIn } from './usernameIn'

export default function ScamsScreen({ route }: ScreenProps<'Scams'>): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(usernameIn(route.params?.username))
  const username = cleanUsername(text)
  const report = (): void => goTo('ReportScam', usernameIn(text) ? { username } : undefined)

  return (
    <Screen
      title={t('scams.title')}
      scrolls={!username}
      search={<SearchField label={t('scams.search')} value={text} onChangeText={setText} />}
      floating={<FloatingButton icon="flag-outline" label={t('scams.report')} onPress={() => whenSignedIn(report)} />}
    >
      {username ? <SearchResults username={username} /> : <CommonScams />}
    </Screen>
  )
}
