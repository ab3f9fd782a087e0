import {
  CommonActions,
  useFocusEffect,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute
} from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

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

// On a phone the stack has already put this screen in a modal, and iOS can't present a second one
// while it presents the first.
const STACK_GIVES_MODAL = Platform.OS !== 'web'

const withoutRoute = key => state => {
  const routes = state.routes.filter(route => route.key !== key)
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
}

export function SheetScene({ nameKey, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { key } = useRoute()
  const focused = useIsFocused()

  // A link or a notification can open a screen over a sheet. iOS would put it under the modal.
  const covered = useNavigationState(({ routes }) => routes.at(-2)?.key === key)
  useEffect(() => {
    if (covered && STACK_GIVES_MODAL) navigation.dispatch(withoutRoute(key))
  }, [covered, navigation, key])

  return (
    <Sheet
      visible={focused}
      inPlace={STACK_GIVES_MODAL}
      label={t(nameKey)}
      onDismiss={() => navigation.goBack()}
    >
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({ scene: { flex: 1 } })
