import { AddEpisodeScreen } from '../screens/EpisodeFormScreens/AddEpisodeScreen.jsx'
import { EditEpisodeScreen } from '../screens/EpisodeFormScreens/EditEpisodeScreen.jsx'
import { HomeScreen } from '../screens/HomeScreen/HomeScreen.jsx'
import { CreateProgramScreen } from '../screens/ProgramFormScreens/CreateProgramScreen.jsx'
import { EditProgramScreen } from '../screens/ProgramFormScreens/EditProgramScreen.jsx'
import { ProgramListScreen } from '../screens/ProgramListScreen/ProgramListScreen.jsx'
import { ProgramScreen } from '../screens/ProgramScreen/ProgramScreen.jsx'
import { SearchScreen } from '../screens/SearchScreen/SearchScreen.jsx'

export const programRoutes = [
  {
    name: 'Home',
    component: HomeScreen,
    path: '',
    tab: { icon: 'radio', activeIcon: 'radio', label: 'home.tab' }
  },
  { name: 'Search', component: SearchScreen, path: 'search' },
  { name: 'ProgramList', component: ProgramListScreen, path: 'browse/:list' },
  { name: 'MyFollows', component: ProgramListScreen, path: 'me/follows' },
  { name: 'CreateProgram', component: CreateProgramScreen, path: 'programs/new' },
  { name: 'Program', component: ProgramScreen, path: 'programs/:programId' },
  { name: 'EditProgram', component: EditProgramScreen, path: 'programs/:programId/edit' },
  { name: 'AddEpisode', component: AddEpisodeScreen, path: 'programs/:programId/episodes/new' },
  { name: 'EditEpisode', component: EditEpisodeScreen, path: 'episodes/:episodeId/edit' }
]
