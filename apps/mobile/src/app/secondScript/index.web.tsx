import { queryOptions, useQuery } from '@tanstack/react-query'
import { createElement, type ComponentType, type ReactElement } from 'react'
import { create } from 'zustand'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { unreachable } from '@/lib/api/errors'
import { keyOf } from '@/lib/api/queries'
import { isOffline } from '@/lib/connection'
import { i18n } from '@/lib/i18n'
import type { ScreenLoader } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import type * as Screens from './screens'

/** Kept outside the query, which a change of session resets: that would close the open screen. */
const useFetched = create<{ screens?: typeof Screens }>(() => ({}))

const screensQuery = queryOptions({
  queryKey: keyOf('quiet', 'second-script'),
  queryFn: async () => {
    useFetched.setState({ screens: await import('./screens').catch(() => Promise.reject(unreachable())) })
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

export const later = (name: keyof typeof Screens): ScreenLoader => {
  function LaterScreen(props: object): ReactElement {
    const screens = useFetched((state) => state.screens)
    return screens ? createElement(screens[name] as ComponentType, props) : <Fetching />
  }
  return () => LaterScreen
}

/** Fetches the screens as soon as a player is signed in, so that they open offline too. */
export const useSecondScriptAhead = (): void => void useQuery({ ...screensQuery, enabled: useMe() !== null })
