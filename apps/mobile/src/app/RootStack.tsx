import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactElement } from 'react'
import type { StackParamList } from '@/lib/navigation'
import { STACK_ROUTES } from './routes'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator<StackParamList>()

export default function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {STACK_ROUTES.map(([name, { load }]) => (
        <Stack.Screen key={name} name={name} getComponent={load as () => ComponentType} />
      ))}
    </Stack.Navigator>
  )
}
