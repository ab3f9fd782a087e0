import { linksOf } from '@dialglow/rules/notifications'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../services/ServicesContext.js'
import { useGetPushPermissionQuery } from '../../store/notifications/index.js'
import { selectUser } from '../../store/session/index.js'
import { isAbout } from './destinations.js'
import { useNotificationWording } from './useNotificationWording.js'
import { useOpenNotification } from './useOpenNotification.js'
import { useIsUnmuted } from './useUnread.js'

// Gives a function that has the system show a notification, unless its subject is in plain view.
export function useSystemAlerts() {
  const { t } = useTranslation()
  const { foreground, localNotifications } = useServices()
  const navigation = useNavigation()
  const { data: permission } = useGetPushPermissionQuery()
  const view = useSelector(state => selectUser(state)?.view)
  const isUnmuted = useIsUnmuted()
  const wordingOf = useNotificationWording()
  const open = useOpenNotification()
  const inFront = useRef(true)

  useEffect(() => foreground.subscribe(active => (inFront.current = active)), [foreground])

  useEffect(
    () =>
      localNotifications.onPress(links => {
        if (navigation.isReady()) open(links)
        else navigation.addListener('ready', () => open(links))
      }),
    [localNotifications, navigation, open]
  )

  // Nothing stays in the system's list after a block, a report or signing out.
  useEffect(() => () => void localNotifications.dismissAll(), [localNotifications, view])

  return notification => {
    const route = inFront.current ? navigation.getCurrentRoute() : undefined
    const inView = route?.name === 'Notifications' || isAbout(notification, route)
    if (permission !== 'granted' || inView || notification.quiet || !isUnmuted(notification)) return

    const { headline, detail } = wordingOf(notification)
    localNotifications.show({
      id: notification.id,
      title: headline,
      body: detail,
      channelName: t('notifications.channel'),
      data: linksOf(notification)
    })
  }
}
