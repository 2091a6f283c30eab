import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import type { TabParams } from '@/lib/navigation'
import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export default function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Values" getComponent={() => require('@/features/values/ValuesScreen').default} />
      <Tab.Screen name="Calculator" getComponent={() => require('@/features/calculator/CalculatorScreen').default} />
      <Tab.Screen name="Trades" getComponent={() => require('@/features/feed/TradesScreen').default} />
      <Tab.Screen name="Chat" getComponent={() => require('@/features/chat/ChatScreen').default} />
      <Tab.Screen name="Profile" getComponent={() => require('@/features/account/ProfileScreen').default} />
    </Tab.Navigator>
  )
}
