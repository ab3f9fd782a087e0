import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef
} from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { NotificationBridge } from '../screens/NotificationsScreen/components/NotificationBridge.jsx'
import { useServices } from '../services/ServicesContext.js'
import { selectLiveCode } from '../store/account/index.js'
import { selectUser, selectUserId } from '../store/session/index.js'
import { useTheme } from '../styles/index.js'
import { useOverlays } from '../ui/index.js'
import { createLinking, TABS } from './linking.js'
import { RootStack } from './RootStack.jsx'
import { routesFor, stageOf, tabRoutes } from './routes.js'
import { useWaitingLink } from './useWaitingLink.js'

const atCodeStep = ({ request }) => ({
  routes: [
    { name: 'Welcome' },
    { name: 'SignIn', params: { channel: request.email ? 'email' : 'phone' } },
    { name: 'Code' }
  ]
})

const navigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.onAir
  }
})

// Each account, at each stage, gets a new container, so nothing of the last one can be gone back to.
export function Navigation({ restarted }) {
  const { t } = useTranslation()
  const { api } = useServices()
  const appTheme = useTheme()
  const container = useNavigationContainerRef()
  const stage = useSelector(state => stageOf(selectUser(state)))
  const visit = `${stage}/${useSelector(selectUserId)}`
  const role = useSelector(state => selectUser(state)?.role)
  const code = useSelector(selectLiveCode)
  const waitingLink = useWaitingLink()

  const routes = useMemo(() => routesFor(stage, role), [stage, role])
  const linking = useMemo(() => createLinking(routes, api.baseUrl), [routes, api.baseUrl])
  const theme = useMemo(() => navigationTheme(appTheme), [appTheme])

  const { withdrawQuestion } = useOverlays()
  useEffect(() => withdrawQuestion, [withdrawQuestion, visit])

  // The address that the app was opened at counts only until someone signs in or out.
  const [firstVisit, setFirstVisit] = useState(restarted ? null : visit)
  if (firstVisit && firstVisit !== visit) setFirstVisit(null)

  function openingState() {
    if (code) return atCodeStep(code)
    if (visit === firstVisit) return undefined
    return linking.getStateFromPath((stage === 'member' && waitingLink) || '')
  }

  // Lets any screen name a tab as if it were a neighbour.
  function openTab({ payload }) {
    if (!tabRoutes.some(tab => tab.name === payload?.name)) return
    container.dispatch(StackActions.popTo(TABS, { screen: payload.name, params: payload.params }))
  }

  const formatter = options =>
    [...new Set([options?.title, t('general.appName')])].filter(Boolean).join(' · ')

  return (
    <NavigationContainer
      key={visit}
      ref={container}
      theme={theme}
      linking={linking}
      initialState={openingState()}
      documentTitle={{ formatter }}
      onUnhandledAction={openTab}
    >
      <RootStack routes={routes} />
      {stage === 'member' && <NotificationBridge />}
    </NavigationContainer>
  )
}
