import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useMemo } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { tabRoutes } from './routes.js'
import { Scene } from './scenes.jsx'
import { TabBar } from './TabBar.jsx'

const Tab = createMaterialTopTabNavigator()

// A swipe belongs to the shelves on Home.
const OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false }

export function Tabs() {
  const insets = useSafeAreaInsets()
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets])

  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      backBehavior="history"
      tabBar={props => <TabBar {...props} />}
      screenOptions={OPTIONS}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={aboveTabBar}>
          <Scene>{children}</Scene>
        </SafeAreaInsetsContext>
      )}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}
