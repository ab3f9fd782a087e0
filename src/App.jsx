import { useEffect, useLayoutEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux'

import { i18n, languageFor } from './i18n/index.js'
import { Navigation } from './navigation/Navigation.jsx'
import { CrashScreen } from './screens/CrashScreen/CrashScreen.jsx'
import { ServicesContext, useServices } from './services/ServicesContext.js'
import { shareLanguage } from './store/account/index.js'
import { api } from './store/api/index.js'
import { cacheDropped } from './store/cache/index.js'
import { selectOnline, selectStarted } from './store/runtime/index.js'
import { selectUserId } from './store/session/index.js'
import { selectSettings } from './store/settings/index.js'
import { ThemeProvider } from './styles/index.js'
import { Icon, OverlayProvider } from './ui/index.js'

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> }

// `store` is the one that createStore made from the same `services`.
export function App({ services, store }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider settings={PAPER_SETTINGS}>
                <StatusBar barStyle="light-content" />
                <OnceRestored />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  )
}

const OnceRestored = () => (useSelector(selectStarted) ? <Screens /> : null)

function Screens() {
  const dispatch = useDispatch()
  const { applyAppearance } = useServices()
  const { theme, textSize, language: languageSetting } = useSelector(selectSettings)
  const reachableUserId = useSelector(state => selectOnline(state) && selectUserId(state))
  const [restarted, setRestarted] = useState(false)
  const language = languageFor(languageSetting)

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language)
    applyAppearance({ theme, language })
  }, [applyAppearance, theme, language])

  useEffect(() => {
    if (reachableUserId) dispatch(shareLanguage(language))
  }, [dispatch, reachableUserId, language])

  // Drafts live in the store, which a restart leaves alone. What was fetched may be the cause.
  const restart = () => {
    dispatch(cacheDropped())
    dispatch(api.util.resetApiState())
    setRestarted(true)
  }

  return (
    <ThemeProvider scheme={theme} textSize={textSize}>
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={restart}>
        <OverlayProvider>
          <Navigation restarted={restarted} />
        </OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  )
}
