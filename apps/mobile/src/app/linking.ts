import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import type { StackParamList } from '@/lib/navigation'
import { SERVER_URL } from '@/lib/serverUrl'
import { SCREENS, TABS, type Route } from './routes'

const pathsOf = (routes: Record<string, Route>): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]))

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'pettrade://', SERVER_URL],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
}
