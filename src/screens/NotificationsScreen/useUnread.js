import { useCallback, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { notificationsApi } from '../../store/notifications/index.js'
import { selectMutedWords } from '../../store/settings/index.js'
import { isMuted } from '../../tools/mutedWords.js'

// A reply is the only kind that quotes someone else's post.
export function useIsUnmuted() {
  const mutedWords = useSelector(selectMutedWords)
  return useCallback(
    ({ type, postText }) => type !== 'reply' || !isMuted(postText, mutedWords),
    [mutedWords]
  )
}

// Reads what NotificationBridge keeps fresh.
export function useUnread() {
  const { data } = notificationsApi.endpoints.getUnreadNotifications.useQueryState()
  const isUnmuted = useIsUnmuted()
  return useMemo(() => data?.filter(isUnmuted) ?? [], [data, isUnmuted])
}

export const useUnreadCount = () => useUnread().length
