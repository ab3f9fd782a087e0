import { NotFoundScreen } from '../screens/NotFoundScreen/NotFoundScreen.jsx'
import { accountRoutes, onboardingRoutes, publicRoutes } from './accountRoutes.js'
import { communityRoutes } from './communityRoutes.js'
import { episodeRoutes } from './episodeRoutes.js'
import { programRoutes } from './programRoutes.js'
import { requestRoutes } from './requestRoutes.js'
import { safetyRoutes } from './safetyRoutes.js'

// A route is { name, component, path }, and may have:
//   parse         how to read its params from an address, such as { moment: Number }
//   tab           { icon, activeIcon, label, useBadge }; tabs stand in the order of this list
//   sheet         the key of its spoken name, to show it in a sheet over the screen before
//   operatorOnly
const memberRoutes = [
  ...programRoutes,
  ...episodeRoutes,
  ...requestRoutes,
  ...communityRoutes,
  ...safetyRoutes,
  ...accountRoutes,
  { name: 'NotFound', component: NotFoundScreen, path: '*' }
]

export const tabRoutes = memberRoutes.filter(route => route.tab)

export function stageOf(user) {
  if (!user) return 'guest'
  if (!user.guidelinesAcceptedAt) return 'guidelines'
  return user.handle ? 'member' : 'handle'
}

// A screen that isn't listed here doesn't exist for this person, so no address can reach it.
export const routesFor = (stage, role) =>
  [...(onboardingRoutes[stage] ?? memberRoutes), ...publicRoutes].filter(
    route => !route.operatorOnly || role === 'operator'
  )
