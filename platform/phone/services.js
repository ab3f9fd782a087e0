import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Appearance, Platform, Share } from 'react-native'
import Config from 'react-native-config'

import { createSharedServices } from '../shared.js'
import { ConfirmDialog } from './ConfirmDialog.jsx'
import { DateTimeField } from './DateTimeField.jsx'
import { createNetwork } from './network.js'
import { localNotifications, push } from './notifications.js'

// Android's share sheet takes text alone.
const share = ({ title, url }) =>
  Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` }
  )

function keepAwake() {
  activateKeepAwake()
  return deactivateKeepAwake
}

// The system's own pickers, dialogs and keyboard follow the theme that was chosen in the app.
const applyAppearance = ({ theme }) =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)

export function createPhoneServices() {
  const baseUrl = Config.SERVER_URL.replace(/\/+$/, '')
  return {
    ...createSharedServices(baseUrl),
    network: createNetwork(baseUrl),
    push,
    localNotifications,
    share,
    keepAwake,
    applyAppearance,
    ConfirmDialog,
    DateTimeField
  }
}
