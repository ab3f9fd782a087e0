// The only file that uses notifee.

import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { escape } from 'es-toolkit'
import { Linking, Platform } from 'react-native'

import { createPushService } from '../../src/services/pushService.js'

// Android 13 and later report "denied" before they have ever asked, so the asking is noted here.
const ASKED_KEY = 'dialglow:notifications-asked'

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted'
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided'
  const mustAsk = Platform.OS === 'android' && Platform.Version >= 33
  return mustAsk && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'undecided' : 'denied'
}

export const push = createPushService({
  getPermission,
  async requestPermission() {
    await notifee.requestPermission()
    await AsyncStorage.setItem(ASKED_KEY, 'true')
    return getPermission()
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()
})

// The press that launches the app comes before any screen listens for it.
let earlyPress
const keepPress = data => (earlyPress = data)
let hearPress = keepPress

async function onEvent({ type, detail }) {
  if (type === EventType.PRESS) hearPress(detail.notification.data)
}
notifee.onForegroundEvent(onEvent)
notifee.onBackgroundEvent(onEvent)

// Android reads a notification's words as HTML.
const asText = words => (Platform.OS === 'android' ? escape(words) : words)

export const localNotifications = {
  async show({ id, title, body, channelName, data }) {
    const channelId = await notifee.createChannel({
      id: 'activity',
      name: channelName,
      importance: AndroidImportance.HIGH
    })
    // With no sound: people are listening to something else, often in bed.
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } }
    })
  },
  dismiss: id => notifee.cancelDisplayedNotification(id),
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  onPress(listener) {
    hearPress = listener
    if (earlyPress) listener(earlyPress)
    earlyPress = undefined
    return () => (hearPress = keepPress)
  }
}
