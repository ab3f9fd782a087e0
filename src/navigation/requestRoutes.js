import { ApproveRequestScreen } from '../screens/RequestScreens/ApproveRequestScreen.jsx'
import { MyRequestsScreen } from '../screens/RequestScreens/MyRequestsScreen.jsx'
import { RejectRequestScreen } from '../screens/RequestScreens/RejectRequestScreen.jsx'
import { RequestNotesScreen } from '../screens/RequestScreens/RequestNotesScreen.jsx'
import { RequestProgramScreen } from '../screens/RequestScreens/RequestProgramScreen.jsx'
import { RequestQueueScreen } from '../screens/RequestScreens/RequestQueueScreen.jsx'

const inQueue = (name, component, rest = '') => ({
  name,
  component,
  path: `moderator/requests${rest}`,
  operatorOnly: true
})

export const requestRoutes = [
  { name: 'RequestProgram', component: RequestProgramScreen, path: 'requests/new' },
  { name: 'MyRequests', component: MyRequestsScreen, path: 'me/requests' },
  inQueue('RequestQueue', RequestQueueScreen),
  inQueue('RequestNotes', RequestNotesScreen, '/:requestId/notes'),
  inQueue('ApproveRequest', ApproveRequestScreen, '/:requestId/approve'),
  inQueue('RejectRequest', RejectRequestScreen, '/:requestId/reject')
]
