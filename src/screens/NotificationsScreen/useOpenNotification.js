import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useMarkNotificationsReadMutation } from '../../store/notifications/index.js'
import { destinationOf } from './destinations.js'

export function useOpenNotification() {
  const navigation = useNavigation()
  const [markRead] = useMarkNotificationsReadMutation()
  return useCallback(
    links => {
      markRead([links.id])
      navigation.navigate(...destinationOf(links))
    },
    [navigation, markRead]
  )
}
