import { meetupChanged } from '../meetups/index.js'
import { UNREAD_LIMIT, notificationsApi, patchAfterReads } from './notificationsApi.js'

// The socket's copy is put in place. Asking again would have every follower of a show that has
// just started call the server in the same second.
export const notificationArrived = notification => dispatch => {
  const isOther = ({ id }) => id !== notification.id
  if (notification.meetupId) dispatch(meetupChanged(notification.meetupId))
  if (notification.requestId) dispatch(notificationsApi.util.invalidateTags(['Request']))
  return dispatch(
    patchAfterReads({
      getNotifications({ pages }) {
        for (const page of pages) page.items = page.items.filter(isOther)
        pages[0].items.unshift(notification)
      },
      getUnreadNotifications: unread =>
        [notification, ...unread.filter(isOther)].filter(one => !one.readAt).slice(0, UNREAD_LIMIT)
    })
  )
}

// For when some, and the meetup changes they tell of, may have been missed. Gives the unread ones.
export const refreshNotifications = () => async dispatch => {
  const { invalidateTags, getRunningQueryThunk } = notificationsApi.util
  await dispatch(getRunningQueryThunk('getUnreadNotifications'))
  dispatch(invalidateTags(['Notification', 'Meetup']))
  return (await dispatch(getRunningQueryThunk('getUnreadNotifications')))?.data ?? []
}
