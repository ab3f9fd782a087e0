import {
  useFocusEffect,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute
} from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Sheet, useOverlays } from '../ui/index.js'

// A hidden tab or a covered screen stays mounted. `inert` keeps a browser's keyboard out of it.
export function Scene({ sheetNames, children }) {
  const { key } = useRoute()
  const hidden = useNavigationState(({ type, routes, index }) => {
    const shown =
      type === 'tab' ? routes[index] : routes.findLast(({ name }) => !sheetNames.includes(name))
    return shown.key !== key
  })

  // A browser's Back can take a screen away from under its menu.
  const { closeMenu } = useOverlays()
  useFocusEffect(useCallback(() => closeMenu, [closeMenu]))

  return (
    <View inert={hidden} style={styles.scene}>
      {children}
    </View>
  )
}

export function SheetScene({ nameKey, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const focused = useIsFocused()
  return (
    <Sheet visible={focused} label={t(nameKey)} onDismiss={() => navigation.goBack()}>
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({ scene: { flex: 1 } })
