import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Platform } from 'react-native'

import { useTheme } from '../styles/index.js'
import { TABS } from './linking.js'
import { Scene, SheetScene } from './scenes.jsx'
import { Tabs } from './Tabs.jsx'

const Stack = createNativeStackNavigator()

// In a browser the stack takes a covered screen out of the layout, and its lists lose their place.
// Under a transparent one it stays, and Scene hides it.
const presentation = Platform.select({ web: 'transparentModal', default: 'card' })

const AS_SHEET = { presentation: 'containedTransparentModal', animation: 'none' }

export function RootStack({ routes }) {
  const { reducedMotion } = useTheme()
  const sheetNames = routes.filter(route => route.sheet).map(route => route.name)

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation,
        animation: reducedMotion ? 'none' : 'default'
      }}
      screenLayout={({ children }) => <Scene sheetNames={sheetNames}>{children}</Scene>}
    >
      {routes.some(route => route.tab) && <Stack.Screen name={TABS} component={Tabs} />}
      {routes
        .filter(route => !route.tab)
        .map(({ name, component, sheet }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={sheet && AS_SHEET}
            layout={
              sheet && (({ children }) => <SheetScene nameKey={sheet}>{children}</SheetScene>)
            }
          />
        ))}
    </Stack.Navigator>
  )
}
