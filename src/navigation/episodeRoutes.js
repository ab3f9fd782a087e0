import { EpisodeScreen } from '../screens/EpisodeScreen/EpisodeScreen.jsx'
import { HighlightsScreen } from '../screens/HighlightsScreen/HighlightsScreen.jsx'
import { MyPostsScreen } from '../screens/MyPostsScreen/MyPostsScreen.jsx'

export const episodeRoutes = [
  {
    name: 'Episode',
    component: EpisodeScreen,
    path: 'episodes/:episodeId',
    parse: { moment: Number, along: text => text === 'true' }
  },
  { name: 'Highlights', component: HighlightsScreen, path: 'episodes/:episodeId/highlights' },
  { name: 'MyPosts', component: MyPostsScreen, path: 'me/posts' }
]
