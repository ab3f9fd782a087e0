import { REPORT_TARGETS } from '@dialglow/rules/reports'

import { BlockedUsersScreen } from '../screens/BlockedUsersScreen/BlockedUsersScreen.jsx'
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen/DeleteAccountScreen.jsx'
import { LogScreen } from '../screens/ModeratorScreens/LogScreen.jsx'
import { ModeratorScreen } from '../screens/ModeratorScreens/ModeratorScreen.jsx'
import { ReviewScreen } from '../screens/ModeratorScreens/ReviewScreen.jsx'
import { SuspendScreen } from '../screens/ModeratorScreens/SuspendScreen.jsx'
import { SuspensionsScreen } from '../screens/ModeratorScreens/SuspensionsScreen.jsx'
import { ProfileScreen } from '../screens/ProfileScreen/ProfileScreen.jsx'
import { ReportScreen } from '../screens/ReportScreen/ReportScreen.jsx'

const moderatorRoutes = [
  { name: 'Moderator', component: ModeratorScreen, path: 'moderator' },
  { name: 'Review', component: ReviewScreen, path: 'moderator/reports/:reportId' },
  { name: 'Suspend', component: SuspendScreen, path: 'moderator/reports/:reportId/suspend' },
  { name: 'Suspensions', component: SuspensionsScreen, path: 'moderator/suspended' },
  { name: 'ModerationLog', component: LogScreen, path: 'moderator/log' }
]

export const safetyRoutes = [
  {
    name: 'Report',
    component: ReportScreen,
    path: `report/:targetType(${REPORT_TARGETS.join('|')})/:targetId`
  },
  { name: 'Profile', component: ProfileScreen, path: 'users/:userId', sheet: 'profile.title' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'me/blocked' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'me/delete' },
  ...moderatorRoutes.map(route => ({ ...route, operatorOnly: true }))
]
