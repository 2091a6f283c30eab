import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import type { TabName, TabParams } from '@/lib/navigation'
import RouteGate from './RouteGate'
import { TABS } from './routes'
import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export default function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { screen, gate }]) => (
        <Tab.Screen
          key={name}
          name={name as TabName}
          getComponent={screen}
          layout={({ children }) => (
            <RouteGate gate={gate} isTab>
              {children}
            </RouteGate>
          )}
        />
      ))}
    </Tab.Navigator>
  )
}
