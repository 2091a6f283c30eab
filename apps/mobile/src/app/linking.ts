import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import type { StackParamList } from '@/lib/navigation'
import { SERVER_URL } from '@/lib/serverUrl'
import { STACK_ROUTES } from './routes'

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'pettrade://', SERVER_URL],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Values: '', Calculator: 'calculator', Trades: 'trades', Chat: 'chat', Profile: 'profile' } },
      ...Object.fromEntries(STACK_ROUTES),
    },
  },
}
