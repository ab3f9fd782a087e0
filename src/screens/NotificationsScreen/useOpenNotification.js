import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useStore } from 'react-redux'

import { selectIsListeningAlong } from '../../store/listening/index.js'
import { useMarkNotificationsReadMutation } from '../../store/notifications/index.js'
import { destinationOf } from './destinations.js'

export function useOpenNotification() {
  const navigation = useNavigation()
  const store = useStore()
  const [markRead] = useMarkNotificationsReadMutation()
  return useCallback(
    links => {
      markRead([links.id])
      const { episodeId } = links
      // A late post stands at the end of the ordinary timeline, among those on how the show ends.
      if (selectIsListeningAlong(store.getState(), episodeId)) {
        navigation.navigate('Episode', { episodeId, along: true })
      } else {
        navigation.navigate(...destinationOf(links))
      }
    },
    [navigation, store, markRead]
  )
}
