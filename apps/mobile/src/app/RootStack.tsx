import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import type { StackParamList } from '@/lib/navigation'
import { STACK_ROUTES } from './routes'
import { GUEST_SCREENS, needsAccount } from './screens/guestScreens'
import { loadAccountScreen } from './screens/loadAccountScreen'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator<StackParamList>()

export default function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {STACK_ROUTES.map(([name]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={needsAccount(name) ? () => loadAccountScreen(name) : GUEST_SCREENS[name]}
        />
      ))}
    </Stack.Navigator>
  )
}
