import { getPathFromState, getStateFromPath } from '@react-navigation/native'
import { attempt, partition } from 'es-toolkit'

import { onboardingRoutes, publicRoutes } from './accountRoutes.js'

export const TABS = 'Tabs'

const SCHEME = 'dialglow://'
const BASE = 'app'
const ROOT = new RegExp(`^(${SCHEME}|https?://[^/]+)?/*(${BASE}(/+|$|(?=\\?)))?`)

// What 'dialglow://episodes/1', 'https://host/app/episodes/1' and '/app/episodes/1' share.
export const placeOf = address => address.replace(ROOT, '').replace(/#.*/, '')

// An id goes on into the path of a request, where an escaped slash or dot would lead elsewhere.
const withPlainIds = path => path.replace(/:\w+Id\b/g, '$&([\\w-]+)')

const screensOf = routes =>
  Object.fromEntries(
    routes.map(({ name, path, parse }) => [name, { path: withPlainIds(path), parse }])
  )

// A mangled address is one that leads nowhere.
const stateOf = (place, config) => attempt(() => getStateFromPath(`/${BASE}/${place}`, config))[1]

const leadsTo = (routes, place) =>
  Boolean(stateOf(place, { path: BASE, screens: screensOf(routes) }))

const onboarding = Object.values(onboardingRoutes).flat()

export const needsAccount = place =>
  place !== '' && !leadsTo([...onboarding, ...publicRoutes], place)

// Every state made from an address has the first screen under it, so Back always has somewhere to go.
export function createLinking(routes, serverUrl) {
  const [tabs, stacked] = partition(routes, route => route.tab)
  const first = tabs.length > 0 ? TABS : stacked[0].name
  const config = {
    path: BASE,
    initialRouteName: first,
    screens: {
      ...(first === TABS && { [TABS]: { screens: screensOf(tabs) } }),
      ...screensOf(stacked)
    }
  }
  const start = {
    routes: [{ name: first, state: tabs[0] && { routes: [{ name: tabs[0].name }] } }]
  }

  return {
    prefixes: [SCHEME, serverUrl].filter(Boolean),
    config,
    getStateFromPath(address) {
      const place = placeOf(address)
      if (place === '' || (first === TABS && leadsTo(onboarding, place))) return start
      return stateOf(place, config) ?? stateOf('not-found', config) ?? start
    },
    // Home is at /app/, with its slash.
    getPathFromState: state => `/${BASE}/${placeOf(getPathFromState(state, config))}`
  }
}
