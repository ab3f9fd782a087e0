import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useMarkNotificationsReadMutation } from '../../store/notifications/index.js'
import { isSettledByVisit } from './destinations.js'
import { useUnread } from './useUnread.js'

// Marks what is about a screen on entering and leaving it, and not while it is open: the next post
// in a live room would only make the notification new again.
export function useReadOnVisit() {
  const navigation = useNavigation()
  const unread = useUnread()
  const [markRead] = useMarkNotificationsReadMutation()

  const settle = useEffectEvent(routes => {
    const seen = unread.filter(one => routes.some(route => isSettledByVisit(one, route)))
    if (seen.length > 0) markRead(seen.map(({ id }) => id))
  })

  useEffect(() => {
    let left = navigation.isReady() ? navigation.getCurrentRoute() : undefined
    return navigation.addListener('state', () => {
      const entered = navigation.getCurrentRoute()
      if (entered?.key !== left?.key) settle([left, entered])
      left = entered
    })
  }, [navigation])
}
