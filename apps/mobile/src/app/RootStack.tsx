import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import type { ScreenName, StackParamList } from '@/lib/navigation'
import { useDepartures } from '@/lib/session'
import RouteGate from './RouteGate'
import { SCREENS } from './routes'
import Scene, { PRESENTATION } from './Scene'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator<StackParamList>()

export default function RootStack(): ReactElement {
  const visit = String(useDepartures())
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, presentation: PRESENTATION }}>
      <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => <Scene>{children}</Scene>} />
      {Object.entries(SCREENS).map(([name, { screen, gate }]) => (
        <Stack.Screen
          key={name}
          name={name as ScreenName}
          navigationKey={name === 'SignIn' ? undefined : visit}
          getComponent={screen}
          layout={({ children }) => (
            <Scene>
              <RouteGate gate={gate}>{children}</RouteGate>
            </Scene>
          )}
        />
      ))}
    </Stack.Navigator>
  )
}
