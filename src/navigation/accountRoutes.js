import { AcceptGuidelinesScreen } from '../screens/AcceptGuidelinesScreen/AcceptGuidelinesScreen.jsx'
import { CodeScreen } from '../screens/CodeScreen/CodeScreen.jsx'
import { GuidelinesScreen } from '../screens/GuidelinesScreen/GuidelinesScreen.jsx'
import { HandleScreen } from '../screens/HandleScreen/HandleScreen.jsx'
import { MutedWordsScreen } from '../screens/MutedWordsScreen/MutedWordsScreen.jsx'
import { MyPageScreen } from '../screens/MyPageScreen/MyPageScreen.jsx'
import { PrivacyScreen } from '../screens/PrivacyScreen/PrivacyScreen.jsx'
import { SignInScreen } from '../screens/SignInScreen/SignInScreen.jsx'
import { WelcomeScreen } from '../screens/WelcomeScreen/WelcomeScreen.jsx'

export const publicRoutes = [
  { name: 'Guidelines', component: GuidelinesScreen, path: 'guidelines' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' }
]

// The steps to an account. Each has a stack of its own, with its first screen at the bottom.
export const onboardingRoutes = {
  guest: [
    { name: 'Welcome', component: WelcomeScreen, path: 'welcome' },
    { name: 'SignIn', component: SignInScreen, path: 'sign-in/:channel(email|phone)' },
    { name: 'Code', component: CodeScreen, path: 'sign-in/code' }
  ],
  guidelines: [
    { name: 'AcceptGuidelines', component: AcceptGuidelinesScreen, path: 'welcome/guidelines' }
  ],
  handle: [{ name: 'ChooseHandle', component: HandleScreen, path: 'welcome/handle' }]
}

export const accountRoutes = [
  {
    name: 'MyPage',
    component: MyPageScreen,
    path: 'me',
    tab: { icon: 'account-outline', activeIcon: 'account', label: 'myPage.title' }
  },
  { name: 'ChangeHandle', component: HandleScreen, path: 'me/handle' },
  { name: 'MutedWords', component: MutedWordsScreen, path: 'me/muted-words' }
]
