import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'
import { Platform } from 'react-native'

import { localNotifications, push } from './notifications.js'

jest.replaceProperty(Platform, 'OS', 'android')
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)

test('on Android, permission counts as denied only after it was asked for', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED
  })
  expect(await push.getPermission()).toBe('undecided')
  expect(await push.requestPermission()).toBe('denied')
})

test('on Android, markup in a notification shows as text', async () => {
  await localNotifications.show({ id: 'one', title: 'Q&A', body: '<b>Goat</b>' })
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { title: 'Q&amp;A', body: '&lt;b&gt;Goat&lt;/b&gt;' }
  ])
})

test('a press that starts the app is acted on once, when the app is ready', async () => {
  const [hear] = notifee.onBackgroundEvent.mock.lastCall
  await hear({ type: EventType.PRESS, detail: { notification: { data: { id: 'one' } } } })
  const open = jest.fn()
  localNotifications.onPress(open)()
  localNotifications.onPress(open)
  expect(open.mock.calls).toEqual([[{ id: 'one' }]])
})
