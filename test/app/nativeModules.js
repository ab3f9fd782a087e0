// What stands in for native code: each library's own mock, where it has one.
import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true
}))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn()
}))
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://dialglow.test' }))
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal.jsx'))
