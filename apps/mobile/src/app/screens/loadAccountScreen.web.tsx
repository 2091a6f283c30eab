import { queryOptions, useQuery } from '@tanstack/react-query'
import { createElement, type ComponentType, type ReactElement } from 'react'
import { create } from 'zustand'
import QueryState from '@/components/commons/QueryState'
import Screen from '@/components/commons/Screen'
import { unreachable } from '@/lib/api/errors'
import { i18n } from '@/lib/i18n'
import type { ScreenLoader, ScreenProps } from '@/lib/navigation'
import { isOffline } from '@/store/connection'
import { useMe } from '@/store/session'
import type { AccountScreenName } from './guestScreens'

/** Kept outside the query, which a change of session resets: that would close the open screen. */
const useFetched = create<{ screens?: Record<AccountScreenName, ScreenLoader> }>(() => ({}))

const screensQuery = queryOptions({
  queryKey: ['screens'],
  queryFn: async () => {
    const { ACCOUNT_SCREENS } = await import('./accountScreens').catch(() => Promise.reject(unreachable()))
    useFetched.setState({ screens: ACCOUNT_SCREENS })
    return null
  },
})

function Fetching(): ReactElement {
  const { error, isFetching, refetch } = useQuery(screensQuery)
  // A page from before a release asks for a script that is gone, which only a reload mends.
  const retry = (): unknown => (isOffline() ? refetch() : location.reload())
  return (
    <Screen title={i18n.t('common.appName')}>
      <QueryState query={{ error, isFetching, refetch: retry }} />
    </Screen>
  )
}

function AccountScreen(props: ScreenProps<AccountScreenName>): ReactElement {
  const screens = useFetched((state) => state.screens)
  return screens ? createElement(screens[props.route.name](), props as object) : <Fetching />
}

export const loadAccountScreen = (): ComponentType<ScreenProps<AccountScreenName>> => AccountScreen

/** Fetches the screens as soon as a player is signed in, so that they open offline too. */
export const useAccountScreensAhead = (): void => void useQuery({ ...screensQuery, enabled: useMe() !== null })
