import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { TabAction } from '@/components/Header'
import { Bell } from '@/features/inbox'
import type { TabName, TabParams } from '@/lib/navigation'
import { useDepartures } from '@/lib/session'
import RouteGate from './RouteGate'
import { TABS } from './routes'
import Scene from './Scene'
import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export default function Tabs(): ReactElement {
  const visit = String(useDepartures())
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { screen, gate }]) => (
        <Tab.Screen
          key={name}
          name={name as TabName}
          navigationKey={visit}
          getComponent={screen}
          layout={({ children }) => (
            <Scene>
              <TabAction value={<Bell />}>
                <RouteGate gate={gate} isTab>
                  {children}
                </RouteGate>
              </TabAction>
            </Scene>
          )}
        />
      ))}
    </Tab.Navigator>
  )
}
