import { AttendeesScreen } from '../screens/MeetupScreens/AttendeesScreen.jsx'
import { CreateMeetupScreen } from '../screens/MeetupScreens/CreateMeetupScreen.jsx'
import { EditMeetupScreen } from '../screens/MeetupScreens/EditMeetupScreen.jsx'
import { MeetupScreen } from '../screens/MeetupScreens/MeetupScreen.jsx'
import { MeetupsScreen } from '../screens/MeetupScreens/MeetupsScreen.jsx'
import { MyMeetupsScreen } from '../screens/MeetupScreens/MyMeetupsScreen.jsx'
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen/NotificationSettingsScreen.jsx'
import { NotificationsScreen } from '../screens/NotificationsScreen/NotificationsScreen.jsx'
import { useUnreadCount } from '../screens/NotificationsScreen/useUnread.js'

export const communityRoutes = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
    tab: {
      icon: 'bell-outline',
      activeIcon: 'bell',
      label: 'notifications.title',
      useBadge: useUnreadCount
    }
  },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, path: 'me/notifications' },
  { name: 'Meetups', component: MeetupsScreen, path: 'programs/:programId/meetups' },
  { name: 'CreateMeetup', component: CreateMeetupScreen, path: 'programs/:programId/meetups/new' },
  { name: 'Meetup', component: MeetupScreen, path: 'meetups/:meetupId' },
  { name: 'EditMeetup', component: EditMeetupScreen, path: 'meetups/:meetupId/edit' },
  { name: 'Attendees', component: AttendeesScreen, path: 'meetups/:meetupId/attendees' },
  { name: 'MyMeetups', component: MyMeetupsScreen, path: 'me/meetups' }
]
